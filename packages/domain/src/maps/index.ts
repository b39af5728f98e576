import type { SyncedTable } from '../records';

export const MAP_TABLES: SyncedTable[] = [];
