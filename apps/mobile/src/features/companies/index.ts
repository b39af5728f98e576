import type { AppFeature } from '../../services';

export const companiesFeature: AppFeature = {};
