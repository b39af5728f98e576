import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../src/database/create-synced-table';

const TRANSITION_TABLES = { insert: 'new', update: 'new', delete: 'old' };

/** Triggers cover every writer: a device's push, a cascade and the server's own features. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(database, 'location_consents', 'share_location boolean not null');
  await sql`
    create table trip_periods (
      user_id uuid not null references users on delete cascade,
      trip_id uuid not null,
      starts_at bigint not null,
      ends_at bigint not null,
      primary key (user_id, trip_id)
    );

    create table trip_stops (
      user_id uuid not null,
      trip_id uuid not null,
      kind text not null,
      city_name text not null,
      city_lat double precision not null,
      city_lng double precision not null,
      country_code text not null,
      lat double precision not null,
      lng double precision not null,
      arrives_at bigint not null,
      departs_at bigint not null,
      foreign key (user_id, trip_id) references trip_periods on delete cascade
    );
    create index on trip_stops (user_id, trip_id);
    create index on trip_stops (country_code, arrives_at);
    create index on trip_stops using gist (point(lng, lat));

    create table stale_itineraries (
      id bigint generated always as identity primary key,
      user_id uuid not null references users on delete cascade
    );

    create function mark_itineraries_stale() returns trigger language plpgsql as $$
    begin
      -- The row of a user who is being deleted is gone before the cascade reaches their trips.
      insert into stale_itineraries (user_id) select id from users where id in (select user_id from changed_rows);
      return null;
    end $$;

    create table device_positions (
      user_id uuid primary key references users on delete cascade,
      lat double precision not null,
      lng double precision not null,
      city_name text,
      country_code text,
      recorded_at bigint not null
    );
    create index on device_positions using gist (point(lng, lat));

    create function erase_unshared_position() returns trigger language plpgsql as $$
    begin
      if tg_op = 'DELETE' or not new.share_location then
        delete from device_positions where user_id = old.user_id;
      end if;
      return null;
    end $$;

    create trigger erase_position after update or delete on location_consents
    for each row execute function erase_unshared_position();
  `.execute(database);

  for (const tableName of ['trips', 'segments']) {
    for (const [operation, transitionTable] of Object.entries(TRANSITION_TABLES)) {
      await sql
        .raw(
          `create trigger mark_stale_after_${operation} after ${operation} on ${tableName}
           referencing ${transitionTable} table as changed_rows
           for each statement execute function mark_itineraries_stale()`,
        )
        .execute(database);
    }
  }
}
