import { findCitiesByName } from '@business-travel/reference-data/cities';
import { memoize, uniqBy } from 'es-toolkit';
import { getCell, listCells } from '../tag/cells';
import { filterKeywords, FUNCTION_WORD_KINDS, hasKind, NAME_PART_KINDS, type Keyword } from '../tag/keywords';
import {
  findSpanAfter,
  getText,
  isLowerCase,
  listSpansBetween,
  listSpansNear,
  overlapsAny,
  type Span,
} from '../tag/spans';
import type { TaggedText } from '../tag/tag-text';
import { findAddressAfter, isStreet } from './addresses';
import { containsDateOrTime, findLabelledValue, isLabel, readValue } from './labelled-values';
import { findNameAfter, findNameAround, findNameBefore, isParticle } from './proper-names';

export interface HotelName extends Span {
  name: string;
  score: number;
}

const SOURCE_SCORES = { labelled: 5, introduced: 2.5, cell: 0, embedded: -0.5 };
const SCORES = {
  lodgingWord: 3,
  beforeAddress: 3,
  repetition: 1,
  label: -2.5,
  lowerCaseWord: -1,
  street: -0.5,
};
const MAX_REPETITION_COUNT = 2;
const MAX_NAME_LENGTH = 80;
const MAX_PERIOD_DISTANCE = 1500;
const NOT_A_NAME = /[:@?。]|\.com\b|^\(|^\d+ \p{Ll}|^\P{L}*\p{L}?\P{L}*$/u;
const HOUSE_NUMBER = /^\d+\p{L}?\b|\d\p{L}?$/u;
/** An address or a star rating follows the name. */
const NAME_END = /[;،•·]|,(?! [\p{L} ]{1,12}$)| [-–] (?=[^-–;]*\d)| \d ?[*★]| [*★]|$/u;

function scoreWords(tagged: TaggedText, span: Span): number {
  const text = getText(tagged, span);
  const keywords = listSpansBetween(tagged.keywords, span.start, span.end);
  const labels = keywords.filter(
    (keyword) => !hasKind(keyword, 'seat', ...NAME_PART_KINDS, ...FUNCTION_WORD_KINDS),
  );
  const nameParts = filterKeywords(keywords, ...NAME_PART_KINDS);
  const lowerCaseWords = listSpansBetween(tagged.words, span.start, span.end).filter(
    (word) => isLowerCase(tagged, word) && !isParticle(tagged, word) && !overlapsAny(nameParts, word),
  );
  const hasLodgingWord = filterKeywords(nameParts, 'lodging').some(
    (keyword) => keyword.start === span.start || !isLowerCase(tagged, keyword),
  );
  return (
    (hasLodgingWord ? SCORES.lodgingWord : 0) +
    (HOUSE_NUMBER.test(text) || isStreet(text) ? SCORES.street : 0) +
    labels.length * SCORES.label +
    lowerCaseWords.length * SCORES.lowerCaseWord
  );
}

function isBeforeAddress(tagged: TaggedText, span: Span): boolean {
  const next = findSpanAfter(tagged.keywords, span.end);
  const isBeforeLabel =
    next !== undefined && hasKind(next, 'address') && next.start - getCell(tagged, span).end <= 2;
  return isBeforeLabel || findAddressAfter(tagged, span) !== undefined;
}

function trimToName(tagged: TaggedText, span: Span): Span {
  return { ...span, end: span.start + getText(tagged, span).search(NAME_END) };
}

/** "Hotel" labels a name, but "Hotel phone" does not. */
function findLabelledName(tagged: TaggedText, label: Keyword): Span[] {
  const value = findLabelledValue(tagged, label);
  const otherLabels = listSpansBetween(
    tagged.keywords,
    label.end,
    Math.min(getCell(tagged, label).end, value?.start ?? 0),
  );
  return value && otherLabels.every((keyword) => hasKind(keyword, 'field'))
    ? [trimToName(tagged, value)]
    : [];
}

/** The cells around `periods`, without a label before a colon. */
function listCellValues(tagged: TaggedText, periods: Span[]): Span[] {
  const nearbyLines = tagged.lines.filter(
    (line) => listSpansNear(periods, line, MAX_PERIOD_DISTANCE).length > 0,
  );
  const cells = [
    ...filterKeywords(tagged.keywords, 'lodging').map((keyword) => getCell(tagged, keyword)),
    ...nearbyLines.flatMap((line) => listCells(tagged, line)),
  ];
  return uniqBy(cells, ({ start }) => start).map((cell) =>
    trimToName(tagged, {
      ...cell,
      start: cell.start + getText(tagged, cell).search(/(?<=^[^:,\d]*:)|^(?![^:,\d]*:)/),
    }),
  );
}

function followsLowerCaseWord({ text }: TaggedText, { start }: Span): boolean {
  return /\p{Ll} $/u.test(text.slice(Math.max(start - 2, 0), start));
}

function readCandidate(tagged: TaggedText, span: Span, sourceScore: number): HotelName[] {
  if (span.end - span.start > MAX_NAME_LENGTH || containsDateOrTime(tagged, span)) return [];
  const score = sourceScore + scoreWords(tagged, span);
  if (score < 0 || isLabel(tagged, span)) return [];
  const name = readValue(tagged, span);
  return NOT_A_NAME.test(name) || findCitiesByName(name).length > 0 ? [] : [{ ...span, name, score }];
}

/** Candidates are labelled values, names in sentences such as "your stay at", and the cells around `periods`. */
export function findHotelNames(tagged: TaggedText, periods: Span[]): HotelName[] {
  const labelled = filterKeywords(tagged.keywords, 'hotelName').flatMap((label) =>
    findLabelledName(tagged, label),
  );
  const introduced = [
    ...filterKeywords(tagged.keywords, 'nameIntro').map((intro) => findNameAfter(tagged, intro)),
    ...filterKeywords(tagged.keywords, 'nameOutro').map((outro) => findNameBefore(tagged, outro)),
  ];
  const embedded = filterKeywords(tagged.keywords, 'lodging')
    .filter((keyword) => listSpansNear(periods, keyword, MAX_PERIOD_DISTANCE).length > 0)
    .map((keyword) => findNameAround(tagged, keyword))
    .filter((span) => / \p{Lu}/u.test(getText(tagged, span)) && followsLowerCaseWord(tagged, span));
  const countRepetitions = memoize(
    (name: string) => tagged.text.split(name, MAX_REPETITION_COUNT + 2).length - 2,
  );
  return [
    ...labelled.flatMap((span) => readCandidate(tagged, span, SOURCE_SCORES.labelled)),
    ...introduced.flatMap((span) => readCandidate(tagged, span, SOURCE_SCORES.introduced)),
    ...listCellValues(tagged, periods).flatMap((span) => readCandidate(tagged, span, SOURCE_SCORES.cell)),
    ...embedded.flatMap((span) => readCandidate(tagged, span, SOURCE_SCORES.embedded)),
  ].map((candidate) => ({
    ...candidate,
    score:
      candidate.score +
      (isBeforeAddress(tagged, candidate) ? SCORES.beforeAddress : 0) +
      (candidate.name.includes(' ') ? countRepetitions(candidate.name) * SCORES.repetition : 0),
  }));
}

/** A sentence often names just the brand, and the line above the address the property. */
export function findFullName(tagged: TaggedText, names: HotelName[], shortName: HotelName): HotelName {
  const isComplete = names.some((other) => other.name === shortName.name && isBeforeAddress(tagged, other));
  const fullName = names.find(
    (other) => other.name.startsWith(`${shortName.name} `) && isBeforeAddress(tagged, other),
  );
  return isComplete ? shortName : (fullName ?? shortName);
}
