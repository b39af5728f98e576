import { minBy } from 'es-toolkit';
import type { ParsedSegment } from '../parsed-segment';
import { getCell } from '../tag/cells';
import { filterKeywords, hasKind } from '../tag/keywords';
import { findSpanBefore, getDistance, type Span } from '../tag/spans';
import type { TaggedText } from '../tag/tag-text';

const MAX_HEADING_PREFIX_LENGTH = 15;
const MAX_STATUS_DISTANCE = 250;

/** The parts of a change mail under a heading such as "Your previous flight". */
export function findSupersededSections(tagged: TaggedText): Span[] {
  const headings = filterKeywords(tagged.keywords, 'previous', 'replacement').filter(
    (keyword) => keyword.start - getCell(tagged, keyword).start <= MAX_HEADING_PREFIX_LENGTH,
  );
  if (!headings.some((heading) => hasKind(heading, 'replacement'))) return [];
  return headings.flatMap((heading, index) =>
    hasKind(heading, 'previous') ? { ...heading, end: headings[index + 1]?.start ?? tagged.text.length } : [],
  );
}

/** Those of `bookings` that have the status "Cancelled" as a cell or as the value of a label. */
export function findCancelledBookings<TBooking extends Span>(
  tagged: TaggedText,
  bookings: TBooking[],
): TBooking[] {
  return filterKeywords(tagged.keywords, 'cancelledStatus').flatMap((status) => {
    const cell = getCell(tagged, status);
    const prefix = tagged.text.slice(cell.start, status.start);
    if (cell.end - status.end > 1 || !/(?:^|[:(–-] ?)$/.test(prefix)) return [];
    const booking =
      bookings.find(({ line }) => line === status.line) ??
      findSpanBefore(bookings, status.start) ??
      minBy(bookings, (candidate) => getDistance(candidate, status));
    return booking && Math.max(status.start - booking.end, booking.start - status.end) <= MAX_STATUS_DISTANCE
      ? booking
      : [];
  });
}

export function isReplacedBy(cancelled: ParsedSegment, other: ParsedSegment): boolean {
  const fields = ['type', 'depAirport', 'arrAirport', 'depStation', 'arrStation'] as const;
  const isSameProperty = cancelled.type !== 'hotel' || cancelled.name === other.name;
  return !other.isCancelled && isSameProperty && fields.every((field) => cancelled[field] === other[field]);
}
