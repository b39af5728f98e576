import type { Booking } from '../assemble/booking';
import { filterKeywords, listKeywords } from '../tag/keywords';
import { listStatusPhrases } from '../tag/status-phrases';
import type { TaggedText } from '../tag/tag-text';
import { getCellContext } from '../text/cells';
import { createSpan, getLine, getText, getTextAfter, getTextBefore, matchesAt } from '../text/source-text';
import {
  containsOffset,
  excludeSpans,
  findSpanAfter,
  findSpanBefore,
  isNearAny,
  listSpansBetween,
  listSpansIn,
  overlapsAny,
  type Span,
} from '../text/spans';
import { listNamedTypes } from './statement-subjects';

const STATUS_LABEL =
  /(?:status|statut|état|estado|situação|stato|stan|статус|状态|狀態|状況|状態|상태|الحالة)[^\d\t:]{0,20}(?::\s?|\t)$/;
/** A status without a label stands apart: as a cell, in brackets, or after a dash or bullet. */
const STATUS_START = /(?<=^|[\t\n]|[([【▶■●•·*–—-] ?)/y;
const STATUS_END = / ?[)\]】*]|[^\t\n]?(?:[\t\n]|$)/y;
const HEADING = /^[^\d\t?.!:–-]{1,25}:?$/;
const ITEM_NUMBER = /[2-9][.)] /y;
const MAX_LABEL_LENGTH = 40;
const MAX_STATUS_DISTANCE = 250;
const MAX_HEADING_LINE_COUNT = 2;

/** The text before `status` on its line. */
function getLabel(tagged: TaggedText, status: Span): string {
  return getTextBefore(
    tagged,
    status,
    Math.min(status.start - getLine(tagged, status).start, MAX_LABEL_LENGTH),
  );
}

/** "Cancelled - LH 230" or "4 to 6 June - cancelled by the hotel", but not "- refunded if you cancel". */
function isExplainedStatus(tagged: TaggedText, status: Span, bookings: Booking[]): boolean {
  const line = getLine(tagged, status);
  const explanation = listSpansBetween(tagged.keywords, status.end, getCellContext(tagged, status).end);
  return (
    overlapsAny(bookings, line) &&
    (status.start > line.start || /^ ?[:–-] /.test(getTextAfter(tagged, status, 3))) &&
    filterKeywords(explanation, 'condition', 'terms').length === 0
  );
}

/** "Breakfast: cancelled" and "Seat - refunded" are no status of the booking. */
function isStatusValue(tagged: TaggedText, status: Span, bookings: Booking[]): boolean {
  if (STATUS_LABEL.test(getLabel(tagged, status))) return true;
  if (containsOffset(listStatusPhrases(tagged, 'extra'), getLine(tagged, status).start)) return false;
  return (
    matchesAt(tagged, STATUS_START, status.start) &&
    (matchesAt(tagged, STATUS_END, status.end) || isExplainedStatus(tagged, status, bookings))
  );
}

/** The subject, or "Booking status: Cancelled" above all bookings. */
function isOverallStatus(tagged: TaggedText, status: Span, bookings: Span[]): boolean {
  return (
    status.line < (bookings[0]?.line ?? 0) &&
    (status.line === 0 || overlapsAny(listKeywords(tagged, 'otherCode'), getLine(tagged, status)))
  );
}

/** A label such as "Status:" stands on the same side of each booking. A status without one heads the nearer booking. */
function findStatusOwner(tagged: TaggedText, status: Span, bookings: Booking[]): Booking | undefined {
  const [previous, next] = [findSpanBefore(bookings, status.start), findSpanAfter(bookings, status.start)];
  if (!previous || !next) return previous ?? next;
  const previousEndLine = createSpan(tagged, previous.end - 1, 0).line;
  const label = getLabel(tagged, status);
  if (status.line > previousEndLine && status.line < next.line && STATUS_LABEL.test(label))
    return tagged.text.indexOf(label) < (bookings[0]?.start ?? 0) ? next : previous;
  // The number of a list item is the first thing in its section.
  if (status.line < next.line && matchesAt(tagged, ITEM_NUMBER, getLine(tagged, status).end + 1))
    return previous;
  return status.line - previousEndLine < next.line - status.line ? previous : next;
}

/** The headings that differ from that of `status` in one word: "Active services" after "Cancelled services". */
function listParallelHeadings(tagged: TaggedText, status: Span): Span[] {
  const headingWords = listSpansIn(tagged.words, getLine(tagged, status));
  const keys = excludeSpans(headingWords, [status]).map(({ key }) => key);
  const headings = tagged.cellWords
    .filter(({ words }) => words.length === headingWords.length)
    .filter(({ words }) => keys.every((key) => words.some((word) => word.key === key)))
    .map(({ cell }) => getLine(tagged, cell))
    .filter((line) => HEADING.test(getText(tagged, line)));
  return excludeSpans(headings, listKeywords(tagged, 'cancelledStatus'));
}

/** The bookings under a heading such as "Cancelled flights", if others stand above it or under a later heading. */
function listBookingsUnderHeading(tagged: TaggedText, status: Span, bookings: Booking[]): Booking[] {
  const first = findSpanAfter(bookings, status.end);
  if (
    !first ||
    first.line - status.line > MAX_HEADING_LINE_COUNT ||
    !HEADING.test(getText(tagged, getLine(tagged, status)))
  )
    return [];
  const headings = [
    listKeywords(tagged, 'replacement'),
    listStatusPhrases(tagged, 'retention'),
    listParallelHeadings(tagged, status),
  ];
  const end = Math.min(
    ...headings.map((phrases: Span[]) => findSpanAfter(phrases, first.start)?.start ?? Infinity),
  );
  const types = listNamedTypes(
    listSpansIn(tagged.keywords, getLine(tagged, status)).flatMap(({ values }) => values),
  );
  const section = listSpansBetween(bookings, status.end, end).filter(({ segment }) =>
    types.includes(segment.type),
  );
  return section.length < bookings.length ? section : [];
}

/** Those of `bookings` that the itinerary itself marks as cancelled. */
export function findCancelledBookings(tagged: TaggedText, bookings: Booking[]): Booking[] {
  return listKeywords(tagged, 'cancelledStatus')
    .filter(
      (status) =>
        isNearAny(bookings, status, MAX_STATUS_DISTANCE) && !isOverallStatus(tagged, status, bookings),
    )
    .flatMap((status) =>
      isStatusValue(tagged, status, bookings)
        ? (findStatusOwner(tagged, status, bookings) ?? [])
        : listBookingsUnderHeading(tagged, status, bookings),
    );
}
