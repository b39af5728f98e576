import type { SyncedTable } from '../records';
import { airportWaitsTable } from '../waits';
import { flightStatusesTable } from './flight-status';

export * from './barcode';
export * from './check-in';
export * from './flight';
export * from './flight-changes';
export * from './flight-status';
export * from './polling';

export const FLIGHT_TABLES: SyncedTable[] = [flightStatusesTable, airportWaitsTable];
