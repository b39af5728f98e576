import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export interface DatabaseOptions {
  dbName: string;
  schema: AppSchema;
  migrations: SchemaMigrations;
}

export interface DatabaseDriver {
  createAdapter(options: DatabaseOptions): DatabaseAdapter;
  /** A random lower-case UUID. */
  generateId: () => string;
}
