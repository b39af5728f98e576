import { groupBy, orderBy, sumBy } from 'es-toolkit';
import { createAmountConverter, type GetMinorUnitDigits } from '../money';
import { EXPENSE_CATEGORIES, type ExchangeRate, type Expense, type ExpenseCategory } from './expense';

export interface ExpenseLine {
  expense: Expense;
  /** Null for an expense in the home currency, and until the server has looked the rate up. */
  rate: ExchangeRate | null;
  /** Null while the line awaits a rate. */
  homeMinorUnits: number | null;
}

export interface ExpenseTotals {
  /** The sum of the rounded lines that have a rate. */
  homeMinorUnits: number;
  unconvertedCount: number;
  byCurrency: { currency: string; minorUnits: number }[];
  /** Largest first, without empty categories. */
  byCategory: { category: ExpenseCategory; homeMinorUnits: number }[];
}

interface ConversionOptions {
  rates: ExchangeRate[];
  homeCurrency: string;
  getMinorUnitDigits: GetMinorUnitDigits;
}

function getRateKey({ date, currency }: Expense | ExchangeRate): string {
  return date + currency;
}

export function convertExpenses(
  expenses: Expense[],
  { rates, homeCurrency, getMinorUnitDigits }: ConversionOptions,
): ExpenseLine[] {
  function createConverter({ rateToHome, currency }: ExchangeRate): (minorUnits: number) => number | null {
    if (rateToHome === null) return () => null;
    return createAmountConverter(rateToHome, getMinorUnitDigits(currency), getMinorUnitDigits(homeCurrency));
  }

  const conversions = new Map(
    rates
      .filter((rate) => rate.homeCurrency === homeCurrency)
      .map((rate) => [getRateKey(rate), { rate, convertAmount: createConverter(rate) }]),
  );
  return expenses.map((expense) => {
    const { currency, amountMinorUnits } = expense;
    if (currency === homeCurrency) return { expense, rate: null, homeMinorUnits: amountMinorUnits };
    const conversion = conversions.get(getRateKey(expense));
    if (!conversion) return { expense, rate: null, homeMinorUnits: null };
    return { expense, rate: conversion.rate, homeMinorUnits: conversion.convertAmount(amountMinorUnits) };
  });
}

function sumHomeAmounts(lines: ExpenseLine[]): number {
  return sumBy(lines, ({ homeMinorUnits }) => homeMinorUnits ?? 0);
}

export function computeTotals(lines: ExpenseLine[]): ExpenseTotals {
  const linesByCurrency = groupBy(lines, ({ expense }) => expense.currency);
  const categoryTotals = EXPENSE_CATEGORIES.map((category) => ({
    category,
    homeMinorUnits: sumHomeAmounts(lines.filter(({ expense }) => expense.category === category)),
  })).filter(({ homeMinorUnits }) => homeMinorUnits > 0);
  return {
    homeMinorUnits: sumHomeAmounts(lines),
    unconvertedCount: lines.filter(({ homeMinorUnits }) => homeMinorUnits === null).length,
    byCurrency: Object.entries(linesByCurrency).map(([currency, currencyLines]) => ({
      currency,
      minorUnits: sumBy(currencyLines, ({ expense }) => expense.amountMinorUnits),
    })),
    byCategory: orderBy(categoryTotals, ['homeMinorUnits'], ['desc']),
  };
}
