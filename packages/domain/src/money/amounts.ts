import Big from 'big.js';
import { memoize } from 'es-toolkit';

export type DecimalSeparator = '.' | ',';

/** Returns the currency's number of decimals by ISO 4217. */
export type GetMinorUnitDigits = (currencyCode: string) => number;

const RATE_SIGNIFICANT_DIGITS = 6;

export const getDecimalSeparator = memoize((languageTag: string): DecimalSeparator =>
  new Intl.NumberFormat(languageTag).format(0.5).includes(',') ? ',' : '.',
);

/** "1234.50", without a currency symbol or digit grouping. */
export function formatPlainAmount(
  minorUnits: number,
  digitCount: number,
  separator: DecimalSeparator,
): string {
  if (digitCount === 0) return String(minorUnits);
  const digits = String(minorUnits).padStart(digitCount + 1, '0');
  return `${digits.slice(0, -digitCount)}${separator}${digits.slice(-digitCount)}`;
}

/** Returns a function from source to target minor units. It multiplies exactly and rounds half up. */
export function createAmountConverter(
  rate: string,
  sourceDigitCount: number,
  targetDigitCount: number,
): (minorUnits: number) => number {
  const factor = new Big(`${rate}e${targetDigitCount - sourceDigitCount}`);
  return (minorUnits) => factor.times(minorUnits).round(0, Big.roundHalfUp).toNumber();
}

/** Target units per source unit, from two rates against the same base currency. */
export function computeCrossRate(sourcePerBase: number, targetPerBase: number): string {
  return new Big(targetPerBase).div(sourcePerBase).prec(RATE_SIGNIFICANT_DIGITS).toFixed();
}
