export type ExpenseProviders = object;
