import type { City } from '@business-travel/domain/places';
import { classifyCityPair, isLargeCity } from '../places/cities';
import type { Phrase } from '../text/phrases';
import { getLine, getText, getTextAfter, getTextBefore, getTextBetween } from '../text/source-text';
import { listNeighbours, listSpansBetween, listSpansIn, overlapsAny, type Span } from '../text/spans';
import { isCjk } from '../text/words';
import { hasKind, listKeywords } from './keywords';
import type { TaggedText } from './tag-text';
import { isNameWord, isParticle, type TaggedWord } from './word-classes';

/** `values` has the cities that the name can mean. */
export type CityMention = Phrase<City>;

const NAME_GAP = /^(?:[ '’/.(-]?|[.,)] | \(|\)|\.-| & )$/;
const ROUTE_SEPARATOR = /[\t→>›]| [-–—] /;
const MAX_ROW_DISTANCE = 3;
const MAX_ROW_LENGTH = 300;
const STREET_WORD = /^ (?:street|road|rd|lane)\b/;

export function isStationWord({ keyword }: TaggedWord): boolean {
  return keyword !== undefined && hasKind(keyword, 'station', 'stationHint');
}

function canBeInName(word: TaggedWord): boolean {
  if (word.keyword && hasKind(word.keyword, 'to', 'hotelName')) return false;
  return isNameWord(word) || isParticle(word);
}

/** True if no tab, dash or "to" divides the line of `word`, although two times stand side by side in it or near it. */
function hasLostColumns(tagged: TaggedText, word: Span): boolean {
  const line = getLine(tagged, word);
  if (line.end - line.start > MAX_ROW_LENGTH) return false;
  if (ROUTE_SEPARATOR.test(getText(tagged, line)) || overlapsAny(listKeywords(tagged, 'to'), line))
    return false;
  const lines = overlapsAny(tagged.times, line)
    ? [line]
    : listNeighbours(tagged.lines, line, MAX_ROW_DISTANCE);
  return lines.some((row) => listSpansIn(tagged.times, row).length > 1);
}

/** In a table row that has lost its tabs, a city starts the next station after "Köln Hbf" or after another city. */
function startsNextStation(
  tagged: TaggedText,
  cities: CityMention[],
  run: TaggedWord[],
  word: TaggedWord,
): boolean {
  const [city] = listSpansIn(cities, word);
  const [first, previous] = [run[0], run.at(-1)];
  if (!city || !first || !previous || previous.key === 'st') return false;
  const [firstCity] = listSpansBetween(cities, first.start, word.start);
  if (run.length > 1 && isStationWord(previous))
    return (
      !firstCity ||
      city.values.some(isLargeCity) ||
      classifyCityPair(firstCity.values, city.values) !== 'unrelated'
    );
  return (
    firstCity !== undefined &&
    getTextBefore(tagged, word, 1) === ' ' &&
    !(isParticle(previous) && previous.key.length > 1) &&
    !STREET_WORD.test(getTextAfter(tagged, city, 8)) &&
    hasLostColumns(tagged, word) &&
    classifyCityPair(firstCity.values, city.values) === 'route'
  );
}

function continuesName(tagged: TaggedText, previous: TaggedWord | undefined, word: TaggedWord): boolean {
  if (!previous || /^(?:and|at|by|the|und|et|e|y|i)$/.test(word.key)) return false;
  const gap = getTextBetween(tagged, previous, word);
  if (isCjk(previous) || isCjk(word)) return gap === '';
  const startsSentence = gap === '. ' && previous.key.length > 4;
  return NAME_GAP.test(gap) && !startsSentence;
}

/** Splits `words` into the runs that can each name one station. */
export function splitIntoRuns(
  tagged: TaggedText,
  words: TaggedWord[],
  cities: CityMention[],
): TaggedWord[][] {
  const runs: TaggedWord[][] = [];
  for (const word of words.filter(canBeInName)) {
    const run = runs.at(-1);
    if (run && continuesName(tagged, run.at(-1), word) && !startsNextStation(tagged, cities, run, word))
      run.push(word);
    else runs.push([word]);
  }
  return runs;
}
