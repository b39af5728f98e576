import type { AppFeature } from '../../services';

export const flightsFeature: AppFeature = {};
