import type { SyncedTable } from '../records';

export const JOURNAL_TABLES: SyncedTable[] = [];
