import { compact, inRange, isEqual } from 'es-toolkit';
import { getCell } from '../text/cells';
import { getLine, getText, getTextBetween, matchAt, type SourceText } from '../text/source-text';
import {
  containsOffset,
  findSpanBefore,
  listSpansBetween,
  listSpansIn,
  listSpansNear,
  overlapsAny,
  sortSpans,
  type Span,
} from '../text/spans';
import type { Role } from './keyword-kinds';
import { listKeywords, type KeywordTags } from './keywords';
import { listStatusPhrases } from './status-phrases';

const MAX_TABLE_ROW_COUNT = 8;
const MAX_WORD_DISTANCE = 25;
const MAX_LABEL_DISTANCE = 120;
const OPPOSITE_ROLES: Partial<Record<Role, Role>> = {
  departure: 'arrival',
  arrival: 'departure',
  checkIn: 'checkOut',
  checkOut: 'checkIn',
  pickUp: 'dropOff',
  dropOff: 'pickUp',
};
/** In "was 08:00, now 07:42" and "moved from 08:00 to 07:42", the word applies to the first time only. */
const VALUE_END =
  /:\d\d.{0,3}[,)]|\d.*(?:[→▶⇒]| (?:to|auf|au|al|para|naar|till|на) )|[:h]\d\d (?:[aà]|alle) /;
const ARROW_BEFORE_VALUE = /[^\n]{0,25}?(?:[→▶⇒➔]|[-=]>)[^\n\d]{0,20}\d/y;

/** The first column of such a table has no heading, so the columns are counted from the right. */
function countCellsAfter(source: SourceText, span: Span): number {
  const { cells } = getLine(source, span);
  return cells.length - cells.indexOf(getCell(source, span));
}

function isInTableOf({ lines }: SourceText, heading: Span, value: Span): boolean {
  return (
    inRange(value.line - heading.line, 1, MAX_TABLE_ROW_COUNT + 1) &&
    lines.slice(heading.line, value.line + 1).every(({ cells }) => cells.length > 1)
  );
}

/** True for a value in the column "Previous" of a table that also has a column "New". */
function isInPreviousColumn(source: SourceText, tags: KeywordTags, value: Span): boolean {
  const heading = findSpanBefore(listKeywords(tags, 'previous'), value.start);
  if (!heading || !isInTableOf(source, heading, value)) return false;
  return (
    overlapsAny(listKeywords(tags, 'replacement'), getLine(source, heading)) &&
    countCellsAfter(source, heading) === countCellsAfter(source, value)
  );
}

/** A row can compare two values under "New" and any heading before it, such as "Booked". */
export function precedesReplacementColumn(source: SourceText, tags: KeywordTags, value: Span): boolean {
  const heading = findSpanBefore(listKeywords(tags, 'replacement'), value.start);
  if (!heading || !isInTableOf(source, heading, value)) return false;
  const [, oldCell, newCell, ...otherCells] = getLine(source, value).cells;
  const lastHeading = getLine(source, heading).cells.at(-1);
  return (
    lastHeading?.start === heading.start &&
    lastHeading.end === heading.end &&
    oldCell === getCell(source, value) &&
    newCell !== undefined &&
    otherCells.length === 0 &&
    /\d/.test(getText(source, newCell))
  );
}

/** "(was LH 230 on 21 June at 09:00)". */
function isInPreviousRemark(source: SourceText, tags: KeywordTags, value: Span): boolean {
  const word = findSpanBefore(listKeywords(tags, 'previous'), value.start);
  return (
    word?.line === value.line &&
    source.text[word.start - 1] === '(' &&
    value.start - word.end <= MAX_LABEL_DISTANCE &&
    !getTextBetween(source, word, value).includes(')') &&
    listSpansBetween(listKeywords(tags, 'replacement'), word.end, value.start).length === 0
  );
}

/** "Previous arrival: 21:50" directly above "New arrival: 22:35". */
function isInPreviousField(source: SourceText, tags: KeywordTags, value: Span): boolean {
  const [line, nextLine] = [getLine(source, value), source.lines[value.line + 1]];
  if (!nextLine || value.start - line.start > MAX_LABEL_DISTANCE) return false;
  if (!containsOffset(listKeywords(tags, 'previous'), line.start)) return false;
  const [roles, nextRoles] = [line, nextLine].map((row) =>
    compact(listSpansIn(tags.keywords, row).map(({ role }) => role)),
  );
  return (
    containsOffset(listKeywords(tags, 'replacement'), nextLine.start) &&
    roles?.length === 1 &&
    isEqual(roles, nextRoles)
  );
}

/** True if the layout marks `value` as replaced, whether or not the text announces a change. */
export function isMarkedAsPrevious(source: SourceText, tags: KeywordTags, value: Span): boolean {
  return (
    isInPreviousColumn(source, tags, value) ||
    precedesReplacementColumn(source, tags, value) ||
    isInPreviousRemark(source, tags, value) ||
    isInPreviousField(source, tags, value)
  );
}

/** "Your flight, originally departing at 07:15, has been rescheduled". */
function followsPreviousWord(source: SourceText, previousWords: Span[], value: Span): boolean {
  const word = findSpanBefore(previousWords, value.start);
  if (!word || value.start - word.end > MAX_WORD_DISTANCE) return false;
  return word.start > getCell(source, value).start && !VALUE_END.test(getTextBetween(source, word, value));
}

/** The role of "Departure 10:00 → 12:30". The arrow leads to the arrival, unless a nearby line has that label. */
function findRoleBeforeArrow(source: SourceText, { keywords }: KeywordTags, value: Span): Role | undefined {
  if (!matchAt(source, ARROW_BEFORE_VALUE, value.end)) return undefined;
  const labels = listSpansNear(keywords, value, MAX_LABEL_DISTANCE).filter(({ role }) => role);
  const [label, ...others] = labels.filter(({ line }) => line === value.line);
  if (!label?.role || others.length > 0 || !inRange(value.start - label.end, MAX_WORD_DISTANCE))
    return undefined;
  const oppositeRole = OPPOSITE_ROLES[label.role];
  return labels.some(({ role }) => role === oppositeRole) ? label.role : undefined;
}

/** Those of the dates or times in `values` that a change has replaced. */
export function listPreviousValues(source: SourceText, tags: KeywordTags, values: Span[]): Span[] {
  const arrowRoles = values.map((value) => findRoleBeforeArrow(source, tags, value));
  const isChange =
    listStatusPhrases(tags, 'change', 'changeTopic', 'changedFrom', 'rebooking').length > 0 ||
    (arrowRoles.includes('departure') && arrowRoles.includes('arrival'));
  if (!isChange) return values.filter((value) => isMarkedAsPrevious(source, tags, value));
  const previousWords = sortSpans([
    ...listKeywords(tags, 'previous'),
    ...listStatusPhrases(tags, 'changedFrom'),
  ]);
  return values.filter(
    (value, index) =>
      isMarkedAsPrevious(source, tags, value) ||
      arrowRoles[index] !== undefined ||
      followsPreviousWord(source, previousWords, value),
  );
}
