import * as v from 'valibot';
import { CurrencyCodeSchema, MAX_AMOUNT_MINOR_UNITS, MinorUnitsSchema } from '../money';
import { defineSyncedTable, IdSchema, SYNCED_RECORD_ENTRIES } from '../records';
import { createTextSchema } from '../text';
import { InstantSchema, IsoDateSchema } from '../time';
import { tripsTable } from '../trips';

export const EXPENSE_CATEGORIES = ['transport', 'meals', 'lodging', 'air', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const MAX_EXPENSE_NOTE_LENGTH = 200;
export const MAX_RECEIPT_COUNT = 4;

export const ExpenseSchema = v.object({
  ...SYNCED_RECORD_ENTRIES,
  tripId: IdSchema,
  /** The booking that the expense was created from. The segment may no longer exist. */
  segmentId: v.nullable(IdSchema),
  amountMinorUnits: v.pipe(MinorUnitsSchema, v.minValue(1), v.maxValue(MAX_AMOUNT_MINOR_UNITS)),
  currency: CurrencyCodeSchema,
  category: v.picklist(EXPENSE_CATEGORIES),
  date: IsoDateSchema,
  note: v.nullable(createTextSchema(MAX_EXPENSE_NOTE_LENGTH)),
  /** True when the traveller saved the expense despite a duplicate warning. */
  isConfirmedDistinct: v.boolean(),
  createdAt: InstantSchema,
});
export type Expense = v.InferOutput<typeof ExpenseSchema>;

export const expensesTable = defineSyncedTable({
  name: 'expenses',
  owner: 'user',
  schema: ExpenseSchema,
  hasAttachments: true,
  parent: { table: tripsTable, column: 'tripId' },
});

const ExchangeRateSchema = v.object({
  ...SYNCED_RECORD_ENTRIES,
  /** The date of the expenses that the rate converts. */
  date: IsoDateSchema,
  currency: CurrencyCodeSchema,
  homeCurrency: CurrencyCodeSchema,
  /** Units of `homeCurrency` per unit of `currency`, or null while no source has the rate. Never changes once set. */
  rateToHome: v.nullable(v.pipe(v.string(), v.decimal())),
  /** The date of publication, which precedes `date` on weekends and holidays. */
  rateDate: v.nullable(IsoDateSchema),
});
export type ExchangeRate = v.InferOutput<typeof ExchangeRateSchema>;

/** Separate from `expenses`, so that storing a rate cannot overwrite an edit under last-write-wins. */
export const exchangeRatesTable = defineSyncedTable({
  name: 'exchangeRates',
  owner: 'server',
  schema: ExchangeRateSchema,
});
