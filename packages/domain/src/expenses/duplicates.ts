import { groupBy } from 'es-toolkit';
import type { Expense } from './expense';

type Payment = Pick<Expense, 'amountMinorUnits' | 'currency' | 'date'>;

function getPaymentKey({ amountMinorUnits, currency, date }: Payment): string {
  return `${date}/${currency}/${amountMinorUnits}`;
}

export function isSamePayment(first: Payment, second: Payment): boolean {
  return getPaymentKey(first) === getPaymentKey(second);
}

/** The expenses that repeat another's amount, currency and date without the traveller's confirmation. */
export function findLikelyDuplicateIds(expenses: Expense[]): Set<string> {
  const unconfirmedExpenses = expenses.filter(({ isConfirmedDistinct }) => !isConfirmedDistinct);
  const groups = Object.values(groupBy(unconfirmedExpenses, getPaymentKey));
  return new Set(groups.flatMap((group) => (group.length > 1 ? group.map(({ id }) => id) : [])));
}
