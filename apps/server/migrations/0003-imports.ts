import type { Kysely } from 'kysely';
import { createSyncedTable } from '../src/database/create-synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    database,
    'parsed_imports',
    `source text not null,
     state text not null,
     failure_reason text,
     title text,
     raw_from text,
     received_at bigint not null,
     issued_at bigint,
     original_text text not null,
     segments jsonb not null`,
  );
}
