import type { SyncedTable } from '../records';

export const VISA_TABLES: SyncedTable[] = [];
