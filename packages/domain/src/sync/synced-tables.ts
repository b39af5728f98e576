import { accountsTable, profilesTable } from '../accounts';
import { parsedImportsTable } from '../imports';
import type { SyncedTable } from '../records';
import { segmentsTable, tripsTable } from '../trips';

/** Every synced table. A parent precedes its children. */
export const SYNCED_TABLES: SyncedTable[] = [
  accountsTable,
  profilesTable,
  tripsTable,
  segmentsTable,
  parsedImportsTable,
];

export const USER_OWNED_TABLES = SYNCED_TABLES.filter((table) => table.owner === 'user');

export interface ChildRelation {
  table: SyncedTable;
  column: string;
}

export function listChildRelations(parentTable: SyncedTable): ChildRelation[] {
  return SYNCED_TABLES.flatMap((table) =>
    table.parent?.table === parentTable ? [{ table, column: table.parent.column }] : [],
  );
}
