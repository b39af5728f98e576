import type { SyncedTable } from '../records';
import { tripWeatherTable } from './weather';

export * from './forecast';
export * from './weather';

export const WEATHER_TABLES: SyncedTable[] = [tripWeatherTable];
