import { ExpenseSchema, type Expense } from '@business-travel/domain/expenses';
import {
  formatPlainAmount,
  parseAmount,
  type DecimalSeparator,
  type ParsedAmount,
} from '@business-travel/domain/money';
import { OptionalInputSchema } from '@business-travel/domain/text';
import { getMinorUnitDigits } from '@business-travel/reference-data/currencies';
import * as v from 'valibot';

export interface ExpenseFormValues extends Pick<Expense, 'currency' | 'category' | 'date'> {
  amount: string;
  note: string;
}

export type ExpenseFields = Pick<Expense, 'amountMinorUnits' | 'currency' | 'category' | 'date' | 'note'>;

export function parseFormAmount(
  amount: string,
  currency: string,
  decimalSeparator: DecimalSeparator,
): ParsedAmount {
  return parseAmount(amount, { currency, digitCount: getMinorUnitDigits(currency), decimalSeparator });
}

export function createExpenseFormSchema(
  separator: DecimalSeparator,
): v.GenericSchema<ExpenseFormValues, ExpenseFields> {
  return v.pipe(
    v.object({
      ...v.pick(ExpenseSchema, ['currency', 'category', 'date']).entries,
      amount: v.string(),
      note: v.pipe(OptionalInputSchema, ExpenseSchema.entries.note),
    }),
    v.rawTransform(({ dataset: { value }, addIssue, NEVER }) => {
      const { amount, ...fields } = value;
      const { minorUnits, issue } = parseFormAmount(amount, fields.currency, separator);
      if (issue === undefined) return { ...fields, amountMinorUnits: minorUnits };
      addIssue({
        message: issue,
        path: [{ type: 'object', origin: 'value', input: value, key: 'amount', value: amount }],
      });
      return NEVER;
    }),
  );
}

export function toFormValues(fields: ExpenseFields, separator: DecimalSeparator): ExpenseFormValues {
  const { amountMinorUnits, currency, category, date, note } = fields;
  const amount = formatPlainAmount(amountMinorUnits, getMinorUnitDigits(currency), separator);
  return { amount, currency, category, date, note: note ?? '' };
}
