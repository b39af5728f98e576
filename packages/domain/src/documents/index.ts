import type { SyncedTable } from '../records';

export const DOCUMENT_TABLES: SyncedTable[] = [];
