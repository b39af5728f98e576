import { readDatabaseUrl } from '../config';
import { openDatabase, type Database } from '../database';

/** Runs `operation` on the migrated database at `DATABASE_URL`, then closes its connections. */
export async function runWithDatabase(operation: (database: Database) => Promise<void>): Promise<void> {
  const { database } = await openDatabase(readDatabaseUrl(process.env), console.error);
  try {
    await operation(database);
  } finally {
    await database.destroy();
  }
}
