import { listAirlines } from '@business-travel/reference-data/airlines';
import { once } from 'es-toolkit';
import airlineNames from '../../data/airline-names.json' with { type: 'json' };
import { filterKeywords } from './keywords';
import { overlapsAny } from './spans';
import type { TaggedText } from './tag-text';
import { createPhraseIndex, findPhrases, findPhrasesInText, type Phrase } from './words';

const LEGAL_FORM = / (?:\(.*|S\.[A-Z.]+|Ltd\.?|Limited|Inc\.?|GmbH|AG|Co\.?|Corporation)$/;

/** Short names such as "North" and "Motor" are ordinary words. */
const DISTINCTIVE_NAME = /.{8}|air|avia|jet/i;

/** Maps the names of airlines to IATA codes. */
const getAirlineIndex = once(() =>
  createPhraseIndex([
    ...Object.entries(airlineNames),
    ...listAirlines()
      .filter(({ name }) => DISTINCTIVE_NAME.test(name))
      .map(({ iataCode, name }) => [iataCode, name.replace(LEGAL_FORM, '')] as const),
  ]),
);

const getIataCodes = once(
  () =>
    new Map(
      listAirlines().flatMap(
        ({ iataCode, icaoCode }) =>
          [
            [iataCode, iataCode],
            [icaoCode, iataCode],
          ] as const,
      ),
    ),
);

/** `code` is an IATA or ICAO airline designator. */
export function findIataCode(code: string): string | undefined {
  return getIataCodes().get(code);
}

/** Omits railways, some of which have IATA codes, and lower-case words such as "delta". */
export function findAirlineTags(tagged: TaggedText): Phrase<string>[] {
  const railways = filterKeywords(tagged.keywords, 'train');
  return findPhrases(tagged, tagged.words, getAirlineIndex()).filter(
    (airline) =>
      !overlapsAny(railways, airline) &&
      !/^\p{Ll}+$/u.test(tagged.casedText.slice(airline.start, airline.end)),
  );
}

/** The IATA code of the first airline that `text` names. */
export function findAirlineByName(text: string): string | undefined {
  return findPhrasesInText(text, getAirlineIndex())[0]?.values[0];
}
