import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, type Migration } from 'kysely';
import type { Pool } from 'pg';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

async function loadMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    migrations[path.parse(fileName).name] = (await import(
      new URL(fileName, MIGRATIONS_DIRECTORY).href
    )) as Migration;
  }
  return migrations;
}

async function applyMigrations(pool: Pool): Promise<void> {
  await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  const migrator = new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: loadMigrations },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('A database migration failed', { cause: error });
}

/** An advisory lock serializes processes that start at the same time. Closing its connection releases it. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await applyMigrations(pool);
  } finally {
    lockClient.release(true);
  }
}
