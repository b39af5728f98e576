import type { Config } from '../config';
import type { ExpenseProviders } from '../ports/expense-providers';

export const createExpenseProviders: (config: Config) => ExpenseProviders = () => ({});
