import type { AppFeature } from '../../services';

export const journalFeature: AppFeature = {};
