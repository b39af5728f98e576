import { findCellInColumn, listCells } from './cells';
import { filterKeywords, ROLES, type Keyword, type Role } from './keywords';
import {
  findSpanAfter,
  findSpanBefore,
  getLine,
  getText,
  listSpansBetween,
  type SourceText,
  type Span,
} from './spans';
import { CJK_CHARACTER } from './words';

const MAX_LABEL_DISTANCE = 60;
const MAX_HEADING_LENGTH = 40;
const MIN_TABLE_COLUMN_COUNT = 4;
const MAX_TABLE_ROW_COUNT = 8;

function findLastRole(keywords: Keyword[]): Role | undefined {
  const label = filterKeywords(keywords, ...ROLES).at(-1);
  return ROLES.find((role) => label?.values.includes(role));
}

/** Chinese, Japanese and Korean can put the label after the value: "09:00 출발". */
function findTrailingRole({ text }: SourceText, keywords: Keyword[], value: Span): Role | undefined {
  const label = findSpanAfter(keywords, value.end);
  if (!label || !/^ ?$/.test(text.slice(value.end, Math.min(label.start, value.end + 2)))) return undefined;
  const isTrailing =
    CJK_CHARACTER.test(text.charAt(label.start)) && !/^ ?[:\d]/.test(text.slice(label.end, label.end + 2));
  return isTrailing ? findLastRole([label]) : undefined;
}

/** "ab 09:00" or "09:00発". */
export function findTimetableRole(keywords: Keyword[], time: Span): Role | undefined {
  const mark = filterKeywords(
    listSpansBetween(keywords, time.start - 4, time.end + 1),
    'departsAt',
    'arrivesAt',
  ).at(-1);
  if (!mark) return undefined;
  return mark.values.includes('departsAt') ? 'departure' : 'arrival';
}

/** The cell above `value`. In a table of several columns, the first one without a digit. */
function findHeading(source: SourceText, value: Span): Span | undefined {
  const cellAbove = findCellInColumn(source, value, -1);
  if (!cellAbove || listCells(source, getLine(source, value)).length < MIN_TABLE_COLUMN_COUNT)
    return cellAbove;
  for (let rowCount = 1; rowCount <= MAX_TABLE_ROW_COUNT; rowCount += 1) {
    const cell = findCellInColumn(source, value, -rowCount);
    if (!cell || !/\d/.test(getText(source, cell))) return cell;
  }
  return undefined;
}

/** Reads the role of `value` from the label before it or above it. A label applies to one of `siblings` only. */
export function findRole(
  source: SourceText,
  keywords: Keyword[],
  value: Span,
  siblings: Span[],
): Role | undefined {
  const previous = findSpanBefore(siblings, value.start);
  const searchStart = Math.max(
    getLine(source, value).start,
    previous?.end ?? 0,
    value.start - MAX_LABEL_DISTANCE,
  );
  const role =
    findTrailingRole(source, keywords, value) ??
    findLastRole(listSpansBetween(keywords, searchStart, value.start));
  if (role) return role;

  const heading = findHeading(source, value);
  if (!heading || heading.end - heading.start > MAX_HEADING_LENGTH) return undefined;
  const hasOwnValue = /\d|:./.test(source.text.slice(heading.start, heading.end));
  const isFirstInCell =
    previous?.line !== value.line || source.text.slice(previous.end, value.start).includes('\t');
  return isFirstInCell && !hasOwnValue
    ? findLastRole(listSpansBetween(keywords, heading.start, heading.end))
    : undefined;
}
