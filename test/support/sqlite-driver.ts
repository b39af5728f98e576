import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import logger from '@nozbe/watermelondb/utils/common/logger';

logger.silence();

/** Real SQLite files in a temporary directory, which stands for one phone's storage. */
export function createSqliteDriver() {
  const directory = mkdtempSync(path.join(tmpdir(), 'business-travel-device-'));
  return {
    directory,
    createAdapter: (options) =>
      new SQLiteAdapter({ ...options, dbName: path.join(directory, `${options.dbName}.db`), jsi: false }),
    generateId: () => randomUUID(),
    deleteDirectory: () => rmSync(directory, { recursive: true }),
  };
}
