import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../src/database/create-synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    database,
    'documents',
    `company_id uuid not null,
     trip_id uuid,
     title text not null,
     size_bytes integer not null,
     sha256 text not null,
     uploaded_by text not null`,
  );
  await sql`
    create trigger delete_blob after delete on documents
    for each row execute function enqueue_blob_deletion('documents');
  `.execute(database);
}
