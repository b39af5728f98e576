import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table map_packs (
      id text primary key,
      manifest jsonb,
      is_imported boolean not null default false,
      preparing_until bigint not null default 0,
      refresh_at bigint not null default 0
    );

    create table airport_additions (
      airport text primary key,
      places jsonb not null
    );

    create table listed_places (
      list_id text not null,
      place jsonb not null,
      lat double precision not null,
      lng double precision not null
    );
    create index on listed_places (list_id);
    create index on listed_places (lat, lng);
  `.execute(database);
}
