import type { ServerFeature } from '../../feature';

export const tripSharingFeature: ServerFeature = {};
