import type { IsoDate } from '@business-travel/domain/time';
import type { ResolvedDate } from '../resolve/dates';
import { getYear } from '../resolve/year';
import { isRange } from '../text/ranges';
import { getLine, getTextAfter, getTextBetween, type SourceText } from '../text/source-text';
import {
  excludeSpans,
  findSpanAfter,
  findSpanBefore,
  listSpansBetween,
  overlapsAny,
  type Span,
} from '../text/spans';
import { CJK_CHARACTER } from '../text/words';
import { findHeadingRole } from './heading-roles';
import type { Role } from './keyword-kinds';
import { hasKind, type Keyword, type KeywordTags } from './keywords';
import { listPreviousValues } from './previous-values';

const MAX_LABEL_DISTANCE = 60;
const MAX_TRAVEL_AGE_YEARS = 15;
/** "Departs 19:25 (scheduled 18:10)". */
const REMARK_START = /^ \(\p{L}[^()\d]{1,20}$/u;

/** Chinese, Japanese and Korean can put the label after the value: "09:00 출발". */
function findTrailingRole(source: SourceText, keywords: Keyword[], value: Span): Role | undefined {
  if (!CJK_CHARACTER.test(getTextAfter(source, value, 2))) return undefined;
  const label = findSpanAfter(keywords, value.end);
  if (!label || !CJK_CHARACTER.test(source.text.charAt(label.start))) return undefined;
  const isTrailing =
    /^ ?$/.test(getTextBetween(source, value, label)) && !/^ ?[:\d]/.test(getTextAfter(source, label, 2));
  return isTrailing ? label.role : undefined;
}

/** In "Check-in is open for your flight on 2 March", the date is the flight's. */
function findLeadingRole(
  source: SourceText,
  keywords: Keyword[],
  value: Span,
  siblings: Span[],
): Role | undefined {
  const previousEnd = findSpanBefore(siblings, value.start)?.end ?? 0;
  const searchStart = Math.max(getLine(source, value).start, previousEnd, value.start - MAX_LABEL_DISTANCE);
  const label = listSpansBetween(keywords, searchStart, value.start).findLast(
    (keyword) =>
      keyword.role ?? (hasKind(keyword, 'flight') && !/[:\t]/.test(getTextBetween(source, keyword, value))),
  );
  // "Duration 8 h" has its value in its own cell.
  return label?.role === 'unrelated' && /\d.*\t/.test(getTextBetween(source, label, value))
    ? undefined
    : label?.role;
}

/** "ab 09:00" or "09:00発". */
function findTimetableRole(keywords: Keyword[], time: Span): Role | undefined {
  const mark = listSpansBetween(keywords, time.start - 4, time.end + 1).findLast((keyword) =>
    hasKind(keyword, 'departsAt', 'arrivesAt'),
  );
  if (!mark) return undefined;
  return hasKind(mark, 'departsAt') ? 'departure' : 'arrival';
}

/** Reads the role of `value` from the label beside it or above it. A label applies to one of `siblings` only. */
export function findRole(
  source: SourceText,
  keywords: Keyword[],
  value: Span,
  siblings: Span[],
): Role | undefined {
  return (
    findTrailingRole(source, keywords, value) ??
    findLeadingRole(source, keywords, value, siblings) ??
    findHeadingRole(source, keywords, value, siblings)
  );
}

/** A timetable mark overrides a label such as "Departure / Arrival", but not "Check-in ab 15:00". */
export function findTimeRole(
  source: SourceText,
  keywords: Keyword[],
  time: Span,
  times: Span[],
): Role | undefined {
  const role = findRole(source, keywords, time, times);
  if (role === 'checkIn' || role === 'checkOut' || role === 'pickUp') return role;
  return findTimetableRole(keywords, time) ?? role;
}

/** The role of each of the dates or times in `values`. The label in "Open 07:00 - 21:15" applies to both. */
export function listRoles(
  source: SourceText,
  tags: KeywordTags,
  values: Span[],
  readRole: typeof findRole,
): (Role | undefined)[] {
  const previousValues = listPreviousValues(source, tags, values);
  const currentValues = excludeSpans(values, previousValues);
  const roles = values.map((value) =>
    overlapsAny(previousValues, value) ? 'unrelated' : readRole(source, tags.keywords, value, currentValues),
  );
  return values.map((value, index) => {
    const previous = index > 0 ? values[index - 1] : undefined;
    if (previous?.line !== value.line) return roles[index];
    const gap = getTextBetween(source, previous, value);
    // In "moved from 13:05 to 13:35", the word leads to the new time.
    const isReplacement = overlapsAny(previousValues, previous) && /\p{L}/u.test(gap);
    const endsUnrelatedRange =
      roles[index - 1] === 'unrelated' && isRange(source, previous, value) && !isReplacement;
    const isRemark = roles[index - 1] !== undefined && roles[index] === undefined && REMARK_START.test(gap);
    return endsUnrelatedRange || isRemark ? 'unrelated' : roles[index];
  });
}

/** Beside a recent date, a much older one is a date of birth or of a law. */
export function listDateRoles(
  source: SourceText,
  tags: KeywordTags,
  dates: ResolvedDate[],
  referenceDate: IsoDate,
): (Role | undefined)[] {
  const roles = listRoles(source, tags, dates, findRole);
  const areOld = dates.map(({ date }) => getYear(referenceDate) - getYear(date) > MAX_TRAVEL_AGE_YEARS);
  return areOld.every(Boolean) ? roles : roles.map((role, index) => (areOld[index] ? 'unrelated' : role));
}
