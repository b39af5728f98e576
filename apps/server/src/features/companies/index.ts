import type { ServerFeature } from '../../feature';

export const companiesFeature: ServerFeature = {};
