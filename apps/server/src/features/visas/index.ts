import type { ServerFeature } from '../../feature';

export const visasFeature: ServerFeature = {};
