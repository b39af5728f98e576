import { InstantSchema } from '@business-travel/domain/time';
import { omit } from 'es-toolkit';
import * as v from 'valibot';
import { defineLocalValue, type LocalDatabase } from '../../database';

/** What the backend last said about an item. Whether the phone has the item is read from the disk instead. */
const RemoteStatusSchema = v.object({
  state: v.picklist(['available', 'preparing', 'unavailable']),
  sizeBytes: v.number(),
});
export type RemoteStatus = v.InferOutput<typeof RemoteStatusSchema>;

const DownloadRecordSchema = v.object({
  /** `requested` also allows map areas over mobile data. `paused` follows the removal of the trip's files. */
  mode: v.picklist(['automatic', 'requested', 'paused']),
  /** The attempts since the trip was last complete. */
  attemptCount: v.number(),
  attemptedAt: InstantSchema,
  /** By item key. */
  remoteStatuses: v.record(v.string(), RemoteStatusSchema),
});
export type DownloadRecord = v.InferOutput<typeof DownloadRecordSchema>;

export const INITIAL_RECORD: DownloadRecord = {
  mode: 'automatic',
  attemptCount: 0,
  attemptedAt: 0,
  remoteStatuses: {},
};

/** By trip id. */
export const downloadRecords = defineLocalValue(
  'trip-downloads',
  v.record(v.string(), DownloadRecordSchema),
  {},
);

export function updateDownloadRecord(
  database: LocalDatabase,
  tripId: string,
  getChanges: (record: DownloadRecord) => Partial<DownloadRecord>,
): Promise<void> {
  return downloadRecords.updateValue(database, (records) => {
    const record = records[tripId] ?? INITIAL_RECORD;
    return { ...records, [tripId]: { ...record, ...getChanges(record) } };
  });
}

export function deleteDownloadRecords(database: LocalDatabase, tripIds: string[]): Promise<void> {
  return downloadRecords.updateValue(database, (records) => omit(records, tripIds));
}
