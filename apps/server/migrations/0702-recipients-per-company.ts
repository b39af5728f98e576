import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table incident_recipients
    drop constraint incident_recipients_incident_id_user_id_key,
    add unique (incident_id, user_id, company_id)
  `.execute(database);
}
