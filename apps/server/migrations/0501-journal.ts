import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../src/database/create-synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    database,
    'journal_entries',
    `trip_id uuid not null,
     date date not null,
     text text,
     place_name text,
     lat double precision,
     lng double precision,
     postcard_frame text,
     created_at bigint not null`,
  );
  await sql`create index on journal_entries (user_id, trip_id)`.execute(database);
}
