import type { ServerFeature } from '../../feature';

export const alertFeedsFeature: ServerFeature = {};
