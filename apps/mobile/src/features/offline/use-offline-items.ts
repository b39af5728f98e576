import type { TripPlan } from '@business-travel/domain/trips';
import { useMemo } from 'react';
import { localValuesTable } from '../../database';
import { defineLocalQuery, useLocalQuery } from '../../services';
import { tripDocumentsQuery, useDownloadSummary } from '../documents';
import { useStoredGuides } from '../guides';
import { useMapStorage } from '../offline-maps';
import { downloadRecords } from './download-records';
import { listFileItems, type FileInventory } from './file-items';
import type { OfflineItem } from './offline-item';
import { fetchSyncedItems, SYNCED_ITEM_TABLES } from './synced-items';

export const downloadRecordsQuery = defineLocalQuery([localValuesTable], downloadRecords.readValue);

/** Undefined while loading. */
export function useFileInventory(): FileInventory | undefined {
  const maps = useMapStorage().data;
  const guides = useStoredGuides();
  const records = useLocalQuery(downloadRecordsQuery).data;
  return useMemo(() => maps && guides && records && { maps, guides, records }, [maps, guides, records]);
}

/** Computed from the disk and the local database. Undefined while loading. */
export function useOfflineItems(plan: TripPlan): OfflineItem[] | undefined {
  const syncedItemsQuery = useMemo(
    () => defineLocalQuery(SYNCED_ITEM_TABLES, (database) => fetchSyncedItems(database, plan)),
    [plan],
  );
  const syncedItems = useLocalQuery(syncedItemsQuery).data;
  const documents = useLocalQuery(tripDocumentsQuery, plan.trip.id).data;
  const storedIds = useDownloadSummary(documents ?? [])?.storedIds;
  const inventory = useFileInventory();
  if (!syncedItems || !documents || !storedIds || !inventory) return undefined;

  const documentItems = documents.map(({ id, sizeBytes }): OfflineItem => ({
    kind: 'documents',
    state: storedIds.includes(id) ? 'ready' : 'missing',
    sizeBytes,
  }));
  return [...documentItems, ...listFileItems(inventory, plan), ...syncedItems];
}
