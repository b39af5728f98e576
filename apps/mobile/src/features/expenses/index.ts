import type { AppFeature } from '../../services';

export const expensesFeature: AppFeature = {};
