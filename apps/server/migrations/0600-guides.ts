import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table cached_guides (
      key text primary key,
      state text not null,
      guide jsonb,
      expires_at bigint not null
    )`.execute(database);
}
