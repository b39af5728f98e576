import { documentsTable } from '@business-travel/domain/documents';
import type { Trip } from '@business-travel/domain/trips';
import { orderBy, sumBy } from 'es-toolkit';
import { useMemo } from 'react';
import { listRecords } from '../../../database';
import { getAccountPath } from '../../../files';
import {
  defineLocalQuery,
  useAccountServices,
  useFileList,
  useLocalQuery,
  type QueryResult,
} from '../../../services';
import { useDownloadSummary } from '../../documents';
import { fetchTripPlans, tripPlansQuery } from '../../trips';
import { listFileItems } from '../file-items';
import { isReady } from '../offline-item';
import { useFileInventory } from '../use-offline-items';
import { deleteUnusedFiles, findUnusedFiles, freeTripStorage } from './free-storage';

export interface StorageEntry {
  /** Null for the downloads that no trip uses. */
  trip: Trip | null;
  sizeBytes: number;
  freeStorage: () => Promise<void>;
}

const libraryQuery = defineLocalQuery([...tripPlansQuery.tables, documentsTable], async (database) => ({
  plans: await fetchTripPlans(database),
  documents: await listRecords(database, documentsTable),
}));

function sumSizes(files: { sizeBytes: number }[]): number {
  return sumBy(files, ({ sizeBytes }) => sizeBytes);
}

/** The size of every file of the account. Undefined while loading. */
export function useTotalStoredBytes(): number | undefined {
  const files = useFileList(getAccountPath(useAccountServices()));
  return files && sumSizes(files);
}

/** The entries that use storage, largest first. */
export function useStorageEntries(): QueryResult<StorageEntry[]> {
  const account = useAccountServices();
  const library = useLocalQuery(libraryQuery);
  const plans = library.data?.plans;
  const inventory = useFileInventory();
  const storedIds = useDownloadSummary(library.data?.documents ?? [])?.storedIds;
  const files = useMemo(
    () =>
      plans &&
      inventory && {
        unused: findUnusedFiles(inventory, plans),
        byPlan: plans.map((plan) => ({ plan, items: listFileItems(inventory, plan).filter(isReady) })),
      },
    [plans, inventory],
  );
  if (library.status !== 'success') return library;
  if (!files || !storedIds) return { status: 'loading' };

  const storedDocuments = library.data.documents.filter(({ id }) => storedIds.includes(id));
  const entries: StorageEntry[] = [
    ...files.byPlan.map(({ plan, items }) => ({
      trip: plan.trip,
      sizeBytes: sumSizes([...items, ...storedDocuments.filter(({ tripId }) => tripId === plan.trip.id)]),
      freeStorage: () => freeTripStorage(account, plan),
    })),
    {
      trip: null,
      sizeBytes: files.unused.sizeBytes,
      freeStorage: () => deleteUnusedFiles(account, files.unused),
    },
  ];
  return {
    status: 'success',
    data: orderBy(
      entries.filter(({ sizeBytes }) => sizeBytes > 0),
      ['sizeBytes'],
      ['desc'],
    ),
  };
}
