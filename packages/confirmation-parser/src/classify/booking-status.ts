import type { ParsedSegment } from '../parsed-segment';
import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { getCell } from '../text/cells';
import { createSpan, getLine, getTextAfter, matchAt } from '../text/source-text';
import { findSpanAfter, findSpanBefore, isNearAny, overlapsAny, type Span } from '../text/spans';

const MAX_HEADING_PREFIX_LENGTH = 15;
/** "Was $200" heads no flight. */
const PRICE = /^[: ]*(?:[$€£]|[\d.,]+ ?[$€£]|(?:usd|eur|gbp)\b)/;
const MAX_PRICE_LENGTH = 12;
const STATUS_START = /(?<=^|[\t\n]|[:([【▶■●•·–—-] ?)/y;
const STATUS_END = /[)\]】]|(?<=: \S+),|[^\t\n]?(?:[\t\n]|$)/y;
const STATUS_LABEL = /^\D{1,25}(?::\s?|\t)$/;
const MAX_STATUS_DISTANCE = 250;

function findHeadingOffset(tagged: TaggedText, kind: 'previous' | 'replacement', end: number): number {
  const heading = listKeywords(tagged, kind).findLast(
    (keyword) =>
      keyword.start < end &&
      !PRICE.test(getTextAfter(tagged, keyword, MAX_PRICE_LENGTH)) &&
      keyword.start - getCell(tagged, keyword).start <= MAX_HEADING_PREFIX_LENGTH,
  );
  return heading?.start ?? -1;
}

/** True under a heading such as "Your previous flight", in a change mail that also has a "Your new flight". */
export function isSuperseded(tagged: TaggedText, { start }: Span): boolean {
  // Where each value is followed by its previous one, the word is no heading.
  if (listKeywords(tagged, 'previous').length > listKeywords(tagged, 'replacement').length + 1) return false;
  return (
    findHeadingOffset(tagged, 'previous', start) > findHeadingOffset(tagged, 'replacement', start) &&
    findHeadingOffset(tagged, 'replacement', Infinity) >= 0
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
function findStatusOwner<TBooking extends Span>(
  tagged: TaggedText,
  status: Span,
  bookings: TBooking[],
): TBooking | undefined {
  const [previous, next] = [findSpanBefore(bookings, status.start), findSpanAfter(bookings, status.start)];
  if (!previous || !next) return previous ?? next;
  const previousEndLine = createSpan(tagged, previous.end - 1, 0).line;
  const label = tagged.text.slice(getLine(tagged, status).start, status.start);
  if (status.line > previousEndLine && status.line < next.line && STATUS_LABEL.test(label))
    return tagged.text.indexOf(label) < (bookings[0]?.start ?? 0) ? next : previous;
  return status.line - previousEndLine < next.line - status.line ? previous : next;
}

/** Those of `bookings` that have the status "Cancelled" as a cell, in brackets or as the value of a label. */
export function findCancelledBookings<TBooking extends Span>(
  tagged: TaggedText,
  bookings: TBooking[],
): TBooking[] {
  return listKeywords(tagged, 'cancelledStatus').flatMap((status) => {
    const isValue = matchAt(tagged, STATUS_START, status.start) && matchAt(tagged, STATUS_END, status.end);
    if (
      !isValue ||
      !isNearAny(bookings, status, MAX_STATUS_DISTANCE) ||
      isOverallStatus(tagged, status, bookings)
    )
      return [];
    return findStatusOwner(tagged, status, bookings) ?? [];
  });
}

export function isReplacedBy(cancelled: ParsedSegment, other: ParsedSegment): boolean {
  const fields = ['type', 'depAirport', 'arrAirport', 'depStation', 'arrStation'] as const;
  const identityFields = cancelled.type === 'hotel' ? ([...fields, 'name'] as const) : fields;
  return (
    !other.isCancelled &&
    identityFields.every((field) => cancelled[field]?.toLowerCase() === other[field]?.toLowerCase())
  );
}
