import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Free space in its page lets PostgreSQL update a counter without a new index entry.
    alter table sync_counters set (fillfactor = 70);

    -- A writer holds the user's counter, which proves that the user exists. The foreign key checked it again for each row.
    alter table alerts drop constraint alerts_user_id_fkey;

    create function delete_user_alerts() returns trigger language plpgsql as $$
    begin
      delete from alerts where user_id = old.user_id;
      return null;
    end $$;

    create trigger delete_alerts after delete on sync_counters
    for each row execute function delete_user_alerts();
  `.execute(database);
}
