import { dropRightWhile, dropWhile, memoize } from 'es-toolkit';
import { findCitiesNamed, getStationIndex } from '../places/cities';
import { getCell } from '../text/cells';
import { findPhrases } from '../text/phrases';
import { getLine, getText, getTextBetween, matchAt } from '../text/source-text';
import {
  findSpanBefore,
  listSpansBetween,
  listSpansIn,
  overlapsAny,
  removeOverlaps,
  type Span,
} from '../text/spans';
import { CJK_CHARACTER } from '../text/words';
import { hasKind, listKeywords } from './keywords';
import { findPlaceNames } from './place-names';
import type { TaggedText } from './tag-text';
import { isArticle, isNameWord, isParticle, type TaggedWord } from './word-classes';

export interface StationTag extends Span {
  /** The name in lower case. */
  key: string;
  /** How likely the name is a station. */
  score: number;
}

const NAME_GAP = /^(?:[ '’/.(-]?|[.,)] | \(|\)|\.-| & )$/;
/** At the end of a name: one word in parentheses, a number such as "1 et 2", a short word or a second spelling. */
const QUALIFIER =
  /(?: ?\(\p{L}{2,12}\)| t?\d(?: (?:et|and|&) \d| tgv)?| \d+th st(?:reet)?| est|['’]l| \/ \p{L}{2,6})(?=[\t\n]|$|, | - \D)/uy;
const MAX_NAME_LENGTH = 50;
const SCORES = { stationWord: 2, city: 2, repeated: 0.5, other: -0.5 };

function isStationWord({ keyword }: TaggedWord): boolean {
  return keyword !== undefined && hasKind(keyword, 'station', 'stationHint');
}

function canBeInName(word: TaggedWord): boolean {
  if (word.keyword && hasKind(word.keyword, 'to', 'hotelName')) return false;
  return isNameWord(word) || isParticle(word);
}

function continuesName(tagged: TaggedText, cities: Span[], run: TaggedWord[], word: TaggedWord): boolean {
  const previous = run.at(-1);
  if (!previous || /^(?:and|at|by|the|und|et|e|y|i)$/.test(word.key)) return false;
  const gap = getTextBetween(tagged, previous, word);
  if (CJK_CHARACTER.test(previous.key + word.key)) return gap === '';
  // In a table row that has lost its tabs, a city after "Köln Hbf" starts the next station.
  const startsNextStation =
    run.length > 1 &&
    isStationWord(previous) &&
    previous.key !== 'st' &&
    listSpansIn(cities, word).length > 0;
  const startsSentence = gap === '. ' && previous.key.length > 4;
  return NAME_GAP.test(gap) && !startsNextStation && !startsSentence;
}

function splitIntoRuns(tagged: TaggedText, words: TaggedWord[], cities: Span[]): TaggedWord[][] {
  const runs: TaggedWord[][] = [];
  for (const word of words.filter(canBeInName)) {
    const run = runs.at(-1);
    if (run && continuesName(tagged, cities, run, word)) run.push(word);
    else runs.push([word]);
  }
  return runs;
}

/** Completes "Frankfurt (Main" and "hl.n", and drops a parenthesis that does not close. */
function findNameEnd(tagged: TaggedText, span: Span): number {
  const name = getText(tagged, span);
  const nextCharacter = tagged.text.charAt(span.end);
  const parenthesisIndex = name.search(/ ?\([^)]*$/);
  if (parenthesisIndex >= 0) return nextCharacter === ')' ? span.end + 1 : span.start + parenthesisIndex;
  if (nextCharacter === '.' && /\. ?\p{L}$/u.test(name)) return span.end + 1;
  const end = span.end + (matchAt(tagged, QUALIFIER, span.end)?.[0].length ?? 0);
  return listSpansBetween(tagged.words, span.end, end).some(({ wordClass }) => wordClass === 'label')
    ? span.end
    : end;
}

function readStation(tagged: TaggedText, run: TaggedWord[], cities: Span[]): StationTag | undefined {
  const words = dropWhile(
    dropRightWhile(run, (word) => !isNameWord(word) && word.key !== 's'),
    (word) => !isNameWord(word) && !(isArticle(word) && overlapsAny(cities, word)),
  );
  const [first, last] = [words[0], words.at(-1)];
  if (!first || !last) return undefined;
  const { start, line } = first;
  const end = findNameEnd(tagged, { start, end: last.end, line });
  const key = tagged.text.slice(start, end);
  const namesCity = overlapsAny(cities, { start, end, line });
  const isGeneric = words.length === 1 || CJK_CHARACTER.test(key) || !words.every(isNameWord);
  if (!namesCity && isGeneric && words.every(({ wordClass }) => wordClass !== 'name')) return undefined;
  if (key.length >= MAX_NAME_LENGTH || key.length < (CJK_CHARACTER.test(key) ? 2 : 3)) return undefined;
  const score = (words.some(isStationWord) ? SCORES.stationWord : 0) + (namesCity ? SCORES.city : 0);
  if (score > 0) return { start, end, line, key, score };
  const isRepeated = tagged.text.indexOf(key) < start || tagged.text.includes(key, end);
  return { start, end, line, key, score: isRepeated ? SCORES.repeated : SCORES.other };
}

/** "Lisboa - Oriente" is a city and its station rather than a route, unless the cell has two times. */
function joinCompoundNames(tagged: TaggedText, stations: StationTag[], cities: Span[]): StationTag[] {
  const compoundNames = stations.flatMap((city, index) => {
    const station = stations[index + 1];
    if (!station || getTextBetween(tagged, city, station) !== ' - ') return [];
    const timeCount = listSpansIn(tagged.times, getCell(tagged, city)).length;
    const isPartOfRoute = timeCount === 0 && listSpansIn(cities, getLine(tagged, city)).length > 1;
    const isCompound =
      (timeCount === 1 || isPartOfRoute) && overlapsAny(cities, city) && !overlapsAny(cities, station);
    return isCompound ? { ...city, end: station.end, key: `${city.key} - ${station.key}` } : [];
  });
  return removeOverlaps([...compoundNames, ...stations]);
}

/** "towards Malmö" and "via Hannover" name stations at which the traveller stays on the train. */
function isDirection(tagged: TaggedText, station: Span): boolean {
  return findSpanBefore(listKeywords(tagged, 'direction'), station.start)?.end === station.start - 1;
}

/** No list of stations exists, so every name among `words` is a candidate. */
export function findStationTags(tagged: TaggedText, words: TaggedWord[]): StationTag[] {
  const cityNames = findPlaceNames(tagged, words, memoize(findCitiesNamed));
  const cities = removeOverlaps<Span>([...cityNames, ...findPhrases(tagged, words, getStationIndex())]);
  const stations = splitIntoRuns(tagged, words, cities)
    .map((run) => readStation(tagged, run, cities))
    .filter((station) => station !== undefined)
    .filter((station) => !isDirection(tagged, station));
  return joinCompoundNames(tagged, stations, cityNames);
}
