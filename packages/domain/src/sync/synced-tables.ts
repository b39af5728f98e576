import { accountsTable, profilesTable } from '../accounts';
import { alertsTable } from '../alerts';
import { attachmentsTable, attachmentUploadsTable } from '../attachments';
import { membershipsTable } from '../companies';
import { documentsTable } from '../documents';
import { exchangeRatesTable, expensesTable } from '../expenses';
import { flightStatusesTable } from '../flights';
import { parsedImportsTable } from '../imports';
import { journalEntriesTable } from '../journal';
import type { SyncedTable } from '../records';
import { locationConsentsTable, safetyRepliesTable } from '../safety';
import { segmentsTable, tripsTable } from '../trips';
import { visaRuleSetsTable } from '../visas';
import { airportWaitsTable } from '../waits';
import { tripWeatherTable } from '../weather';

/** Every synced table. A parent precedes its children. */
export const SYNCED_TABLES: SyncedTable[] = [
  accountsTable,
  profilesTable,
  tripsTable,
  segmentsTable,
  parsedImportsTable,
  alertsTable,
  flightStatusesTable,
  airportWaitsTable,
  tripWeatherTable,
  visaRuleSetsTable,
  membershipsTable,
  locationConsentsTable,
  safetyRepliesTable,
  documentsTable,
  expensesTable,
  exchangeRatesTable,
  journalEntriesTable,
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
