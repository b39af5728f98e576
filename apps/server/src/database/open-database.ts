import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../operator-error';
import { migrateDatabase } from './migrate';
import type { Database, Tables } from './tables';

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 8000;

/** By default `pg` returns a bigint as a string, and a date as midnight in the process's time zone. */
function createTypeParsers(): pg.TypeOverrides {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.DATE, String);
  return types;
}

export function describeConnectionFailure(databaseUrl: string, error: unknown): string {
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  const reason = cause instanceof Error ? cause.message : String(cause);
  return `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${reason}). Start it, or set DATABASE_URL.`;
}

/** Connects and applies pending migrations. `onConnectionError` receives the errors of dropped connections. */
export async function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Promise<{ database: Database; pool: pg.Pool }> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  await pool.query('select 1').catch((error: unknown) => {
    throw new OperatorError(describeConnectionFailure(databaseUrl, error));
  });
  await migrateDatabase(pool);

  const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
  return { database: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins }), pool };
}
