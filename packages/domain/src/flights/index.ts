import type { SyncedTable } from '../records';

export const FLIGHT_TABLES: SyncedTable[] = [];
