import { sql, type Kysely } from 'kysely';
import { createSyncedTable } from '../src/database/create-synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(database, 'visa_rule_sets', 'rules jsonb not null, cached_at bigint not null');
  await sql`
    create table visa_rules (
      passport_country text not null,
      destination_country text not null,
      requirement text not null,
      max_stay_days integer,
      checked_at date not null,
      primary key (passport_country, destination_country)
    )`.execute(database);
}
