import type { Locale } from '@business-travel/domain/locales';
import currencies from '../data/currencies.json' with { type: 'json' };

const DEFAULT_MINOR_UNIT_DIGITS = 2;

export function listCurrencyCodes(): string[] {
  return currencies.codes;
}

export function getCurrencyName(currencyCode: string, locale: Locale): string {
  return currencies.namesByLocale[locale][currencies.codes.indexOf(currencyCode)] ?? currencyCode;
}

/** By ISO 4217, which differs from `Intl` for currencies such as HUF and IDR. */
export function getMinorUnitDigits(currencyCode: string): number {
  return currencies.minorUnitDigits[currencies.codes.indexOf(currencyCode)] ?? DEFAULT_MINOR_UNIT_DIGITS;
}
