import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../src/database/create-synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists unaccent;

    create table companies (
      id uuid primary key,
      name text not null,
      travel_desk_phone text
    );
    alter table accounts add foreign key (company_id) references companies;
    create index on accounts (company_id, is_manager);

    create table invitations (
      id uuid primary key,
      company_id uuid not null references companies,
      email text not null,
      is_manager boolean not null,
      expires_at bigint not null,
      unique (email, company_id)
    );
    create index on invitations (company_id);

    create table removed_members (
      company_id uuid not null references companies,
      email_hash text not null,
      primary key (company_id, email_hash)
    );

    create table sso_providers (
      company_id uuid primary key references companies,
      issuer text not null,
      client_id text not null,
      client_secret text not null
    );

    create table sso_domains (
      domain text primary key,
      company_id uuid not null references sso_providers on delete cascade
    );

    create table sso_identities (
      issuer text not null,
      subject text not null,
      user_id uuid not null references users on delete cascade,
      primary key (issuer, subject)
    );
    create index on sso_identities (user_id);

    create table sso_attempts (
      state text primary key,
      company_id uuid not null references sso_providers on delete cascade,
      nonce text not null,
      code_verifier text not null,
      app_challenge text not null,
      locale text not null,
      expires_at bigint not null
    );

    create table sso_codes (
      code_hash text primary key,
      user_id uuid not null references users on delete cascade,
      app_challenge text not null,
      expires_at bigint not null
    );
  `.execute(database);
  await createSyncedTable(database, 'memberships', 'company_name text not null, travel_desk_phone text');
}
