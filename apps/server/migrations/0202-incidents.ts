import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../src/database/create-synced-table';

/** The rows of an incident's log outlive their user, with a null id and without notes. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    database,
    'safety_replies',
    `company_id uuid not null,
     alert_id uuid,
     state text not null,
     note text,
     is_recorded_by_manager boolean not null,
     replied_at bigint not null,
     received_at bigint not null,
     seen_at bigint,
     resolved_at bigint`,
  );
  await sql`
    create index on safety_replies (alert_id, user_id);
    create index on safety_replies (company_id, user_id) where state = 'help' and resolved_at is null;

    create table incidents (
      id uuid primary key,
      issuer_company_id uuid references companies,
      kind text not null,
      severity text not null,
      title text not null,
      body text not null,
      area jsonb not null,
      display_area jsonb not null,
      area_name text not null,
      source_name text not null,
      source_url text,
      should_notify boolean not null,
      lookahead_ms bigint not null,
      issued_at bigint not null,
      starts_at bigint not null,
      expires_at bigint,
      escalated_at bigint not null,
      reply_requested_at bigint
    );
    create index on incidents (expires_at);

    create table company_incidents (
      company_id uuid not null references companies,
      incident_id uuid not null references incidents,
      are_managers_notified boolean not null default false,
      closed_at bigint,
      primary key (company_id, incident_id)
    );
    create index on company_incidents (incident_id);

    create table incident_recipients (
      incident_id uuid not null references incidents,
      user_id uuid references users on delete set null,
      company_id uuid,
      trip_id uuid,
      stop_kind text,
      stop_city_name text,
      stop_lat double precision,
      stop_lng double precision,
      stop_arrives_at bigint,
      matched_at bigint not null,
      unique (incident_id, user_id)
    );
    create index on incident_recipients (user_id);

    create table incident_events (
      id bigint generated always as identity primary key,
      incident_id uuid references incidents,
      company_id uuid references companies,
      event text not null,
      manager_id uuid references users on delete set null,
      traveller_id uuid references users on delete set null,
      note text,
      occurred_at bigint not null
    );
    create index on incident_events (incident_id);
    create index on incident_events (manager_id);
    create index on incident_events (traveller_id);

    create function erase_event_note() returns trigger language plpgsql as $$
    begin
      new.note := null;
      return new;
    end $$;

    create trigger anonymize_event before update of traveller_id on incident_events
    for each row when (new.traveller_id is null) execute function erase_event_note();

    create table position_reads (
      company_id uuid not null references companies,
      incident_id uuid references incidents,
      manager_id uuid references users on delete set null,
      traveller_ids uuid[] not null,
      read_at bigint not null
    );
    create index on position_reads (incident_id);
    create index on position_reads (manager_id);
    create index on position_reads using gin (traveller_ids);

    create function anonymize_position_reads() returns trigger language plpgsql as $$
    begin
      update position_reads set traveller_ids = array_replace(traveller_ids, old.id, null)
      where traveller_ids @> array[old.id];
      return null;
    end $$;

    create trigger anonymize_position_reads after delete on users
    for each row execute function anonymize_position_reads();

    create table feed_polls (
      feed_name text primary key,
      is_failing boolean not null,
      last_success_at bigint
    );

    create table feed_items (
      incident_id uuid primary key references incidents,
      feed_name text not null,
      key text not null,
      content_hash text,
      unique (feed_name, key)
    );
  `.execute(database);
}
