import type { SyncedTable } from '@business-travel/domain/records';
import { USER_OWNED_TABLES, type WireRecord } from '@business-travel/domain/sync';
import type { Model } from '@nozbe/watermelondb';
import { groupBy, sum } from 'es-toolkit';
import { countRecords, type LocalDatabase } from '../database';
import { fetchModels, IS_UNSYNCED, toRecord } from '../database/read-records';
import type { Deletion } from './sync-state';

export interface Upsert {
  tableName: string;
  /** The values of `model` when the changes were read. */
  record: WireRecord;
  model: Model;
}

interface PendingChanges {
  /** Parents come first, so that no request refers to a parent in a later request. */
  upserts: Upsert[];
  deletions: Deletion[];
}

async function listUpserts(database: LocalDatabase, table: SyncedTable): Promise<Upsert[]> {
  const models = await fetchModels(database, table, IS_UNSYNCED);
  return models.map((model) => ({ tableName: table.name, record: { ...toRecord(table, model) }, model }));
}

async function listDeletions({ watermelon }: LocalDatabase): Promise<Deletion[]> {
  const deletionLists = await Promise.all(
    USER_OWNED_TABLES.map(async ({ name }) =>
      (await watermelon.adapter.getDeletedRecords(name)).map((id) => ({ tableName: name, id })),
    ),
  );
  return deletionLists.flat();
}

/** Reads the local edits and deletions that the server does not have, without a write in between. */
export function readPendingChanges(database: LocalDatabase): Promise<PendingChanges> {
  return database.watermelon.read(async () => {
    const upsertLists = await Promise.all(USER_OWNED_TABLES.map((table) => listUpserts(database, table)));
    return { upserts: upsertLists.flat(), deletions: await listDeletions(database) };
  });
}

export async function countUnsyncedChanges(database: LocalDatabase): Promise<number> {
  const upsertCounts = await Promise.all(
    USER_OWNED_TABLES.map((table) => countRecords(database, table, IS_UNSYNCED)),
  );
  return sum(upsertCounts) + (await listDeletions(database)).length;
}

/** Every edit increases `updatedAt`. */
function isUnchanged({ model, record }: Upsert): boolean {
  return model.syncStatus !== 'deleted' && model._getRaw('updatedAt') === record.updatedAt;
}

function prepareMarkAsSynced({ model }: Upsert): Model {
  return model.prepareUpdate(() => {
    model._raw._status = 'synced';
    model._raw._changed = '';
  });
}

/** A record that was edited or deleted since `readPendingChanges` stays pending. */
export function markAsSynced({ watermelon }: LocalDatabase, upserts: Upsert[]): Promise<void> {
  return watermelon.write(() => watermelon.batch(upserts.filter(isUnchanged).map(prepareMarkAsSynced)));
}

export function purgeDeletedRecords({ watermelon }: LocalDatabase, deletions: Deletion[]): Promise<void> {
  return watermelon.write(async () => {
    for (const [tableName, group] of Object.entries(groupBy(deletions, (deletion) => deletion.tableName))) {
      const ids = group.map(({ id }) => id);
      await watermelon.adapter.destroyDeletedRecords(tableName, ids);
    }
  });
}
