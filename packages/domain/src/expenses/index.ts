import type { SyncedTable } from '../records';

export const EXPENSE_TABLES: SyncedTable[] = [];
