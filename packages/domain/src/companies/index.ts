import type { SyncedTable } from '../records';

export const COMPANY_TABLES: SyncedTable[] = [];
