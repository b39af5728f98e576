import { LOCALES } from '@business-travel/domain/locales';
import { countries } from 'countries-list';
import { code as findIsoCurrency } from 'currency-codes';
import { compact, uniq } from 'es-toolkit';

/** Parallel arrays, in the order of `codes`. */
interface NamedCodes {
  codes: string[];
  namesByLocale: Record<string, string[]>;
}

/** ISO 4217 fund codes, which nobody pays in. */
const FUND_CODES = new Set(['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'USS', 'UYI', 'UYW']);

/** Hermes has no `Intl.DisplayNames`, so the names are generated here. */
function translateCodes(codes: string[], type: 'region' | 'currency'): NamedCodes {
  const entries = LOCALES.map((locale) => {
    const displayNames = new Intl.DisplayNames(locale, { type });
    return [locale, codes.map((code) => displayNames.of(code) ?? code)] as const;
  });
  return { codes, namesByLocale: Object.fromEntries(entries) };
}

function listPaymentCurrencies(country: { currency: string[] }): string[] {
  return compact(country.currency).filter((code) => !FUND_CODES.has(code));
}

export function buildCountries(): NamedCodes & { currencies: (string | null)[] } {
  const currencies = Object.values(countries).map((country) => listPaymentCurrencies(country)[0] ?? null);
  return { ...translateCodes(Object.keys(countries), 'region'), currencies };
}

export function buildCurrencies(): NamedCodes & { minorUnitDigits: number[] } {
  const codes = uniq(Object.values(countries).flatMap(listPaymentCurrencies)).sort();
  const minorUnitDigits = codes.map((code) => findIsoCurrency(code)?.digits ?? 2);
  return { ...translateCodes(codes, 'currency'), minorUnitDigits };
}
