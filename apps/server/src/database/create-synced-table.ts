import { sql, type Kysely } from 'kysely';

/**
 * Creates a table with the columns and indexes that the sync protocol requires, plus `columnsSql`.
 * Released migrations call this function, so its SQL must not change.
 */
export async function createSyncedTable(
  database: Kysely<unknown>,
  tableName: string,
  columnsSql: string,
): Promise<void> {
  await sql`
    create table ${sql.table(tableName)} (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      version bigint not null,
      updated_at bigint not null,
      ${sql.raw(columnsSql)},
      primary key (user_id, id)
    );
    create index on ${sql.table(tableName)} (user_id, version);
  `.execute(database);
}
