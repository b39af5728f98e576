import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../src/database/create-synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    database,
    'expenses',
    `trip_id uuid not null,
     segment_id uuid,
     amount_minor_units bigint not null,
     currency text not null,
     category text not null,
     date date not null,
     note text,
     is_confirmed_distinct boolean not null,
     created_at bigint not null`,
  );
  await createSyncedTable(
    database,
    'exchange_rates',
    `date date not null,
     currency text not null,
     home_currency text not null,
     rate_to_home text,
     rate_date date,
     unique (user_id, date, currency, home_currency)`,
  );
  await sql`
    create index on expenses (user_id, trip_id);
    create index on expenses (user_id, date, currency);

    create table cached_daily_rates (
      date date primary key,
      rates jsonb not null,
      fetched_at bigint not null
    );
  `.execute(database);
}
