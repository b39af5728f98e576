import type { ViewCapture } from '../ports/view-capture';

export const viewCapture: ViewCapture = {};
