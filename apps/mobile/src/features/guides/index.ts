import type { AppFeature } from '../../services';

export const guidesFeature: AppFeature = {};
