import { randomUUID } from 'node:crypto';
import {
  MAX_PULL_RECORD_COUNT,
  SYNCED_TABLES,
  type ChangesByTable,
  type PullQuery,
  type PullResponse,
  type WireRecord,
} from '@business-travel/domain/sync';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database';
import { selectRecordFields } from './read-records';

interface VersionRange {
  /** Exclusive. */
  since: number;
  /** Inclusive. */
  until: number;
}

interface Page {
  /** The PostgreSQL tables that hold the page's rows. */
  sourceNames: string[] | null;
  rowCount: number;
  lastVersion: number | null;
}

const TOMBSTONES = 'tombstones';

/** Finds the extent of the next page from the `(user_id, version)` indexes alone. */
async function findPage(
  database: Database,
  userId: string,
  { since, until }: VersionRange,
): Promise<Page | undefined> {
  const versionQueries = [TOMBSTONES, ...SYNCED_TABLES.map(({ name }) => name)].map(
    (name) => sql`(
      select ${sql.lit(name)} as source_name, version from ${sql.table(name)}
      where user_id = ${userId} and version > ${since} and version <= ${until}
      order by version limit ${sql.lit(MAX_PULL_RECORD_COUNT)})`,
  );
  const { rows } = await sql<Page>`
    select array_agg(distinct source_name) as source_names, count(*) as row_count, max(version) as last_version
    from (${sql.join(versionQueries, sql` union all `)} order by version limit ${sql.lit(MAX_PULL_RECORD_COUNT)}) as page
  `.execute(database);
  return rows[0];
}

async function readChanges(
  database: Database,
  userId: string,
  sourceNames: string[],
  { since, until }: VersionRange,
): Promise<ChangesByTable> {
  const isInPage = sql<boolean>`user_id = ${userId} and version > ${since} and version <= ${until}`;
  const changes: ChangesByTable = {};
  for (const table of SYNCED_TABLES.filter(({ name }) => sourceNames.includes(name))) {
    const query = sql<WireRecord>`select ${selectRecordFields(table)} from ${sql.table(table.name)} where ${isInPage}`;
    // The fields have their camelCase names already, so the rows skip the renaming plugin.
    const { rows } = await database.withoutPlugins().executeQuery(query.compile(database));
    changes[table.name] = { updated: rows, deleted: [] };
  }
  if (!sourceNames.includes(TOMBSTONES)) return changes;

  const tombstones = await database
    .selectFrom(TOMBSTONES)
    .select(['tableName', 'id'])
    .where(isInPage)
    .execute();
  for (const { tableName, id } of tombstones) {
    changes[tableName] ??= { updated: [], deleted: [] };
    changes[tableName].deleted.push(id);
  }
  return changes;
}

/**
 * Reads the counter first. A row that changes during the pull moves past that version, so the next pull
 * returns it and no snapshot is needed.
 */
export async function pullChanges(
  { database, adapters }: ServerContext,
  userId: string,
  { since, epoch: deviceEpoch }: PullQuery,
): Promise<PullResponse> {
  const { version: latestVersion, epoch } = await database
    .selectFrom(['syncCounters', 'syncEpoch'])
    .select(['version', 'epoch'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  const reset = since > latestVersion || (deviceEpoch !== undefined && deviceEpoch !== epoch);
  const emptyResponse = {
    changes: {},
    timestamp: latestVersion,
    hasMore: false,
    reset,
    epoch,
    serverTime: adapters.clock.now(),
  };
  if (reset || since === latestVersion) return emptyResponse;

  const page = await findPage(database, userId, { since, until: latestVersion });
  const until =
    page?.rowCount === MAX_PULL_RECORD_COUNT && page.lastVersion ? page.lastVersion : latestVersion;
  const changes = await readChanges(database, userId, page?.sourceNames ?? [], { since, until });
  return { ...emptyResponse, changes, timestamp: until, hasMore: until < latestVersion };
}

/** Run after restoring a backup. Every device then uploads its records again. */
export async function rotateEpoch(database: Database): Promise<void> {
  await database.updateTable('syncEpoch').set({ epoch: randomUUID() }).execute();
}
