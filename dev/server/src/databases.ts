import { describeConnectionFailure } from '@business-travel/server/src/database';
import { OperatorError } from '@business-travel/server/src/operator-error';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/business_travel';

/** The address of another database on the server at `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the maintenance database, where other databases can be created and dropped. */
export async function runAdminStatement(
  statement: string,
  values: string[] = [],
): Promise<Record<string, string>[]> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: unknown) => {
    throw new OperatorError(describeConnectionFailure(DATABASE_URL, error));
  });
  try {
    return (await client.query<Record<string, string>>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(): Promise<void> {
  const databaseName = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const rows = await runAdminStatement('select datname from pg_database where datname = $1', [databaseName]);
  if (rows.length === 0) await runAdminStatement(`create database ${pg.escapeIdentifier(databaseName)}`);
}
