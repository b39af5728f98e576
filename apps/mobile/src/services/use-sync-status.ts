import { useStore } from 'zustand';
import type { SyncStatus } from '../sync';
import { useAccountServices } from './contexts';

export function useSyncStatus(): SyncStatus {
  return useStore(useAccountServices().syncEngine.statusStore);
}
