export { isConnectionError } from './connection-error';
export { describeConnectionFailure, openDatabase } from './open-database';
export { isAnyOf } from './sql-fragments';
export type { Database, SyncedRow, Transaction } from './tables';
