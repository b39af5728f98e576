import { accountsTable, profilesTable } from '../accounts';
import { alertsTable } from '../alerts';
import { attachmentsTable, attachmentUploadsTable } from '../attachments';
import { COMPANY_TABLES } from '../companies';
import { DOCUMENT_TABLES } from '../documents';
import { EXPENSE_TABLES } from '../expenses';
import { FLIGHT_TABLES } from '../flights';
import { parsedImportsTable } from '../imports';
import { JOURNAL_TABLES } from '../journal';
import type { SyncedTable } from '../records';
import { SAFETY_TABLES } from '../safety';
import { segmentsTable, tripsTable } from '../trips';
import { VISA_TABLES } from '../visas';
import { WEATHER_TABLES } from '../weather';

/** Every synced table. A parent precedes its children. */
export const SYNCED_TABLES: SyncedTable[] = [
  accountsTable,
  profilesTable,
  tripsTable,
  segmentsTable,
  parsedImportsTable,
  alertsTable,
  ...FLIGHT_TABLES,
  ...WEATHER_TABLES,
  ...VISA_TABLES,
  ...COMPANY_TABLES,
  ...SAFETY_TABLES,
  ...DOCUMENT_TABLES,
  ...EXPENSE_TABLES,
  ...JOURNAL_TABLES,
  attachmentsTable,
  attachmentUploadsTable,
];

export const USER_OWNED_TABLES = SYNCED_TABLES.filter((table) => table.owner === 'user');

export interface ChildRelation {
  table: SyncedTable;
  column: string;
}

export function listChildRelations(parentTable: SyncedTable): ChildRelation[] {
  const relations = SYNCED_TABLES.flatMap((table) =>
    table.parent?.table === parentTable ? [{ table, column: table.parent.column }] : [],
  );
  return parentTable.hasAttachments
    ? [...relations, { table: attachmentsTable, column: 'recordId' }]
    : relations;
}
