import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table import_files (
      user_id uuid not null,
      id uuid not null,
      stored_at bigint not null,
      hold_reason text,
      primary key (user_id, id),
      foreign key (user_id, id) references parsed_imports on delete cascade
    );
    create index on import_files (stored_at);

    create trigger delete_blob after delete on import_files
    for each row execute function enqueue_blob_deletion('imports');
  `.execute(database);
}
