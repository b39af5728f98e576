import { LOCALES } from '@business-travel/domain/locales';
import { getCountryName, listCountryCodes } from '@business-travel/reference-data/countries';
import { omit, once } from 'es-toolkit';
import countryAliases from '../../data/country-aliases.json' with { type: 'json' };
import usStates from '../../data/us-states.json' with { type: 'json' };
import { createPhraseIndex, findPhrasesInText } from '../text/phrases';

const getCountryIndex = once(() =>
  createPhraseIndex([
    ...listCountryCodes().map(
      (code) => [code, LOCALES.map((locale) => getCountryName(code, locale)).join('|')] as const,
    ),
    ...Object.entries(countryAliases),
    // An address that ends in "New York" or "Washington" usually names the city.
    ['US', Object.values(omit(usStates, ['NY', 'WA'])).join('|')],
  ]),
);

/** Only the last part of an address names its country: "Avenida Brasil" can be anywhere. */
export function findCountryCodes(address: string): string[] {
  const lastPart =
    address
      .replace(/[\d\s.,-]{1,20}$/, '')
      .split(/[,\d]| - /)
      .at(-1)
      ?.replaceAll('.', '')
      .trim() ?? '';
  const [country] = findPhrasesInText(lastPart, getCountryIndex());
  return country?.start === 0 && country.end === lastPart.length ? country.values : [];
}
