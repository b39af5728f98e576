import type { SyncedRecord, SyncedTable } from '@business-travel/domain/records';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf, type Database } from '../database';

/** The select list of a record's fields under their camelCase names. */
export function selectRecordFields(table: SyncedTable): RawBuilder<unknown> {
  const fields = table.columns.map(({ name }) => sql`${sql.ref(name)} as ${sql.raw(`"${name}"`)}`);
  return sql`id, ${sql.join(fields)}`;
}

export async function findRecords<TRecord extends SyncedRecord>(
  database: Database,
  table: SyncedTable<TRecord>,
  userId: string,
  ids: string[],
): Promise<TRecord[]> {
  const { rows } = await sql<TRecord>`
    select ${selectRecordFields(table)} from ${sql.table(table.name)}
    where user_id = ${userId} and ${isAnyOf('id', ids)}`.execute(database);
  return rows;
}

export async function findRecord<TRecord extends SyncedRecord>(
  database: Database,
  table: SyncedTable<TRecord>,
  userId: string,
  id: string,
): Promise<TRecord | undefined> {
  const [record] = await findRecords(database, table, userId, [id]);
  return record;
}

export async function listUserRecords<TRecord extends SyncedRecord>(
  database: Database,
  table: SyncedTable<TRecord>,
  userId: string,
): Promise<TRecord[]> {
  const { rows } = await sql<TRecord>`
    select ${selectRecordFields(table)} from ${sql.table(table.name)} where user_id = ${userId}`.execute(
    database,
  );
  return rows;
}

/** The ids of the user's records whose `column` holds one of `values`. */
export async function findRecordIds(
  database: Database,
  table: SyncedTable,
  userId: string,
  { column, values }: { column: string; values: string[] },
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from ${sql.table(table.name)} where user_id = ${userId} and ${isAnyOf(column, values)}`.execute(
    database,
  );
  return rows.map(({ id }) => id);
}

export async function findDeletedIds(
  database: Database,
  table: SyncedTable,
  userId: string,
  ids: string[],
): Promise<string[]> {
  const tombstones = await database
    .selectFrom('tombstones')
    .select('id')
    .where('userId', '=', userId)
    .where('tableName', '=', table.name)
    .where(isAnyOf('id', ids))
    .execute();
  return tombstones.map(({ id }) => id);
}
