import type { RecordFields, SyncedRecord, SyncedTable } from '@business-travel/domain/records';
import { listChildRelations } from '@business-travel/domain/sync';
import type { Instant } from '@business-travel/domain/time';
import { Q, type Model } from '@nozbe/watermelondb';
import * as v from 'valibot';
import { clockOffsetMs } from './clock-offset';
import { encodeRecord } from './column-values';
import type { LocalDatabase } from './local-database';
import { fetchModels, toRecord } from './read-records';

/** WatermelonDB requires a model to be prepared in the same tick as its batch. */
type PrepareModel = () => Model;

/** One step of `applyWrites`. It reads and validates, but changes nothing. */
export type Write = (database: LocalDatabase, now: Instant) => PrepareModel[] | Promise<PrepareModel[]>;

export function prepareCreate<TRecord extends SyncedRecord>(
  table: SyncedTable<TRecord>,
  id: string,
  fields: RecordFields<TRecord>,
): Write {
  return (database, now) => {
    const row = encodeRecord(table, v.parse(table.schema, { ...fields, id, updatedAt: now }));
    return [() => database.watermelon.get(table.name).prepareCreateFromDirtyRaw({ ...row, id })];
  };
}

export function prepareUpdate<TRecord extends SyncedRecord>(
  table: SyncedTable<TRecord>,
  id: string,
  changes: Partial<RecordFields<TRecord>>,
): Write {
  return async (database, now) => {
    const [model] = await fetchModels(database, table, Q.where('id', id));
    if (!model) throw new Error(`Cannot update id (${id}): it does not exist in ${table.name}`);
    const stored = toRecord(table, model);
    const updatedAt = Math.max(now, stored.updatedAt + 1);
    const row = encodeRecord(table, v.parse(table.schema, { ...stored, ...changes, updatedAt }));
    return [
      () =>
        model.prepareUpdate(() => {
          for (const [name, value] of Object.entries(row)) model._setRaw(name, value);
        }),
    ];
  };
}

async function fetchWithDescendants(
  database: LocalDatabase,
  table: SyncedTable,
  clause: Q.Clause,
): Promise<Model[]> {
  const models = await fetchModels(database, table, clause);
  if (models.length === 0) return [];
  const ids = models.map(({ id }) => id);
  const descendants = await Promise.all(
    listChildRelations(table).map((child) =>
      fetchWithDescendants(database, child.table, Q.where(child.column, Q.oneOf(ids))),
    ),
  );
  return [...models, ...descendants.flat()];
}

/** Deletes the record and its descendants. */
export function prepareDelete(table: SyncedTable, id: string): Write {
  return async (database) => {
    const models = await fetchWithDescendants(database, table, Q.where('id', id));
    return models.map((model) => () => model.prepareMarkAsDeleted());
  };
}

/** Applies all `writes` or none. A record can occur in only one of them. */
export async function applyWrites(database: LocalDatabase, writes: Write[]): Promise<void> {
  await database.watermelon.write(async () => {
    const now = database.clock.now() + (await clockOffsetMs.readValue(database));
    const preparations = await Promise.all(writes.map(async (write) => write(database, now)));
    await database.watermelon.batch(preparations.flat().map((prepareModel) => prepareModel()));
  });
  for (const listener of database.editListeners) listener();
}

/** Returns the id of the new record. */
export async function createRecord<TRecord extends SyncedRecord>(
  database: LocalDatabase,
  table: SyncedTable<TRecord>,
  fields: RecordFields<TRecord>,
): Promise<string> {
  const id = database.generateId();
  await applyWrites(database, [prepareCreate(table, id, fields)]);
  return id;
}

export function updateRecord<TRecord extends SyncedRecord>(
  database: LocalDatabase,
  table: SyncedTable<TRecord>,
  id: string,
  changes: Partial<RecordFields<TRecord>>,
): Promise<void> {
  return applyWrites(database, [prepareUpdate(table, id, changes)]);
}

export function deleteRecord(database: LocalDatabase, table: SyncedTable, id: string): Promise<void> {
  return applyWrites(database, [prepareDelete(table, id)]);
}
