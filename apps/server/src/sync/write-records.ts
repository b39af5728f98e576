import type { SyncedRecord, SyncedTable } from '@business-travel/domain/records';
import { memoize } from 'es-toolkit';
import { sql } from 'kysely';
import type { Transaction } from '../database';
import { assignVersions } from './versions';

const toColumnName = memoize((fieldName: string) => fieldName.replace(/[A-Z]/g, '_$&').toLowerCase());

/** Omits null fields, which are most of a segment. PostgreSQL reads a missing key as null. */
function toJsonRow(record: object): Record<string, unknown> {
  const row: Record<string, unknown> = {};
  for (const [fieldName, value] of Object.entries(record)) {
    if (value !== null) row[toColumnName(fieldName)] = value;
  }
  return row;
}

/** Only the server can reuse an id. A pull that held both the record and its old tombstone would delete it. */
async function deleteTombstones(
  transaction: Transaction,
  table: SyncedTable,
  keys: { userId: string; id: string }[],
): Promise<void> {
  await sql`
    delete from tombstones
    using unnest(${keys.map(({ userId }) => userId)}::uuid[], ${keys.map(({ id }) => id)}::uuid[]) as saved (user_id, id)
    where (tombstones.user_id, table_name, tombstones.id) = (saved.user_id, ${table.name}, saved.id)`.execute(
    transaction,
  );
}

/** Inserts or replaces records, of one user or many, and makes their devices pull them. */
export async function saveRecords<TRecord extends SyncedRecord>(
  transaction: Transaction,
  table: SyncedTable<TRecord>,
  records: (TRecord & { userId: string })[],
): Promise<void> {
  if (records.length === 0) return;
  const versionedRecords = await assignVersions(transaction, records);
  const rows = versionedRecords.map(toJsonRow);
  const columns = ['version', ...table.columns.map(({ name }) => name)].map((name) => sql.ref(name));
  await sql`
    insert into ${sql.table(table.name)} (user_id, id, ${sql.join(columns)})
    select user_id, id, ${sql.join(columns)}
    from json_populate_recordset(null::${sql.table(table.name)}, ${JSON.stringify(rows)})
    on conflict (user_id, id) do update
    set ${sql.join(columns.map((column) => sql`${column} = excluded.${column}`))}`.execute(transaction);
  if (table.owner === 'server') await deleteTombstones(transaction, table, records);
}

export function saveRecord<TRecord extends SyncedRecord>(
  transaction: Transaction,
  table: SyncedTable<TRecord>,
  userId: string,
  record: TRecord,
): Promise<void> {
  return saveRecords(transaction, table, [{ ...record, userId }]);
}
