export const EXPENSE_SETTINGS = {};
