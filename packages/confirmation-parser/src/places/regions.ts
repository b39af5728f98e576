import { once } from 'es-toolkit';
import usStates from '../../data/us-states.json' with { type: 'json' };
import { createPhraseIndex, findPhrases } from '../text/phrases';
import { matchAt, type SourceText } from '../text/source-text';
import type { Word } from '../text/words';
import { findCountryCodes } from './countries';

export interface Region {
  /** Empty if the address does not establish its country. */
  countryCodes: string[];
  usStateCode?: string;
}

/** The postal codes that only one country writes this way. */
const POSTAL_CODES = Object.entries({
  AU: /\b(?:act|nsw|nt|qld|sa|tas|vic|wa),? \d{4}(?![\d-])/,
  BR: /\b\d{5}-\d{3}(?![\d-])/,
  CA: /\b[a-z]\d[a-z] ?\d[a-z]\d\b/,
  GB: /\b[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}(?=$|[,.]| gb| uk)/,
  NL: /, \d{4} ?(?!st|l[ae]|el|de)[a-z]{2} [a-z'-]{3}/,
  PT: /, \d{4}-\d{3} [a-z]/,
});
const ZIP_CODE = /,? \d{5}(?:-\d{4})?(?:$|[,.]| u)/y;
const ZIP_CODE_OR_COUNTRY = /,? (?:\d{5}|u)|$/y;

/** "Berlin, DE 10115" and "Milano, MI 20121" have this form too. */
const STATE_CODE_AND_ZIP_CODE = / ([a-z]{2}),? \d{5}(?:-\d{4})?$/;

const getStateIndex = once(() => createPhraseIndex(Object.entries(usStates)));

/** Reads the region of `address` from its country, its US state or the form of its postal code. */
export function findRegion(address: SourceText, words: Word[]): Region {
  const countryCodes = findCountryCodes(address.text);
  const stateEnd = countryCodes.includes('US') ? ZIP_CODE_OR_COUNTRY : ZIP_CODE;
  const state = findPhrases(address, words, getStateIndex()).findLast(
    ({ start, end }) => start > 0 && matchAt(address, stateEnd, end),
  );
  // "Georgia" before a ZIP code is no country.
  if (state && countryCodes.every((code) => code === 'US' || code === 'GE'))
    return { countryCodes: ['US'], usStateCode: state.values[0] };
  if (countryCodes.length > 0) return { countryCodes };
  const stateCode = STATE_CODE_AND_ZIP_CODE.exec(address.text)?.[1]?.toUpperCase();
  if (stateCode && stateCode in usStates) return { countryCodes: ['US', 'IT', stateCode] };
  return {
    countryCodes: POSTAL_CODES.filter(([, pattern]) => pattern.test(address.text)).map(([code]) => code),
  };
}
