import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table incident_recipients
    drop constraint incident_recipients_incident_id_user_id_key,
    add unique (incident_id, user_id, company_id),
    add has_left_company boolean not null default false;

    create function mark_former_recipient() returns trigger language plpgsql as $$
    begin
      update incident_recipients set has_left_company = true
      where (user_id, company_id) = (old.user_id, old.company_id);
      return null;
    end $$;
    create trigger mark_former_recipient after update on accounts
    for each row when (old.company_id is distinct from new.company_id) execute function mark_former_recipient();
  `.execute(database);
}
