import type { ServerFeature } from '../../feature';

export const mapsFeature: ServerFeature = {};
