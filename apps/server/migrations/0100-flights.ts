import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../src/database/create-synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    database,
    'flight_statuses',
    `segment_id uuid not null,
    flight_key text not null,
    info jsonb,
    fetched_at bigint,
    previous_gate text,
    is_unavailable boolean not null`,
  );
  await sql`
    create index on flight_statuses (flight_key);

    create table tracked_flights (
      flight_key text primary key,
      booking jsonb not null,
      next_poll_at bigint,
      info jsonb,
      fetched_at bigint,
      previous_gate text,
      is_unavailable boolean not null default false,
      provider_flight_id text,
      notified_values jsonb,
      position jsonb,
      position_requested_at bigint not null default 0
    );
    create index on tracked_flights (next_poll_at);
  `.execute(database);
}
