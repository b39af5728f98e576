import type { SyncedTable } from '../records';

export const POSTCARD_TABLES: SyncedTable[] = [];
