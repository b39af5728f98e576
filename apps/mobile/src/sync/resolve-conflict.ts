import type { DirtyRaw } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { SyncConflictResolver } from '@nozbe/watermelondb/sync';
import { pick } from 'es-toolkit';

function listAddedColumns(migrations: SchemaMigrations | undefined, tableName: string): string[] {
  return (migrations?.sortedMigrations ?? [])
    .flatMap((migration) => migration.steps)
    .flatMap((step) => (step.type === 'add_columns' && step.table === tableName ? step.columns : []))
    .map((column) => column.name);
}

/**
 * Keeps an edited local record whole, because only the server compares timestamps. The exception is a
 * column that a migration added and the user has not set: pushing its null would erase the server's value.
 */
export function createConflictResolver(migrations: SchemaMigrations | undefined): SyncConflictResolver {
  return (tableName: string, local: DirtyRaw, remote: DirtyRaw, resolved: DirtyRaw) => {
    if (local._status === 'synced') return resolved;
    const editedColumns = String(local._changed).split(',');
    const unsetColumns = listAddedColumns(migrations, tableName).filter(
      (name) => local[name] === null && !editedColumns.includes(name),
    );
    return { ...local, ...pick(remote, unsetColumns) };
  };
}
