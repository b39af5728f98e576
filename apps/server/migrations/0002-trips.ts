import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../src/database/create-synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    database,
    'trips',
    `title text not null,
     destination_city text not null,
     destination_country text not null,
     destination_time_zone text not null,
     destination_lat double precision not null,
     destination_lng double precision not null,
     start_date date not null,
     end_date date not null,
     purpose text`,
  );
  await createSyncedTable(
    database,
    'segments',
    `trip_id uuid not null,
     type text not null,
     source text not null,
     is_cancelled boolean not null,
     title text,
     confirmation_code text,
     confirmation_issued_at bigint,
     start_at bigint not null,
     start_time_zone text not null,
     start_utc_offset_min integer not null,
     start_location jsonb not null,
     end_at bigint,
     end_time_zone text not null,
     end_utc_offset_min integer not null,
     end_location jsonb,
     carrier_code text,
     flight_number text,
     operating_carrier_code text,
     operating_flight_number text,
     dep_airport text,
     arr_airport text,
     dep_terminal text,
     arr_terminal text,
     seat text,
     phone_number text,
     price_minor_units bigint,
     price_currency text,
     notes text`,
  );
  await sql`create index on segments (user_id, trip_id)`.execute(database);
}
