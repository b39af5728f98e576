import { selectGuide, type Guide } from '@business-travel/domain/guides';
import type { City } from '@business-travel/domain/places';
import { SECOND_MS } from '@business-travel/domain/time';
import { findBundledGuide } from '@business-travel/reference-data/guides';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLocale } from '../../i18n';
import { useAccountServices, useFileList, useSyncStatus } from '../../services';
import {
  downloadGuide,
  getCityKey,
  getGuidePath,
  parseGuideFiles,
  readGuide,
  type StoredGuide,
} from './guide-files';

export type MissingGuide =
  | { status: 'loading' | 'preparing' | 'not_found' | 'unavailable' }
  /** `error` is null when the backend answered that its own source failed. */
  | { status: 'failed'; error: Error | null; retryDownload: () => void };

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Undefined while loading. */
export function useStoredGuides(): StoredGuide[] | undefined {
  const files = useFileList(getGuidePath(useAccountServices()));
  return useMemo(() => files && parseGuideFiles(files), [files]);
}

/** Returns the guide that is on the phone without waiting for the network, and refreshes it in the background. */
export function useGuide(city: City): { status: 'ready'; guide: Guide } | MissingGuide {
  const account = useAccountServices();
  const cityKey = getCityKey(city);
  const files = useStoredGuides();
  const fileName = files?.find((stored) => stored.cityKey === cityKey)?.name;
  const stored = useQuery({
    queryKey: ['stored-guide', fileName],
    queryFn: () => (fileName === undefined ? null : readGuide(account, fileName)),
    staleTime: Infinity,
  });
  const download = useQuery({
    queryKey: ['guide-download', cityKey, fileName, useLocale(), useSyncStatus().failure],
    queryFn: () => downloadGuide(account, city),
    enabled: files !== undefined,
    refetchInterval: ({ state }) =>
      state.status === 'success' && state.data === 'preparing' && POLL_INTERVAL_MS,
    gcTime: 0,
  });

  if (!files || stored.isPending) return { status: 'loading' };
  const guide = selectGuide(findBundledGuide(city), stored.data ?? null);
  if (guide) return { status: 'ready', guide };
  const error = stored.error ?? download.error;
  if (error || download.data === 'failed') {
    return {
      status: 'failed',
      error,
      retryDownload: () => void Promise.all([stored.refetch(), download.refetch()]),
    };
  }
  return { status: download.data === undefined || download.data === 'ready' ? 'loading' : download.data };
}
