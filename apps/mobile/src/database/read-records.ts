import type { Table } from '@business-travel/domain/records';
import { Q, type Model } from '@nozbe/watermelondb';
import { decodeColumnValue } from './column-values';
import type { LocalDatabase } from './local-database';

interface Snapshot {
  columnValues: unknown[];
  record: unknown;
}

/** An unchanged record keeps its identity between queries, so memoized rows do not render again. */
const snapshotsByModel = new WeakMap<Model, Snapshot>();

/** Records are validated when they are written, here or on the server, and not again when they are read. */
export function toRecord<TRecord>(table: Table<TRecord>, model: Model): TRecord {
  const columnValues = table.columns.map(({ name }) => model._getRaw(name));
  const snapshot = snapshotsByModel.get(model);
  if (snapshot?.columnValues.every((value, index) => value === columnValues[index]))
    return snapshot.record as TRecord;

  const record: Record<string, unknown> = { id: model.id };
  table.columns.forEach((column, index) => {
    record[column.name] = decodeColumnValue(column, columnValues[index]);
  });
  snapshotsByModel.set(model, { columnValues, record });
  return record as TRecord;
}

export function fetchModels(
  database: LocalDatabase,
  table: Table<unknown>,
  ...clauses: Q.Clause[]
): Promise<Model[]> {
  return database.watermelon.get(table.name).query(clauses).fetch();
}

export async function listRecords<TRecord>(
  database: LocalDatabase,
  table: Table<TRecord>,
  ...clauses: Q.Clause[]
): Promise<TRecord[]> {
  const models = await fetchModels(database, table, ...clauses);
  return models.map((model) => toRecord(table, model));
}

export async function findRecord<TRecord>(
  database: LocalDatabase,
  table: Table<TRecord>,
  id: string,
): Promise<TRecord | null> {
  const [record] = await listRecords(database, table, Q.where('id', id));
  return record ?? null;
}

export function countRecords(database: LocalDatabase, table: Table, ...clauses: Q.Clause[]): Promise<number> {
  return database.watermelon.get(table.name).query(clauses).fetchCount();
}

export function listIds(database: LocalDatabase, table: Table, ...clauses: Q.Clause[]): Promise<string[]> {
  return database.watermelon.get(table.name).query(clauses).fetchIds();
}

/** Selects the records with a local edit that the server has not accepted yet. */
export const IS_UNSYNCED = Q.where('_status', Q.oneOf(['created', 'updated']));

export function listUnsyncedIds(
  database: LocalDatabase,
  table: Table,
  ...clauses: Q.Clause[]
): Promise<string[]> {
  return listIds(database, table, IS_UNSYNCED, ...clauses);
}
