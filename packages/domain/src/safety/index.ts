import type { SyncedTable } from '../records';

export const SAFETY_TABLES: SyncedTable[] = [];
