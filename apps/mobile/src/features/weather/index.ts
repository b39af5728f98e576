import type { AppFeature } from '../../services';

export const weatherFeature: AppFeature = {};
