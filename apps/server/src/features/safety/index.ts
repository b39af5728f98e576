import type { ServerFeature } from '../../feature';

export const safetyFeature: ServerFeature = {};
