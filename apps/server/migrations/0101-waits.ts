import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../src/database/create-synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    database,
    'airport_waits',
    `segment_id uuid not null,
    airport text not null,
    waits jsonb not null,
    is_unavailable boolean not null`,
  );
  await sql`
    create table cached_waits (
      airport text primary key,
      waits jsonb not null default '[]',
      is_unavailable boolean not null default false,
      expires_at bigint not null default 0
    );

    create table wait_reports (
      airport text not null,
      user_id uuid not null references users on delete cascade,
      minutes integer not null,
      reported_at bigint not null,
      primary key (airport, user_id)
    );

    create index segments_flight_departures on segments (start_at, dep_airport) where dep_airport is not null;
  `.execute(database);
}
