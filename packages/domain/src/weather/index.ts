import type { SyncedTable } from '../records';

export const WEATHER_TABLES: SyncedTable[] = [];
