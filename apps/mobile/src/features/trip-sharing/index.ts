import type { AppFeature } from '../../services';

export const tripSharingFeature: AppFeature = {};
