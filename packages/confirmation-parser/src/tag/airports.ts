import { getDistanceM, type Airport } from '@business-travel/domain/places';
import { findAirportsByName } from '@business-travel/reference-data/airports';
import { memoize } from 'es-toolkit';
import { getAirportNameIndex, isMajorAirport, lookUpAirport, MAIN_AIRPORTS } from './airport-lookup';
import { FUNCTION_WORD_KINDS, hasKind } from './keywords';
import { findPlaceNames } from './place-names';
import { getDistance, overlapsAny, removeOverlaps, type Span } from './spans';
import type { TaggedText } from './tag-text';
import { findPhrases, type Word } from './words';

export interface AirportTag extends Span {
  /** For a city, its most likely airport. */
  code: string;
  precision: 'airport' | 'city';
  /** How likely the text means an airport here. */
  score: number;
}

/** Words, time zones and ticketing terms that are also airport codes. They count only in parentheses. */
const COMMON_ABBREVIATIONS = new Set([
  ...'THE AND FOR YOU ARE NOT ALL AIR NON PER VIA MRS PNR NVA NVB VAT TAX REF FEE BAG ADT CHD INF PDF APP USA GMT UTC CET EST EDT CST CDT MST MDT PST PDT BST MON TUE WED THU FRI SAT SUN'.split(
    ' ',
  ),
  ...'EUR USD GBP CHF RUB CAD AUD SEK NOK DKK PLN BRL JPY CNY'.split(' '),
]);
const SCORES = {
  parenthesizedCode: 3,
  airportName: 2.5,
  majorCode: 2,
  majorCity: 1.5,
  minorCode: -1,
  minorCity: -1,
  repetition: 1,
};
const CODE_LENGTH = 3;
const MAX_REPETITION_DISTANCE = 50;
const MAX_SAME_CITY_DISTANCE_M = 90_000;

function findCodes(tagged: TaggedText, words: Word[]): AirportTag[] {
  return words.flatMap(({ start, end, line, key }) => {
    if (!/^[a-z]{3}$/.test(key)) return [];
    const code = key.toUpperCase();
    const tag = { start, end, line, code, precision: 'airport' as const };
    const isUpperCase = tagged.casedText.startsWith(code, start);
    const surroundings = tagged.text.charAt(start - 1) + tagged.text.charAt(end);
    const isMajor = isMajorAirport(code);
    if (!isMajor && (!lookUpAirport(code) || !isUpperCase || COMMON_ABBREVIATIONS.has(code))) return [];
    if (surroundings === '()' || surroundings === '[]') return { ...tag, score: SCORES.parenthesizedCode };
    if (!isUpperCase || /\d/.test(surroundings) || COMMON_ABBREVIATIONS.has(code)) return [];
    return { ...tag, score: isMajor ? SCORES.majorCode : SCORES.minorCode };
  });
}

/** Agents write a route as one word before its times: "ZRHLHR 0945 1030". */
function findCodePairs({ casedText }: TaggedText, words: Word[]): AirportTag[] {
  return words
    .filter(
      ({ start, end }) =>
        end - start === 2 * CODE_LENGTH && /^\s\d\d:?\d\d/.test(casedText.slice(end, end + 6)),
    )
    .flatMap((word) => {
      const tags = [word.start, word.start + CODE_LENGTH].map((start): AirportTag => ({
        start,
        end: start + CODE_LENGTH,
        line: word.line,
        code: casedText.slice(start, start + CODE_LENGTH),
        precision: 'airport',
        score: SCORES.majorCode,
      }));
      return tags.every(({ code }) => isMajorAirport(code)) ? tags : [];
    });
}

/** The index of the reference data holds the codes as names too. */
function findNamedAirports(name: string): Airport[] {
  return findAirportsByName(name).filter(
    ({ iataCode, city }) => iataCode !== name.toUpperCase() || city.name === name,
  );
}

function findNames(tagged: TaggedText, words: Word[], codeTags: AirportTag[]): AirportTag[] {
  const ownNames = findPhrases(tagged, words, getAirportNameIndex()).map(
    ({ values: [code = ''], ...span }): AirportTag => ({
      ...span,
      code,
      precision: 'airport',
      score: SCORES.airportName,
    }),
  );
  const statedCodes = new Set([...ownNames, ...codeTags].map(({ code }) => code));
  const cityNames = findPlaceNames(tagged, words, memoize(findNamedAirports)).map(
    ({ values, ...span }): AirportTag => {
      const codes = values.map(({ iataCode }) => iataCode);
      const [statedCode, ...otherStatedCodes] = codes.filter((code) => statedCodes.has(code));
      const code = statedCode ?? codes.find((candidate) => MAIN_AIRPORTS.has(candidate)) ?? codes[0] ?? '';
      const isIdentified = codes.length === 1 || (statedCode !== undefined && otherStatedCodes.length === 0);
      return {
        ...span,
        code,
        precision: isIdentified ? 'airport' : 'city',
        score: isMajorAirport(code) ? SCORES.majorCity : SCORES.minorCity,
      };
    },
  );
  return [...ownNames, ...cityNames];
}

/** True if the text gives a code or an airport's own name, and not just a city. */
export function isExplicitAirport({ score }: AirportTag): boolean {
  return score >= SCORES.majorCode;
}

export function servesSameCity(firstCode: string, secondCode: string): boolean {
  const [first, second] = [lookUpAirport(firstCode), lookUpAirport(secondCode)];
  if (!first || !second) return firstCode === secondCode;
  return first.city.name === second.city.name || getDistanceM(first, second) < MAX_SAME_CITY_DISTANCE_M;
}

function isRepetition({ text }: TaggedText, previous: AirportTag, tag: AirportTag): boolean {
  if (previous.line !== tag.line || getDistance(previous, tag) > MAX_REPETITION_DISTANCE) return false;
  // The reference data has no city for a closed airport, so the punctuation decides.
  return lookUpAirport(tag.code)
    ? servesSameCity(previous.code, tag.code)
    : /[(-]/.test(text.charAt(tag.start - 1)) && previous.score < SCORES.majorCode;
}

/** "London Heathrow (LHR)" names one airport three times. The strongest mention supplies the code. */
function mergeRepetitions(tagged: TaggedText, tags: AirportTag[]): AirportTag[] {
  const mergedTags: AirportTag[] = [];
  for (const tag of tags) {
    const previous = mergedTags.at(-1);
    if (previous && isRepetition(tagged, previous, tag)) {
      const bestTag = tag.score > previous.score ? tag : previous;
      const score = Math.min(
        Math.max(bestTag.score, SCORES.majorCity) + (tag.precision === 'airport' ? SCORES.repetition : 0),
        SCORES.parenthesizedCode,
      );
      mergedTags[mergedTags.length - 1] = { ...bestTag, start: previous.start, end: tag.end, score };
    } else {
      mergedTags.push(tag);
    }
  }
  return mergedTags;
}

/** Finds the airports that `words` name by code, own name or city. */
export function findAirportTags(tagged: TaggedText, words: Word[]): AirportTag[] {
  const labels = tagged.keywords.filter(
    (keyword) => !hasKind(keyword, 'station', 'stationHint', ...FUNCTION_WORD_KINDS),
  );
  const freeWords = words.filter((word) => !overlapsAny(labels, word) && !overlapsAny(tagged.dates, word));
  const codeTags = [...findCodes(tagged, freeWords), ...findCodePairs(tagged, freeWords)];
  return mergeRepetitions(tagged, removeOverlaps([...codeTags, ...findNames(tagged, freeWords, codeTags)]));
}
