import type { AppFeature } from '../../services';

export const travelDayFeature: AppFeature = {};
