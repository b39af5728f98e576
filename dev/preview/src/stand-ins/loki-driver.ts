import type { DatabaseDriver } from '@business-travel/mobile/src/ports/database-driver';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

/** LokiJS keeps the database in memory and copies it to IndexedDB at this interval. */
const AUTOSAVE_INTERVAL_MS = 50;

export const lokiDriver: DatabaseDriver = {
  createAdapter: (options) =>
    new LokiJSAdapter({
      ...options,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosaveInterval: AUTOSAVE_INTERVAL_MS },
    }),
  generateId: () => crypto.randomUUID(),
};
