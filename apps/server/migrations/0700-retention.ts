import { sql, type Kysely } from 'kysely';

const INCIDENT_CHILD_TABLES = ['company_incidents', 'feed_items', 'incident_events', 'incident_recipients'];

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const tableName of INCIDENT_CHILD_TABLES) {
    await sql`
      alter table ${sql.table(tableName)}
      drop constraint ${sql.id(`${tableName}_incident_id_fkey`)},
      add foreign key (incident_id) references incidents on delete cascade`.execute(database);
  }
  await sql`
    -- An interrupted upload leaves a blob without a row in attachment_uploads.
    drop trigger delete_blob on attachment_uploads;
    create trigger delete_blob after delete on attachments
    for each row execute function enqueue_blob_deletion('attachments');

    alter table map_packs add version integer not null default 0;
    update map_packs set version = (manifest ->> 'version')::integer where manifest is not null;

    create index on trips (end_date);
  `.execute(database);
}
