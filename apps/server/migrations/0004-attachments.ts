import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../src/database/create-synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    database,
    'attachments',
    `record_id uuid not null,
     sort_index integer not null,
     mime_type text not null,
     size_bytes integer not null,
     sha256 text not null`,
  );
  await createSyncedTable(database, 'attachment_uploads', 'attachment_id uuid not null');
  // A trigger covers every way in which a row disappears, including the deletion of its user.
  await sql`
    create index on attachments (user_id, record_id);

    create function enqueue_blob_deletion() returns trigger language plpgsql as $$
    begin
      perform graphile_worker.add_job('delete-blob', json_build_object('key', concat_ws('/', tg_argv[0], old.user_id, old.id)));
      return null;
    end $$;

    create trigger delete_blob after delete on attachment_uploads
    for each row execute function enqueue_blob_deletion('attachments');
  `.execute(database);
}
