import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../src/database/create-synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(database, 'trip_weather', 'trip_id uuid not null, cities jsonb not null');
  await sql`
    create table cached_forecasts (
      location_key text primary key,
      forecast jsonb,
      fetched_at bigint,
      is_unavailable boolean not null default false,
      expires_at bigint not null default 0
    )`.execute(database);
}
