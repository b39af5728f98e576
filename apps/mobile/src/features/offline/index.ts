import type { AppFeature } from '../../services';

export const offlineFeature: AppFeature = {};
