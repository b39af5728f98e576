import {
  MAX_PUSH_RECORD_COUNT,
  PushResponseSchema,
  USER_OWNED_TABLES,
  type ChangesByTable,
  type Rejection,
  type WireRecord,
} from '@business-travel/domain/sync';
import { chunk, groupBy, mapValues } from 'es-toolkit';
import type { ApiClient } from '../api';
import type { LocalDatabase } from '../database';
import { decodeColumnValue } from '../database/column-values';
import { recentDeletions, type Deletion } from './sync-state';

type Row = Record<string, unknown>;
/** WatermelonDB's change set, by table name. */
export type ChangeSet = Record<string, { created: Row[]; updated: Row[]; deleted: string[] }>;

interface Upsert {
  tableName: string;
  record: WireRecord;
}

/** Small enough to upload within the request timeout on a slow connection. */
const MAX_BATCH_JSON_LENGTH = 500_000;
const MAX_RECENT_DELETION_COUNT = 2000;

async function sendChanges(api: ApiClient, changes: ChangesByTable): Promise<Rejection[]> {
  const options = { method: 'post', json: { changes }, retry: { methods: ['post'] } };
  return (await api.requestJson('sync', PushResponseSchema, options)).rejected;
}

/** Parents come first, so that no batch refers to a parent in a later batch. */
function listUpserts(changeSet: ChangeSet): Upsert[] {
  return USER_OWNED_TABLES.flatMap((table) => {
    const { created = [], updated = [] } = changeSet[table.name] ?? {};
    return [...created, ...updated].map((row) => {
      const fields = table.columns.map(
        (column) => [column.name, decodeColumnValue(column, row[column.name])] as const,
      );
      return { tableName: table.name, record: { ...Object.fromEntries(fields), id: String(row.id) } };
    });
  });
}

function listDeletions(changeSet: ChangeSet): Deletion[] {
  return USER_OWNED_TABLES.flatMap(({ name }) =>
    (changeSet[name]?.deleted ?? []).map((id) => ({ tableName: name, id })),
  );
}

function splitIntoBatches(upserts: Upsert[]): Upsert[][] {
  const batches: Upsert[][] = [];
  let batchJsonLength = 0;
  for (const upsert of upserts) {
    const jsonLength = JSON.stringify(upsert.record).length;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < MAX_PUSH_RECORD_COUNT &&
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

async function sendUpserts(api: ApiClient, upserts: Upsert[]): Promise<Rejection[]> {
  const rejected: Rejection[] = [];
  for (const batch of splitIntoBatches(upserts)) {
    const upsertsByTable = groupBy(batch, ({ tableName }) => tableName);
    const changes = mapValues(upsertsByTable, (group) => ({
      updated: group.map(({ record }) => record),
      deleted: [],
    }));
    rejected.push(...(await sendChanges(api, changes)));
  }
  return rejected;
}

export async function sendDeletions(api: ApiClient, deletions: Deletion[]): Promise<void> {
  for (const batch of chunk(deletions, MAX_PUSH_RECORD_COUNT)) {
    const deletionsByTable = groupBy(batch, ({ tableName }) => tableName);
    await sendChanges(
      api,
      mapValues(deletionsByTable, (group) => ({ updated: [], deleted: group.map(({ id }) => id) })),
    );
  }
}

/** Deletions go last, so that a record moved out of a deleted trip escapes the server's cascade. */
export async function pushChangeSet(
  database: LocalDatabase,
  api: ApiClient,
  changeSet: ChangeSet,
): Promise<Rejection[]> {
  const rejected = await sendUpserts(api, listUpserts(changeSet));
  const deletions = listDeletions(changeSet);
  if (deletions.length > 0) {
    await sendDeletions(api, deletions);
    await recentDeletions.updateValue(database, (stored) =>
      [...stored, ...deletions].slice(-MAX_RECENT_DELETION_COUNT),
    );
  }
  return rejected;
}
