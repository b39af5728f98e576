import { MINUTE_MS, SECOND_MS } from '@business-travel/domain/time';
import { AppState } from 'react-native';
import type { AccountServices } from './account-services';

const POLL_INTERVAL_MS = MINUTE_MS;

function getNextSyncDelayMs(consecutiveFailureCount: number): number {
  if (consecutiveFailureCount === 0) return POLL_INTERVAL_MS;
  return Math.min(2 ** consecutiveFailureCount * SECOND_MS, POLL_INTERVAL_MS);
}

/** Syncs now, after each edit, on foreground, on a connection change, and periodically. Returns a function that stops. */
export function startSyncTriggers({ adapters, database, syncEngine }: AccountServices): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function requestSync(): void {
    void syncEngine.requestSync();
  }

  function syncInForeground(): void {
    if (AppState.currentState === 'active') requestSync();
  }

  database.editListeners.add(requestSync);
  const removeConnectionListener = adapters.network.addConnectionListener(requestSync);
  const appStateSubscription = AppState.addEventListener('change', syncInForeground);
  const unsubscribeFromStatus = syncEngine.statusStore.subscribe(({ consecutiveFailureCount }) => {
    clearTimeout(timer);
    timer = setTimeout(syncInForeground, getNextSyncDelayMs(consecutiveFailureCount));
  });
  requestSync();

  return () => {
    database.editListeners.delete(requestSync);
    removeConnectionListener();
    appStateSubscription.remove();
    unsubscribeFromStatus();
    clearTimeout(timer);
  };
}
