import type { AppFeature } from '../../services';

export const safetyFeature: AppFeature = {};
