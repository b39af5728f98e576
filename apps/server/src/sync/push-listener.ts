import type { SyncedRecord, SyncedTable } from '@business-travel/domain/records';
import type { Instant } from '@business-travel/domain/time';
import { segmentsTable, tripsTable } from '@business-travel/domain/trips';
import { uniq } from 'es-toolkit';
import type { Transaction } from '../database';

export interface PushEvent<TRecord = SyncedRecord> {
  transaction: Transaction;
  userId: string;
  now: Instant;
  savedRecords: TRecord[];
  /** The ids that the device sent, without descendants that the server deleted by cascade. */
  deletedIds: string[];
}

export interface PushListener {
  table: SyncedTable;
  handlePush(event: PushEvent): Promise<void>;
}

/** `handlePush` runs at the end of a push transaction that changed `table`, usually to enqueue a job. */
export function definePushListener<TRecord extends SyncedRecord>(
  table: SyncedTable<TRecord>,
  handlePush: (event: PushEvent<TRecord>) => Promise<void>,
): PushListener {
  return { table, handlePush };
}

/** `handleTrips` receives the ids of the trips that a push saved, or whose segments it saved. */
export function defineTripPushListeners(
  handleTrips: (transaction: Transaction, userId: string, tripIds: string[]) => Promise<void>,
): PushListener[] {
  return [
    definePushListener(tripsTable, ({ transaction, userId, savedRecords }) => {
      const tripIds = savedRecords.map(({ id }) => id);
      return handleTrips(transaction, userId, tripIds);
    }),
    definePushListener(segmentsTable, ({ transaction, userId, savedRecords }) => {
      const tripIds = uniq(savedRecords.map(({ tripId }) => tripId));
      return handleTrips(transaction, userId, tripIds);
    }),
  ];
}
