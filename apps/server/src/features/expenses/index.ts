import type { ServerFeature } from '../../feature';

export const expensesFeature: ServerFeature = {};
