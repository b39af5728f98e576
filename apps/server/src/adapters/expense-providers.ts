import type { Config } from '../config';
import type { ExpenseProviders } from '../ports/expense-providers';
import { createFrankfurterSource } from './frankfurter-source';

export function createExpenseProviders({ FRANKFURTER_URL, OPERATOR_CONTACT }: Config): ExpenseProviders {
  return {
    exchangeRateSource: FRANKFURTER_URL
      ? createFrankfurterSource({ baseUrl: FRANKFURTER_URL, operatorContact: OPERATOR_CONTACT })
      : null,
  };
}
