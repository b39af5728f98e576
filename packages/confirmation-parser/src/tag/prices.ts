import { convertArabicNumbers } from '@business-travel/domain/text';
import { getMinorUnitDigits, listCurrencyCodes } from '@business-travel/reference-data/currencies';
import type { ParsedSegment } from '../parsed-segment';

export type Price = Pick<ParsedSegment, 'priceMinorUnits' | 'priceCurrency'>;

/** "$", "¥" and "kr" are absent, because each stands for several currencies. */
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    '€': 'EUR',
    '£': 'GBP',
    US$: 'USD',
    R$: 'BRL',
    ZŁ: 'PLN',
    '₽': 'RUB',
    РУБ: 'RUB',
    円: 'JPY',
    元: 'CNY',
    원: 'KRW',
    '₩': 'KRW',
    '₹': 'INR',
    'ر.س': 'SAR',
    'د.إ': 'AED',
  }),
);
const CURRENCY = String.raw`US\$|R\$|(?<![A-Z])[A-Z]{3}(?![A-Z])|ZŁ|РУБ|ر\.س|د\.إ|[€£₽円元원₩₹]`;
/** The middle of "1,23,456". */
const INDIAN_GROUPS = String.raw`(?:,\d\d(?=,\d\d)){0,2}`;
const PRICE = new RegExp(
  String.raw`(?:(${CURRENCY})(?:\):?)?\s?(?:\$ ?)?)?(\d{1,9}${INDIAN_GROUPS}(?:[ .,']\d{3}){0,3}(?:[.,]\d\d?)?)(?=\s?(${CURRENCY})|)`,
  'g',
);

/** The last separator of `amount` is decimal unless three digits follow it in a currency with fewer decimals. */
export function parsePrice(amount: string, currency: string): Price | undefined {
  const priceCurrency = CURRENCIES_BY_SYMBOL.get(currency) ?? currency;
  if (!/^\d[\d .,']{0,14}$/.test(amount) || !listCurrencyCodes().includes(priceCurrency)) return undefined;
  const digitCount = getMinorUnitDigits(priceCurrency);
  const lastGroup = /[.,](\d+)$/.exec(amount)?.[1] ?? '';
  const decimalCount = lastGroup.length === 3 && digitCount < 3 ? 0 : lastGroup.length;
  const priceMinorUnits = Math.round(Number(amount.replace(/\D/g, '')) * 10 ** (digitCount - decimalCount));
  return Number.isSafeInteger(priceMinorUnits) ? { priceMinorUnits, priceCurrency } : undefined;
}

/** The first amount with a currency in `text`. */
export function findPrice(text: string): Price | undefined {
  return [...convertArabicNumbers(text).toUpperCase().matchAll(PRICE)]
    .map(
      ([, before = '', amount = '', after = '']) => parsePrice(amount, before) ?? parsePrice(amount, after),
    )
    .find(Boolean);
}
