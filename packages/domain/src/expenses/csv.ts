import { formatCsv } from '../csv';
import { formatPlainAmount, getDecimalSeparator, type GetMinorUnitDigits } from '../money';
import type { ExpenseCategory } from './expense';
import type { ExpenseLine } from './totals';

const COLUMNS = [
  'number',
  'date',
  'category',
  'note',
  'amount',
  'currency',
  'rate',
  'rateDate',
  'homeAmount',
  'homeCurrency',
  'receipts',
] as const;

interface CsvOptions {
  languageTag: string;
  homeCurrency: string;
  columnLabels: Record<(typeof COLUMNS)[number], string>;
  categoryLabels: Record<ExpenseCategory, string>;
  getMinorUnitDigits: GetMinorUnitDigits;
  countReceipts: (expenseId: string) => number;
}

/** Uses the decimal and list separators that Excel expects under `languageTag`. Lines are numbered from 1. */
export function buildExpenseCsv(lines: ExpenseLine[], options: CsvOptions): string {
  const { languageTag, homeCurrency, columnLabels, categoryLabels, getMinorUnitDigits } = options;
  const separator = getDecimalSeparator(languageTag);
  const homeDigitCount = getMinorUnitDigits(homeCurrency);
  const rows = lines.map(({ expense, rate, homeMinorUnits }, index) => [
    index + 1,
    expense.date,
    categoryLabels[expense.category],
    expense.note,
    formatPlainAmount(expense.amountMinorUnits, getMinorUnitDigits(expense.currency), separator),
    expense.currency,
    expense.currency === homeCurrency ? 1 : rate?.rateToHome?.replace('.', separator),
    rate?.rateDate,
    homeMinorUnits === null ? null : formatPlainAmount(homeMinorUnits, homeDigitCount, separator),
    homeCurrency,
    options.countReceipts(expense.id),
  ]);
  const header = COLUMNS.map((column) => columnLabels[column]);
  return formatCsv([header, ...rows], languageTag);
}
