import type { ServerFeature } from '../../feature';

export const documentsFeature: ServerFeature = {};
