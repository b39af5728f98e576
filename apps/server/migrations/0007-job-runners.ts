import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`create table job_runners (id text primary key, heartbeat_at timestamptz not null)`.execute(
    database,
  );
}
