import type { ServerFeature } from '../../feature';

export const flightsFeature: ServerFeature = {};
