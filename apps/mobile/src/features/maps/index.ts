import type { AppFeature } from '../../services';

export const mapsFeature: AppFeature = {};
