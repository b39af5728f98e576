import { normalizeTypedText } from '../text';
import type { DecimalSeparator } from './amounts';

export const MAX_AMOUNT_MINOR_UNITS = 999_999_999_999;

export type AmountIssue = 'notPositive' | 'notNumeric' | 'tooManyDecimals' | 'tooLarge';

export type ParsedAmount =
  { minorUnits: number; issue?: undefined } | { minorUnits?: undefined; issue: AmountIssue };

export interface AmountFormat {
  currency: string;
  digitCount: number;
  decimalSeparator: DecimalSeparator;
}

const IGNORED_CHARACTERS = /[\s'’٬$€£¥₩₽₹円元원]/g;
const ARABIC_DECIMAL_SEPARATOR = '٫';
/** Groups of two digits occur in Indian notation, as in 1,23,456. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])(\d{2,3}\1)*\d{3}$/;

/** "1,234" is an integer, unless its separator is the locale's decimal one or the currency has three decimals. */
function isGroupedInteger(text: string, { digitCount, decimalSeparator }: AmountFormat): boolean {
  if (!GROUPED_INTEGER.test(text)) return false;
  const hasSeveralSeparators = text.split(/[.,]/).length > 2;
  return hasSeveralSeparators || (digitCount < 3 && !text.includes(decimalSeparator));
}

function splitAtDecimalSeparator(text: string, format: AmountFormat): [integer: string, fraction: string] {
  const index = Math.max(...['.', ',', ARABIC_DECIMAL_SEPARATOR].map((mark) => text.lastIndexOf(mark)));
  if (index === -1 || isGroupedInteger(text, format)) return [text, ''];
  return [text.slice(0, index), text.slice(index + 1)];
}

/** Accepts the digits and separators of every supported locale, because the keypad follows the device's region. */
export function parseAmount(input: string, format: AmountFormat): ParsedAmount {
  const text = normalizeTypedText(input)
    .toUpperCase()
    .replace(format.currency, '')
    .replace(IGNORED_CHARACTERS, '')
    .replace(/。/g, '.')
    .replace(/[،、]/g, ',');
  if (/^[-−]/.test(text)) return { issue: 'notPositive' };

  const [integer, fraction] = splitAtDecimalSeparator(text, format);
  const integerDigits = GROUPED_INTEGER.test(integer) ? integer.replace(/[.,]/g, '') : integer;
  if (/\D/.test(integerDigits + fraction)) return { issue: 'notNumeric' };

  // Receipts print ".00" even in currencies without decimals.
  const decimals = /^0{1,2}$/.test(fraction) ? '' : fraction;
  if (decimals.length > format.digitCount) return { issue: 'tooManyDecimals' };

  const minorUnits = Number(integerDigits + decimals.padEnd(format.digitCount, '0'));
  if (minorUnits === 0) return { issue: 'notPositive' };
  return minorUnits > MAX_AMOUNT_MINOR_UNITS ? { issue: 'tooLarge' } : { minorUnits };
}
