import type { Instant } from '@business-travel/domain/time';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, UnreachableError, type ApiClient } from '../api';
import { coalesceCalls } from '../coalesce-calls';
import type { LocalDatabase } from '../database';
import { reportError } from '../report-error';
import { runSync } from './run-sync';

export interface SyncStatus {
  /** Why the last attempt failed. Null after a success and before the first attempt. */
  failure: 'offline' | 'error' | null;
  consecutiveFailureCount: number;
  lastSyncedAt: Instant | null;
}

export interface SyncEngine {
  statusStore: StoreApi<SyncStatus>;
  /** Called after each successful sync. */
  successListeners: Set<() => void>;
  /** Resolves when a sync that started after the call has ended. It reports a failure in `statusStore`. */
  requestSync: () => Promise<void>;
  /** Waits for the running sync and ignores later requests. */
  stop(): Promise<void>;
}

/** Outside `localValuesTable`, because a write after every sync would refresh all queries on that table. */
const LAST_SYNCED_AT_KEY = 'last-synced-at';

export function createSyncEngine(database: LocalDatabase, api: ApiClient): SyncEngine {
  const { localStorage: keyValueStore } = database.watermelon;
  const statusStore = createStore<SyncStatus>(() => ({
    failure: null,
    consecutiveFailureCount: 0,
    lastSyncedAt: null,
  }));
  const successListeners = new Set<() => void>();
  let isStopped = false;

  function recordFailure(error: unknown): void {
    const isOffline = error instanceof UnreachableError;
    if (!isOffline && !(error instanceof ApiError)) reportError(error);
    statusStore.setState(({ consecutiveFailureCount }) => ({
      failure: isOffline ? 'offline' : 'error',
      consecutiveFailureCount: consecutiveFailureCount + 1,
    }));
  }

  const requestSync = coalesceCalls(async () => {
    if (isStopped) return;
    try {
      statusStore.setState({ lastSyncedAt: (await keyValueStore.get<Instant>(LAST_SYNCED_AT_KEY)) ?? null });
      await runSync(database, api);
      const lastSyncedAt = database.clock.now();
      await keyValueStore.set(LAST_SYNCED_AT_KEY, lastSyncedAt);
      statusStore.setState({ failure: null, consecutiveFailureCount: 0, lastSyncedAt });
      for (const listener of successListeners) listener();
    } catch (error) {
      recordFailure(error);
    }
  });

  return {
    statusStore,
    successListeners,
    requestSync,
    stop() {
      isStopped = true;
      successListeners.clear();
      return requestSync();
    },
  };
}
