import type { SyncedTable } from '@business-travel/domain/records';
import { listChildRelations } from '@business-travel/domain/sync';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { isAnyOf, type Transaction } from '../database';
import { findRecordIds } from './read-records';
import { assignVersions } from './versions';

/** Deletes records with their descendants. Unknown ids get a tombstone too, in case their creation arrives late. */
export async function deleteRecords(
  transaction: Transaction,
  table: SyncedTable,
  userId: string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const tombstones = await assignVersions(
    transaction,
    uniq(ids).map((id) => ({ userId, id })),
  );
  await sql`
    insert into tombstones (user_id, table_name, id, version)
    select ${userId}, ${table.name}, id, version
    from json_to_recordset(${JSON.stringify(tombstones)}) as deletions (id uuid, version bigint)
    on conflict (user_id, table_name, id) do update set version = excluded.version`.execute(transaction);
  await sql`delete from ${sql.table(table.name)} where user_id = ${userId} and ${isAnyOf('id', ids)}`.execute(
    transaction,
  );

  for (const child of listChildRelations(table)) {
    const childIds = await findRecordIds(transaction, child.table, userId, {
      column: child.column,
      values: ids,
    });
    await deleteRecords(transaction, child.table, userId, childIds);
  }
}
