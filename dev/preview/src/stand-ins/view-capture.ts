import type { ViewCapture } from '@business-travel/mobile/src/ports/view-capture';

export const viewCapture: ViewCapture = {};
