import type { ServerFeature } from '../../feature';

export const waitsFeature: ServerFeature = {};
