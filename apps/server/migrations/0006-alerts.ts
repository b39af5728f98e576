import type { Kysely } from 'kysely';
import { createSyncedTable } from '../src/database/create-synced-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSyncedTable(
    database,
    'alerts',
    `trip_id uuid,
     segment_id uuid,
     kind text not null,
     severity text not null,
     title text not null,
     body text not null,
     gate text,
     area jsonb,
     area_name text,
     source_name text,
     source_url text,
     issued_at bigint not null,
     delivered_at bigint not null,
     expires_at bigint,
     needs_safety_reply boolean not null`,
  );
}
