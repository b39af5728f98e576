import type { AppFeature } from '../../services';

export const visasFeature: AppFeature = {};
