import {
  MAX_PUSH_RECORD_COUNT,
  PushResponseSchema,
  type ChangesByTable,
  type Rejection,
} from '@business-travel/domain/sync';
import { chunk, groupBy, mapValues } from 'es-toolkit';
import type { ApiClient } from '../api';
import type { LocalDatabase } from '../database';
import { markAsSynced, purgeDeletedRecords, readPendingChanges, type Upsert } from './pending-changes';
import { needsDeletionReplay, recentDeletions, rejections, type Deletion } from './sync-state';

/** WatermelonDB rebuilds every index after a write of 1,000 records or more. */
const MAX_BATCH_RECORD_COUNT = 500;
/** Small enough to upload within the request timeout on a slow connection. */
const MAX_BATCH_JSON_LENGTH = 500_000;
const MAX_RECENT_DELETION_COUNT = 2000;

async function sendChanges(api: ApiClient, changes: ChangesByTable): Promise<Rejection[]> {
  const options = { method: 'post', json: { changes }, retry: { methods: ['post'] } };
  return (await api.requestJson('sync', PushResponseSchema, options)).rejected;
}

function splitIntoBatches(upserts: Upsert[]): Upsert[][] {
  const batches: Upsert[][] = [];
  let batchJsonLength = 0;
  for (const upsert of upserts) {
    const jsonLength = JSON.stringify(upsert.record).length;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < MAX_BATCH_RECORD_COUNT &&
      batchJsonLength + jsonLength <= MAX_BATCH_JSON_LENGTH
    ) {
      batch.push(upsert);
      batchJsonLength += jsonLength;
    } else {
      batches.push([upsert]);
      batchJsonLength = jsonLength;
    }
  }
  return batches;
}

async function pushUpserts(database: LocalDatabase, api: ApiClient, batch: Upsert[]): Promise<Rejection[]> {
  const upsertsByTable = groupBy(batch, ({ tableName }) => tableName);
  const rejected = await sendChanges(
    api,
    mapValues(upsertsByTable, (group) => ({ updated: group.map(({ record }) => record), deleted: [] })),
  );
  const rejectedKeys = new Set(rejected.map(({ tableName, id }) => `${tableName}/${id}`));
  const accepted = batch.filter(({ tableName, record }) => !rejectedKeys.has(`${tableName}/${record.id}`));
  await markAsSynced(database, accepted);
  return rejected;
}

async function sendDeletions(api: ApiClient, deletions: Deletion[]): Promise<void> {
  for (const batch of chunk(deletions, MAX_PUSH_RECORD_COUNT)) {
    const deletionsByTable = groupBy(batch, ({ tableName }) => tableName);
    await sendChanges(
      api,
      mapValues(deletionsByTable, (group) => ({ updated: [], deleted: group.map(({ id }) => id) })),
    );
  }
}

async function pushDeletions(database: LocalDatabase, api: ApiClient, deletions: Deletion[]): Promise<void> {
  await sendDeletions(api, deletions);
  await recentDeletions.updateValue(database, (stored) =>
    [...stored, ...deletions].slice(-MAX_RECENT_DELETION_COUNT),
  );
  await purgeDeletedRecords(database, deletions);
}

/**
 * Resolves to true when there was a change to push. It replaces the push step of WatermelonDB's `synchronize`,
 * which takes quadratic time and starts over after an interruption.
 */
export async function pushPendingChanges(database: LocalDatabase, api: ApiClient): Promise<boolean> {
  const { upserts, deletions } = await readPendingChanges(database);
  const rejected: Rejection[] = [];
  for (const batch of splitIntoBatches(upserts)) rejected.push(...(await pushUpserts(database, api, batch)));
  await rejections.writeValue(database, rejected);
  // Deletions go last, so that a record moved out of a deleted trip escapes the server's cascade.
  if (deletions.length > 0) await pushDeletions(database, api, deletions);
  return upserts.length + deletions.length > 0;
}

/** Resolves to true when a reset had requested the replay. */
export async function replayDeletions(database: LocalDatabase, api: ApiClient): Promise<boolean> {
  if (!(await needsDeletionReplay.readValue(database))) return false;
  await sendDeletions(api, await recentDeletions.readValue(database));
  await needsDeletionReplay.writeValue(database, false);
  return true;
}
