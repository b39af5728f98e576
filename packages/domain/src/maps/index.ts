import type { SyncedTable } from '../records';

export * from './airport-map';
export * from './country-locales';
export * from './gates';
export * from './map-pack';
export * from './offline-area';
export * from './place';
export * from './trip-locations';

/** Offline areas describe the files of one device, so no map table syncs. */
export const MAP_TABLES: SyncedTable[] = [];
