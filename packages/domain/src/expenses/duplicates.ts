import { groupBy } from 'es-toolkit';
import type { Expense } from './expense';

export type Payment = Pick<Expense, 'amountMinorUnits' | 'currency' | 'date'>;

function getPaymentKey({ amountMinorUnits, currency, date }: Payment): string {
  return `${date}/${currency}/${amountMinorUnits}`;
}

/** Another expense with the amount, currency and date of `candidate`. */
export function findDuplicate(candidate: Payment & Pick<Expense, 'id'>, expenses: Expense[]): Expense | null {
  const key = getPaymentKey(candidate);
  return expenses.find((expense) => expense.id !== candidate.id && getPaymentKey(expense) === key) ?? null;
}

/** The expenses that repeat another's amount, currency and date without the traveller's confirmation. */
export function findLikelyDuplicateIds(expenses: Expense[]): Set<string> {
  const unconfirmedExpenses = expenses.filter(({ isConfirmedDistinct }) => !isConfirmedDistinct);
  const groups = Object.values(groupBy(unconfirmedExpenses, getPaymentKey));
  return new Set(groups.flatMap((group) => (group.length > 1 ? group.map(({ id }) => id) : [])));
}
