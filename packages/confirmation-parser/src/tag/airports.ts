import { compact, memoize } from 'es-toolkit';
import {
  findAirportsNamed,
  getAirportNameIndex,
  isMajorAirport,
  lookUpAirport,
  MULTI_AIRPORT_CITIES,
  servesSameCity,
} from '../places/airports';
import { findPhrases } from '../text/phrases';
import { containsOffset, excludeSpans, getDistance, removeOverlaps, type Span } from '../text/spans';
import { findAirportCodes } from './airport-codes';
import { listKeywords } from './keywords';
import { findPlaceNames } from './place-names';
import type { TaggedText } from './tag-text';
import type { TaggedWord } from './word-classes';

export interface AirportTag extends Span {
  /** For a city, its most likely airport. */
  code: string;
  precision: 'airport' | 'city';
  /** How likely the text means an airport here. */
  score: number;
}

const CODE_SCORES = { parenthesized: 3, clear: 2, likely: 1, possible: -1, unlikely: -Infinity };
const NAME_SCORES = {
  airport: 2.5,
  cityOfStatedAirport: 1.9,
  majorCity: 1.5,
  cityOfSeveralAirports: 0.5,
  minorCity: -1,
};
const REPETITION_SCORE = 1;
const MAX_REPETITION_DISTANCE = 50;

export function createAirportTag(
  { start, end, line }: Span,
  code: string,
  precision: AirportTag['precision'],
  score: number,
): AirportTag {
  return { start, end, line, code, precision, score };
}

/** A city stands for the one of its airports that `explicitTags` name, or else for its largest. */
function findCityTags(tagged: TaggedText, words: TaggedWord[], explicitTags: AirportTag[]): AirportTag[] {
  const statedCodes = new Set(
    explicitTags.filter(({ score }) => score > CODE_SCORES.unlikely).map(({ code }) => code),
  );
  const names = findPlaceNames(tagged, words, memoize(findAirportsNamed));
  // "Mackay Airport" shows that a small town stands for its airport throughout the text.
  const namedAirports = new Set(
    names
      .filter(({ end }) => containsOffset(listKeywords(tagged, 'airport'), end + 1))
      .map(({ values }) => values[0]?.iataCode),
  );
  return names.map((name) => {
    const codes = name.values.map(({ iataCode }) => iataCode);
    const candidates = codes.filter((code) => statedCodes.has(code));
    const code = candidates[0] ?? codes[0] ?? '';
    const precision = codes.length === 1 || candidates.length === 1 ? 'airport' : 'city';
    const cityScore =
      isMajorAirport(code) || namedAirports.has(code) ? NAME_SCORES.majorCity : NAME_SCORES.minorCity;
    // The codes of several airports in one city say more than its name.
    const statedScore =
      candidates.length === 1 ? NAME_SCORES.cityOfStatedAirport : NAME_SCORES.cityOfSeveralAirports;
    return createAirportTag(name, code, precision, candidates.length > 0 ? statedScore : cityScore);
  });
}

/** True if the text gives a code or an airport's own name, and not just a city. */
export function isExplicitAirport({ score }: AirportTag): boolean {
  return score >= CODE_SCORES.clear;
}

/** "London" alone stays empty for the traveller to complete. */
export function getCertainCode({ code, precision }: AirportTag): string | undefined {
  const isAmbiguous =
    precision === 'city' && [...MULTI_AIRPORT_CITIES.values()].includes(lookUpAirport(code)?.city.name ?? '');
  return isAmbiguous || code === '' ? undefined : code;
}

function isRepetition(previous: AirportTag, tag: AirportTag): boolean {
  return (
    previous.line === tag.line &&
    getDistance(previous, tag) <= MAX_REPETITION_DISTANCE &&
    servesSameCity(previous.code, tag.code)
  );
}

/** "London Heathrow (LHR)" names one airport three times. The strongest mention supplies the code. */
function mergeRepetitions(tags: AirportTag[]): AirportTag[] {
  const mergedTags: AirportTag[] = [];
  for (const tag of tags) {
    const previous = mergedTags.at(-1);
    if (previous && isRepetition(previous, tag)) {
      const { code, precision, score } = tag.score > previous.score ? tag : previous;
      const bonus = tag.precision === 'airport' ? REPETITION_SCORE : 0;
      const mergedScore = Math.min(Math.max(score, NAME_SCORES.majorCity) + bonus, CODE_SCORES.parenthesized);
      const span = { start: previous.start, end: tag.end, line: tag.line };
      mergedTags[mergedTags.length - 1] = createAirportTag(span, code, precision, mergedScore);
    } else {
      mergedTags.push(tag);
    }
  }
  return mergedTags;
}

/** Three letters that can be a word count for more if the text also names their airport. */
function corroborateCode(tag: AirportTag, namedCodes: Set<string>): AirportTag | undefined {
  if (!namedCodes.has(tag.code)) return tag.score > CODE_SCORES.unlikely ? tag : undefined;
  return tag.score === CODE_SCORES.possible ? { ...tag, score: CODE_SCORES.likely } : tag;
}

/** Finds the airports that `words` name by code, own name or city. */
export function findAirportTags(tagged: TaggedText, words: TaggedWord[]): AirportTag[] {
  const codeTags = findAirportCodes(tagged, words).map((mention) =>
    createAirportTag(mention, mention.code, 'airport', CODE_SCORES[mention.certainty]),
  );
  const ownNameTags = findPhrases(tagged, words, getAirportNameIndex()).map((name) =>
    createAirportTag(name, name.values[0] ?? '', 'airport', NAME_SCORES.airport),
  );
  const explicitTags = removeOverlaps([...codeTags.filter(isExplicitAirport), ...ownNameTags]);
  const otherWords = excludeSpans(words, explicitTags);
  const nameTags = [...ownNameTags, ...findCityTags(tagged, otherWords, [...codeTags, ...ownNameTags])];
  const namedCodes = new Set([...nameTags, ...explicitTags].map(({ code }) => code));
  const tags = [...compact(codeTags.map((tag) => corroborateCode(tag, namedCodes))), ...nameTags];
  return mergeRepetitions(removeOverlaps(tags)).filter(({ score }) => score > CODE_SCORES.unlikely);
}
