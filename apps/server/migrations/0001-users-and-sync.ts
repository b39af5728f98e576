import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../src/database/create-synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      email text not null unique,
      password_hash text,
      created_at bigint not null
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at bigint not null
    );
    create index on sessions (user_id);

    create table auth_codes (
      email text not null,
      purpose text not null,
      code_hash text not null,
      attempt_count integer not null,
      expires_at bigint not null,
      primary key (email, purpose)
    );

    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table sync_counters (
      user_id uuid primary key references users on delete cascade,
      version bigint not null default 1
    );

    create table sync_epoch (epoch uuid not null);
    insert into sync_epoch values (gen_random_uuid());

    create table tombstones (
      user_id uuid not null references users on delete cascade,
      table_name text not null,
      id uuid not null,
      version bigint not null,
      primary key (user_id, table_name, id)
    );
    create index on tombstones (user_id, version);
  `.execute(database);

  await createSyncedTable(
    database,
    'accounts',
    `company_id uuid,
     is_manager boolean not null,
     forwarding_address text not null unique`,
  );
  await createSyncedTable(
    database,
    'profiles',
    `display_name text not null,
     locale text not null,
     passport_countries jsonb not null,
     home_airport text,
     home_currency text not null,
     units text not null,
     phone_number text,
     is_onboarded boolean not null`,
  );
}
