import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table push_tokens (
      token text primary key,
      user_id uuid not null references users on delete cascade,
      session_token_hash text not null references sessions on delete cascade
    );
    create index on push_tokens (user_id);
    create index on push_tokens (session_token_hash);
  `.execute(database);
}
