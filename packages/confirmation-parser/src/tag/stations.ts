import { dropRightWhile, dropWhile, memoize } from 'es-toolkit';
import { classifyCityPair, findCitiesNamed, getStationIndex } from '../places/cities';
import { getCell } from '../text/cells';
import { findPhrases } from '../text/phrases';
import { getLine, getText, getTextBetween, matchAt } from '../text/source-text';
import {
  findSpanBefore,
  listNeighbours,
  listSpansBetween,
  listSpansIn,
  overlapsAny,
  removeOverlaps,
  type Span,
} from '../text/spans';
import { CJK_CHARACTER } from '../text/words';
import { listKeywords } from './keywords';
import { findPlaceNames } from './place-names';
import { isStationWord, splitIntoRuns, type CityMention } from './station-runs';
import type { TaggedText } from './tag-text';
import { isNameWord, type TaggedWord } from './word-classes';

export interface StationTag extends Span {
  /** The name in lower case. */
  key: string;
  /** How likely the name is a station. */
  score: number;
}

/** At the end of a name: one word in parentheses, a number such as "1 et 2", a short word or a second spelling. */
const QUALIFIER =
  /(?: ?\(\p{L}{2,12}\)| t?\d(?: (?:et|and|&) \d| tgv)?| \d+th st(?:reet)?(?: station|\. sta\.)?| terminal(?: \d)?| est|['’]l| \/ \p{L}{2,6})(?=[\t\n]|$|, | - \D| (?:to|[>→]) |(?<! \d) \d\d[.:/]\d\d)/uy;
const MAX_NAME_LENGTH = 50;
const MAX_NEARBY_CITY_COUNT = 6;
const SCORES = { stationWord: 2, city: 2, repeated: 0.5, other: -0.5, wholeCell: 0.8 };

/** Completes "Frankfurt (Main" and "hl.n", and drops a parenthesis that does not close. */
function findNameEnd(tagged: TaggedText, span: Span): number {
  const name = getText(tagged, span);
  const nextCharacter = tagged.text.charAt(span.end);
  const parenthesisIndex = name.search(/ ?\([^)]*$/);
  if (parenthesisIndex >= 0) return nextCharacter === ')' ? span.end + 1 : span.start + parenthesisIndex;
  if (nextCharacter === '.' && /\. ?\p{L}{1,2}$/u.test(name)) return span.end + 1;
  const end = span.end + (matchAt(tagged, QUALIFIER, span.end)?.[0].length ?? 0);
  const endsWithLabel = listSpansBetween(tagged.words, span.end, end).some(
    ({ key, wordClass }) => wordClass === 'label' && key !== 'terminal',
  );
  return endsWithLabel ? span.end : end;
}

function readStation(tagged: TaggedText, run: TaggedWord[], cities: Span[]): StationTag | undefined {
  const words = dropWhile(
    dropRightWhile(run, (word) => !isNameWord(word) && word.key !== 's'),
    (word) => !isNameWord(word) && listSpansIn(cities, word).length === 0,
  );
  const [first, last] = [words[0], words.at(-1)];
  if (!first || !last) return undefined;
  const { line } = first;
  // The apostrophe of "'s-Hertogenbosch" belongs to the name.
  const start = /^['’]s-/.test(tagged.text.slice(first.start - 1, first.end + 1))
    ? first.start - 1
    : first.start;
  const end = findNameEnd(tagged, { start, end: last.end, line });
  const key = tagged.text.slice(start, end);
  const namesCity = overlapsAny(cities, { start, end, line });
  const isGeneric = words.length === 1 || CJK_CHARACTER.test(key) || !words.every(isNameWord);
  if (!namesCity && isGeneric && words.every(({ wordClass }) => wordClass !== 'name')) return undefined;
  if (key.length >= MAX_NAME_LENGTH || key.length < (CJK_CHARACTER.test(key) ? 2 : 3)) return undefined;
  const score = (words.some(isStationWord) ? SCORES.stationWord : 0) + (namesCity ? SCORES.city : 0);
  if (score > 0) return { start, end, line, key, score };
  const isRepeated = tagged.text.indexOf(key) < start || tagged.text.includes(key, end);
  const cell = getCell(tagged, first);
  const cellScore = cell.start === start && cell.end === end ? SCORES.wholeCell : 0;
  return { start, end, line, key, score: (isRepeated ? SCORES.repeated : SCORES.other) + cellScore };
}

function statesRoute(cities: CityMention[]): boolean {
  const [first, ...others] = cities;
  return others.some(({ values }) => classifyCityPair(first?.values ?? [], values) === 'route');
}

/** "Lisboa - Oriente" is a city and its station, in a row with one time or as one end of a route. */
function isCompoundName(tagged: TaggedText, first: Span, second: Span, cities: CityMention[]): boolean {
  if (getTextBetween(tagged, first, second) !== ' - ' || !overlapsAny(cities, first)) return false;
  if (statesRoute(listSpansBetween(cities, first.start, second.end))) return false;
  const line = getLine(tagged, first);
  const timeCount = listSpansIn(tagged.times, getCell(tagged, first)).length;
  if (timeCount > 0) return timeCount === 1;
  return (
    listSpansIn(tagged.times, line).length === 1 ||
    statesRoute(listSpansIn(listNeighbours(cities, first, MAX_NEARBY_CITY_COUNT), line))
  );
}

function joinCompoundNames(tagged: TaggedText, parts: StationTag[], cities: CityMention[]): StationTag[] {
  const stations: StationTag[] = [];
  for (const part of parts) {
    const previous = stations.at(-1);
    if (previous && isCompoundName(tagged, previous, part, cities))
      stations[stations.length - 1] = { ...previous, end: part.end, key: `${previous.key} - ${part.key}` };
    else stations.push(part);
  }
  return stations;
}

/** "towards Malmö" and "via Hannover" name stations at which the traveller stays on the train. */
function isDirection(tagged: TaggedText, station: Span): boolean {
  return findSpanBefore(listKeywords(tagged, 'direction'), station.start)?.end === station.start - 1;
}

/** "NDLS" only repeats "New Delhi (NDLS)". */
function removeAbbreviations(stations: StationTag[]): StationTag[] {
  const abbreviations = new Set(stations.map(({ key }) => /\(([a-z]{2,4})\)$/.exec(key)?.[1]));
  return stations.filter(({ key }) => !abbreviations.has(key));
}

/** No list of stations exists, so every name among `words` is a candidate. */
export function findStationTags(tagged: TaggedText, words: TaggedWord[]): StationTag[] {
  const cityNames = findPlaceNames(tagged, words, memoize(findCitiesNamed));
  const knownStations = findPhrases(tagged, words, getStationIndex());
  const cities = removeOverlaps([...cityNames, ...knownStations]);
  const stations = splitIntoRuns(tagged, words, cities)
    .map((run) => readStation(tagged, run, cities))
    .filter((station) => station !== undefined)
    .filter((station) => !isDirection(tagged, station));
  return joinCompoundNames(tagged, removeAbbreviations(stations), cities);
}
