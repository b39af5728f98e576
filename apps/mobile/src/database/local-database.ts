import { Model, type Database } from '@nozbe/watermelondb';
import type { AppAdapters } from '../ports';
import type { Clock } from '../ports/clock';
import { RollbackDatabase } from './rollback-database';
import { DATABASE_DEFINITION, type DatabaseDefinition } from './schema';

/** The database of one account. Only `database/` and `sync/` use `watermelon`. */
export interface LocalDatabase {
  watermelon: Database;
  clock: Clock;
  generateId: () => string;
  /** Called after each local edit, but not after a pull. */
  editListeners: Set<() => void>;
}

/** The models have no fields, because `read-records.ts` converts them to plain objects. */
function createModelClass(tableName: string): typeof Model {
  return class extends Model {
    static table = tableName;
  };
}

export function openLocalDatabase(
  { databaseDriver, clock }: Pick<AppAdapters, 'databaseDriver' | 'clock'>,
  userId: string,
  definition: DatabaseDefinition = DATABASE_DEFINITION,
): LocalDatabase {
  const watermelon = new RollbackDatabase({
    adapter: databaseDriver.createAdapter({ dbName: `account-${userId}`, ...definition }),
    modelClasses: Object.keys(definition.schema.tables).map(createModelClass),
  });
  return { watermelon, clock, generateId: databaseDriver.generateId, editListeners: new Set() };
}
