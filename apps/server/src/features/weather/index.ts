import type { ServerFeature } from '../../feature';

export const weatherFeature: ServerFeature = {};
