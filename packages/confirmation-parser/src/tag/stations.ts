import { dropRightWhile, dropWhile, memoize } from 'es-toolkit';
import { findCitiesInText, findStationCities } from '../resolve/cities';
import { getCell } from './cells';
import { filterKeywords, FUNCTION_WORD_KINDS, hasKind, NAME_PART_KINDS } from './keywords';
import {
  getText,
  isLowerCase,
  joinSpans,
  listSpansBetween,
  overlapsAny,
  removeOverlaps,
  type Span,
} from './spans';
import type { TaggedText } from './tag-text';
import { CJK_CHARACTER, type Word } from './words';

export interface StationTag extends Span {
  name: string;
  /** How likely the name is a station. */
  score: number;
}

/** Lower-case words that occur inside names, as in "Frankfurt am Main". */
const PARTICLES = new Set(
  'am an der im de del du des la le les di d l s sur en upon on aan den na'.split(' '),
);
const NAME_GAP = /^(?:[ '’/.(-]?|[.,)] | \(|\)|\.-| & )$/;
/** Up to two lower-case words, one word in parentheses or one digit, at the end of a cell. */
const QUALIFIER = /^(?:,?(?: \p{Ll}{4,12}){1,2}| ?\(\p{L}{2,12}\)| \d)(?=[\t\n]|$| - \D)/u;
const MAX_NAME_LENGTH = 50;
const SCORES = { stationWord: 2, city: 2, repeated: 0.5, other: -0.5 };

function continuesName({ text }: TaggedText, previous: Word, word: Word): boolean {
  const gap = text.slice(previous.end, Math.min(word.start, previous.end + 4));
  return CJK_CHARACTER.test(previous.key + word.key) ? gap === '' : NAME_GAP.test(gap);
}

function splitIntoRuns(words: Word[], isJoined: (previous: Word, word: Word) => boolean): Word[][] {
  const runs: Word[][] = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    if (previous && isJoined(previous, word)) runs.at(-1)?.push(word);
    else runs.push([word]);
  });
  return runs;
}

/** Completes "Frankfurt (Main" and "hl.n", and drops a parenthesis that does not close. */
function readName(tagged: TaggedText, span: Span, labels: Span[]): string {
  const name = getText(tagged, span);
  const nextCharacter = tagged.text.charAt(span.end);
  if (/\([^)]*$/.test(name)) return nextCharacter === ')' ? `${name})` : name.replace(/ ?\([^)]*$/, '');
  if (nextCharacter === '.' && /\. ?\p{L}$/u.test(name)) return `${name}.`;
  const [qualifier = ''] = QUALIFIER.exec(tagged.text.slice(span.end, span.end + MAX_NAME_LENGTH)) ?? [];
  return overlapsAny(labels, { ...span, start: span.end, end: span.end + qualifier.length })
    ? name
    : name + qualifier;
}

/** In a cell with one time, "Lisboa - Oriente" is a city and its station rather than a route. */
export function joinCompoundNames(tagged: TaggedText, stations: StationTag[]): StationTag[] {
  const compoundNames = stations.flatMap((city, index) => {
    const station = stations[index + 1];
    if (!station || tagged.text.slice(city.end, station.start) !== ' - ') return [];
    const { start, end } = getCell(tagged, city);
    const isCompound =
      listSpansBetween(tagged.times, start, end).length === 1 &&
      findStationCities(city.name).length > 0 &&
      findCitiesInText(station.name).length === 0;
    return isCompound ? { ...city, end: station.end, name: `${city.name} - ${station.name}` } : [];
  });
  return removeOverlaps([...compoundNames, ...stations]);
}

/** No list of stations exists, so every proper name among `words` that no other tag covers is a candidate. */
export function findStationTags(tagged: TaggedText, words: Word[], trains: Span[]): StationTag[] {
  const labels = tagged.keywords.filter(
    (keyword) =>
      hasKind(keyword, 'to', 'hotelName') || !hasKind(keyword, ...NAME_PART_KINDS, ...FUNCTION_WORD_KINDS),
  );
  const stationWords = filterKeywords(tagged.keywords, 'station', 'stationHint');
  const functionWords = filterKeywords(tagged.keywords, ...FUNCTION_WORD_KINDS);
  const namesCity = memoize((name: string) => findStationCities(name).length > 0);

  const isRepeated = memoize((name: string) => tagged.text.indexOf(name) !== tagged.text.lastIndexOf(name));

  function isNameWord(word: Word): boolean {
    if (
      /\d/.test(word.key) ||
      [labels, tagged.dates, tagged.times, trains].some((spans) => overlapsAny(spans, word))
    )
      return false;
    return !isLowerCase(tagged, word) || PARTICLES.has(word.key) || overlapsAny(stationWords, word);
  }

  function isStopWord(word: Word): boolean {
    if (/['’]/.test(tagged.text.charAt(word.start - 1))) return false;
    return (
      !overlapsAny(stationWords, word) && (isLowerCase(tagged, word) || overlapsAny(functionWords, word))
    );
  }

  /** An article belongs to "Le Mans" and "Den Haag". */
  function isLeadingStopWord(word: Word): boolean {
    return isStopWord(word) && !/^(?:L[ae]|Las|El|Den)$/.test(getText(tagged, word));
  }

  /** In a table row that has lost its tabs, a city after "Köln Hbf" starts the next station. */
  function isJoined(previous: Word, word: Word): boolean {
    const endsStation =
      overlapsAny(stationWords, previous) &&
      /\p{L}[ -]/u.test(tagged.text.slice(previous.start - 2, previous.start));
    return (
      continuesName(tagged, previous, word) &&
      !(endsStation && findCitiesInText(getText(tagged, word)).length > 0)
    );
  }

  return splitIntoRuns(words.filter(isNameWord), isJoined).flatMap((run) => {
    const nameWords = dropWhile(dropRightWhile(run, isStopWord), isLeadingStopWord);
    if (nameWords.every((word) => overlapsAny(stationWords, word))) return [];
    const span = joinSpans(nameWords.slice(0, MAX_NAME_LENGTH));
    const name = readName(tagged, span, labels);
    if (name.length >= MAX_NAME_LENGTH || name.length < (CJK_CHARACTER.test(name) ? 2 : 3)) return [];
    const score =
      (overlapsAny(stationWords, span) ? SCORES.stationWord : 0) + (namesCity(name) ? SCORES.city : 0);
    return { ...span, name, score: score || (isRepeated(name) ? SCORES.repeated : SCORES.other) };
  });
}
