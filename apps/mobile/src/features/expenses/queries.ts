import { profilesTable } from '@business-travel/domain/accounts';
import { attachmentsTable, type Attachment } from '@business-travel/domain/attachments';
import {
  computeTotals,
  convertExpenses,
  exchangeRatesTable,
  expensesTable,
  findLikelyDuplicateIds,
  type Expense,
  type ExpenseLine,
  type ExpenseTotals,
} from '@business-travel/domain/expenses';
import { tripsTable } from '@business-travel/domain/trips';
import { getMinorUnitDigits } from '@business-travel/reference-data/currencies';
import { Q } from '@nozbe/watermelondb';
import { uniq } from 'es-toolkit';
import { findRecord, listRecords, listUnsyncedIds, type LocalDatabase } from '../../database';
import { defineLocalQuery } from '../../services';
import { listAttachments, listAttachmentsByRecordId } from '../attachments';
import { fetchTripPlan } from '../trips';

export interface TripExpenses {
  homeCurrency: string;
  /** Oldest first. */
  lines: ExpenseLine[];
  totals: ExpenseTotals;
  receiptsByExpenseId: Record<string, Attachment[]>;
  unsyncedIds: Set<string>;
  duplicateIds: Set<string>;
}

function listExpenses(database: LocalDatabase, tripId: string): Promise<Expense[]> {
  return listRecords(
    database,
    expensesTable,
    Q.where('tripId', tripId),
    Q.sortBy('date'),
    Q.sortBy('createdAt'),
  );
}

async function fetchTripExpenses(database: LocalDatabase, tripId: string): Promise<TripExpenses> {
  const expenses = await listExpenses(database, tripId);
  const dates = uniq(expenses.map(({ date }) => date));
  const [[profile], rates, receiptsByExpenseId, unsyncedIds] = await Promise.all([
    listRecords(database, profilesTable),
    listRecords(database, exchangeRatesTable, Q.where('date', Q.oneOf(dates))),
    listAttachmentsByRecordId(database, expenses),
    listUnsyncedIds(database, expensesTable, Q.where('tripId', tripId)),
  ]);
  if (!profile) throw new Error('The database has no profile record');
  const { homeCurrency } = profile;
  const lines = convertExpenses(expenses, { rates, homeCurrency, getMinorUnitDigits });
  return {
    homeCurrency,
    lines,
    totals: computeTotals(lines),
    receiptsByExpenseId,
    unsyncedIds: new Set(unsyncedIds),
    duplicateIds: findLikelyDuplicateIds(expenses),
  };
}

export const expensesQuery = defineLocalQuery([expensesTable], listExpenses);

export const tripExpensesQuery = defineLocalQuery(
  [expensesTable, exchangeRatesTable, attachmentsTable, profilesTable],
  fetchTripExpenses,
);

export const expenseDetailsQuery = defineLocalQuery(
  [expensesTable, attachmentsTable, tripsTable],
  async (database, expenseId: string) => {
    const expense = await findRecord(database, expensesTable, expenseId);
    if (!expense) return null;
    return {
      expense,
      receipts: await listAttachments(database, expenseId),
      /** Null when another device deleted the trip before the expense was synced. */
      plan: await fetchTripPlan(database, expense.tripId),
    };
  },
);
