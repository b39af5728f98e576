import type { AppFeature } from '../../services';

export const documentsFeature: AppFeature = {};
