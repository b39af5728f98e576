export { discardRejectedRecord } from './discard-rejected-record';
export { countUnsyncedChanges } from './pending-changes';
export { runSync } from './run-sync';
export { createSyncEngine, type SyncEngine, type SyncStatus } from './sync-engine';
export { rejections } from './sync-state';
