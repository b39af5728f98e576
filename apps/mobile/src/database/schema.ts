import { listColumns, type Column, type SyncedTable, type Table } from '@business-travel/domain/records';
import { SYNCED_TABLES } from '@business-travel/domain/sync';
import { appSchema, tableSchema, type AppSchema, type ColumnSchema } from '@nozbe/watermelondb';
import { schemaMigrations, type SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import * as v from 'valibot';

export interface DatabaseDefinition {
  schema: AppSchema;
  migrations: SchemaMigrations;
}

/** A change to any table of a released app needs the next version and an entry in `migrations`. */
const SCHEMA_VERSION = 1;
const migrations = schemaMigrations({ migrations: [] });

/** The columns by which queries select from tables that grow with the account. */
const INDEXED_COLUMN_NAME = /(Id|Date)$|^(date|startAt|deliveredAt|mimeType)$/;

const LocalValueSchema = v.object({ id: v.string(), value: v.nullable(v.unknown()) });

/** Key-value state that stays on this device. `id` is the key. */
export const localValuesTable: Table<v.InferOutput<typeof LocalValueSchema>> = {
  name: 'localValues',
  schema: LocalValueSchema,
  columns: listColumns(LocalValueSchema.entries),
};

function toColumnSchema({ name, type, isNullable }: Column): ColumnSchema {
  return {
    name,
    type: type === 'json' ? 'string' : type,
    isOptional: isNullable,
    isIndexed: INDEXED_COLUMN_NAME.test(name),
  };
}

export function buildSchema(version: number, syncedTables: SyncedTable[]): AppSchema {
  const tables = [...syncedTables, localValuesTable].map(({ name, columns }) =>
    tableSchema({ name, columns: columns.map(toColumnSchema) }),
  );
  return appSchema({ version, tables });
}

export const DATABASE_DEFINITION: DatabaseDefinition = {
  schema: buildSchema(SCHEMA_VERSION, SYNCED_TABLES),
  migrations,
};
