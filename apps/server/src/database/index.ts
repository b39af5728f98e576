export { acquireAdvisoryLock } from './advisory-lock';
export { describeConnectionFailure, openDatabase } from './open-database';
export { isAnyOf } from './sql-fragments';
export type { Database, SyncedRow, Transaction } from './tables';
export { isTransientError } from './transient-error';
