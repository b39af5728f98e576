import { normalizeSearchText } from '@business-travel/domain/text';
import { getCountryName, listCountryCodes } from '@business-travel/reference-data/countries';
import { once, sortBy, uniq } from 'es-toolkit';

/** The names that the FCDO and the CDC use where CLDR has another. */
const CODES_BY_ALIAS = {
  Ascension: 'AC',
  Azores: 'PT',
  Bonaire: 'BQ',
  Burma: 'MM',
  'Cabo Verde': 'CV',
  'Canary Islands': 'ES',
  Congo: 'CG',
  'Czech Republic': 'CZ',
  'Democratic Republic of the Congo': 'CD',
  'East Timor': 'TL',
  Gaza: 'PS',
  'Hong Kong': 'HK',
  'Ivory Coast': 'CI',
  Macao: 'MO',
  Macau: 'MO',
  Myanmar: 'MM',
  'Northern Ireland': 'GB',
  Palestine: 'PS',
  'Pitcairn Island': 'PN',
  'South Georgia': 'GS',
  'St Maarten': 'SX',
  'St Vincent': 'VC',
  Turkey: 'TR',
  USA: 'US',
  'West Bank': 'PS',
};

/** Padded with spaces, so that a name matches whole words only. */
function normalizeName(name: string): string {
  return ` ${normalizeSearchText(name.replaceAll('&', 'and').replaceAll('Saint ', 'St '))} `;
}

const getNamesLongestFirst = once(() => {
  const entries = [
    ...listCountryCodes().map((code) => ({ code, name: normalizeName(getCountryName(code, 'en')) })),
    ...Object.entries(CODES_BY_ALIAS).map(([alias, code]) => ({ code, name: normalizeName(alias) })),
  ];
  return sortBy(entries, [({ name }) => -name.length]);
});

/** The countries that English `text` names. A match is consumed, so "South Sudan" does not also give Sudan. */
export function findCountryCodes(text: string): string[] {
  let remainingText = normalizeName(text);
  const countryCodes: string[] = [];
  for (const { code, name } of getNamesLongestFirst()) {
    while (remainingText.includes(name)) {
      countryCodes.push(code);
      remainingText = remainingText.replace(name, ' | ');
    }
  }
  return uniq(countryCodes).sort();
}
