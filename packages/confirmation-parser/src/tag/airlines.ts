import { listAirlines } from '@business-travel/reference-data/airlines';
import { once } from 'es-toolkit';
import airlineNames from '../../data/airline-names.json' with { type: 'json' };
import { createPhraseIndex, findPhrases, findPhrasesInText, type Phrase } from '../text/phrases';
import { overlapsAny } from '../text/spans';
import { listKeywords } from './keywords';
import type { TaggedText } from './tag-text';

/** `values` starts with the IATA code of the airline. */
export type AirlineTag = Phrase<string>;

const LEGAL_FORM = / (?:\(.*|S\.[A-Z.]+|Ltd\.?|Limited|Inc\.?|GmbH|AG|Co\.?|Corporation)$/;
/** Short names such as "North" and "Motor" are ordinary words. */
const DISTINCTIVE_NAME = /.{8}|air|avia|jet/i;
/** Phrases that equal or start with the name of an airline, and mean something else. */
const HOMONYMS =
  'united kingdom|united states|united arab|american express|tap the|tap here|tap to|tap on|swiss francs|redemption|people s';

/** Further codes under which an airline sells flights. */
const SISTER_CARRIERS = {
  D8: 'Norwegian',
  FD: 'AirAsia',
  OR: 'TUI fly',
  RK: 'Ryanair',
  TB: 'TUI fly',
  TO: 'Transavia',
  W4: 'Wizz Air',
  W9: 'Wizz Air',
};
/** Subsidiaries, by ICAO code, whose flights are sold and tracked under the IATA code of their group. */
const MARKETING_CODES = new Map(Object.entries({ EJU: 'U2', EZS: 'U2' }));

const getAirlineIndex = once(() =>
  createPhraseIndex([
    ['', HOMONYMS],
    ...Object.entries(airlineNames),
    ...listAirlines()
      .filter(({ name }) => DISTINCTIVE_NAME.test(name))
      .map(({ iataCode, name }) => [iataCode, name.replace(LEGAL_FORM, '')] as const),
    ...Object.entries(SISTER_CARRIERS),
  ]),
);

const getIataCodes = once(
  () =>
    new Map(
      listAirlines().flatMap(({ iataCode, icaoCode }) =>
        [iataCode, icaoCode].map((code) => [code, iataCode] as const),
      ),
    ),
);

/** `code` is an IATA or ICAO airline designator. */
export function findIataCode(code: string): string | undefined {
  return MARKETING_CODES.get(code.toUpperCase()) ?? getIataCodes().get(code.toUpperCase());
}

/** Omits railways, some of which have IATA codes. */
export function findAirlineTags(tagged: TaggedText): AirlineTag[] {
  const railways = listKeywords(tagged, 'train');
  return findPhrases(tagged, tagged.words, getAirlineIndex()).filter(
    (airline) => airline.values[0] && !overlapsAny(railways, airline),
  );
}

/** The IATA code of the first airline that `text` names. */
export function findAirlineByName(text: string): string | undefined {
  return findPhrasesInText(text, getAirlineIndex())[0]?.values[0] || undefined;
}
