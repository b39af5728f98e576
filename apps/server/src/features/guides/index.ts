import type { ServerFeature } from '../../feature';

export const guidesFeature: ServerFeature = {};
