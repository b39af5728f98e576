export { countUnsyncedChanges, discardRejectedRecord } from './local-changes';
export { runSync } from './run-sync';
export { createSyncEngine, type SyncEngine, type SyncStatus } from './sync-engine';
export { rejections } from './sync-state';
