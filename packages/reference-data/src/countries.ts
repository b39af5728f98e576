import type { Locale } from '@business-travel/domain/locales';
import countries from '../data/countries.json' with { type: 'json' };

export function listCountryCodes(): string[] {
  return countries.codes;
}

export function getCountryName(countryCode: string, locale: Locale): string {
  return countries.namesByLocale[locale][countries.codes.indexOf(countryCode)] ?? countryCode;
}

export function findCountryCurrency(countryCode: string): string | null {
  return countries.currencies[countries.codes.indexOf(countryCode)] ?? null;
}
