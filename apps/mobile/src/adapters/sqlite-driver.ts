import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { randomUUID } from 'expo-crypto';
import type { DatabaseDriver } from '../ports/database-driver';
import { reportError } from '../report-error';

export const sqliteDriver: DatabaseDriver = {
  createAdapter: (options) => new SQLiteAdapter({ ...options, jsi: false, onSetUpError: reportError }),
  generateId: randomUUID,
};
