import { minBy } from 'es-toolkit';
import { getDatePart } from '../parsed-segment';
import type { CodeTag } from '../tag/codes';
import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { getLine, matchAt } from '../text/source-text';
import {
  containsOffset,
  findSpanAfter,
  findSpanBefore,
  getDistance,
  listNeighbours,
  listSpansBetween,
  listSpansIn,
  type Span,
} from '../text/spans';
import type { Booking } from './booking';
import { MAX_DETAIL_DISTANCE } from './details';
import { isTravelRole } from './schedules';

const HEADING_KINDS = {
  flight: ['flight'],
  rail: ['train'],
  hotel: ['hotelName'],
  car: ['car', 'company', 'rentalBrand', 'ambiguousRentalBrand'],
} as const;
/** Each page or the footer can repeat the code of the header. */
const MAX_REPETITION_DISTANCE = 80;
const MAX_HEADING_DISTANCE = 200;
const MAX_HEADING_LINE_COUNT = 3;
/** The word is no keyword, because "Car 4" is part of a train. */
const CAR_HEADING = /car(?:[\t\n]| - )(?!\d\d?\s)/y;
const LIST_MARKER = /(?:\d\d?[.)]|[-*•■【[])\s?/y;

/** The booking that encloses `code`, or that starts or ends on its line. */
function findEnclosingBooking(tagged: TaggedText, bookings: Booking[], code: Span): Booking | undefined {
  const [before, after] = [findSpanBefore(bookings, code.start), findSpanAfter(bookings, code.start)];
  if (before && before.end > getLine(tagged, code).start) return before;
  return after?.line === code.line ? after : undefined;
}

/** The codes between bookings follow them if the last booking that encloses no code has one below it. */
function areCodesTrailing(
  tagged: TaggedText,
  codes: CodeTag[],
  bookings: Booking[],
  headerCodes: Set<string>,
): boolean {
  const directCodes = codes.filter(({ isDirect, kind }) => isDirect && kind !== 'ticketNumber');
  const enclosingBookings = new Set(directCodes.map((code) => findEnclosingBooking(tagged, bookings, code)));
  const last = bookings.findLast((booking) => !enclosingBookings.has(booking));
  return directCodes.some(
    (tag) =>
      last !== undefined &&
      findSpanBefore(bookings, tag.start) === last &&
      !findEnclosingBooking(tagged, bookings, tag) &&
      getDistance(tag, last) <=
        (headerCodes.has(tag.code) && tag.kind !== 'airlineCode'
          ? MAX_REPETITION_DISTANCE
          : MAX_DETAIL_DISTANCE),
  );
}

/** True if `line` starts with a word for the type of `booking`, such as "Train". */
function namesType(tagged: TaggedText, line: Span, { segment }: Booking): boolean {
  if (segment.type === 'car' && matchAt(tagged, CAR_HEADING, line.start)) return true;
  const start = line.start + (matchAt(tagged, LIST_MARKER, line.start)?.[0].length ?? 0);
  return HEADING_KINDS[segment.type].some((kind) => containsOffset(listKeywords(tagged, kind), start));
}

function hasStartDate(tagged: TaggedText, line: Span, { segment }: Booking): boolean {
  return listSpansIn(tagged.dates, line).some(
    ({ date, role }) => isTravelRole(role) && date === getDatePart(segment.startLocal),
  );
}

/** The first line between two bookings that has the type or the date of `next`. */
function findHeading(tagged: TaggedText, previous: Booking, next: Booking): Span | undefined {
  const start = Math.max(previous.end, next.start - MAX_HEADING_DISTANCE);
  return listSpansBetween(tagged.lines, start, next.start + 1).find(
    (line) =>
      hasStartDate(tagged, line, next) ||
      (previous.segment.type !== next.segment.type && namesType(tagged, line, next)),
  );
}

/** The line shortly above `booking` that names its type. The subject is no heading. */
export function findTypeHeading(tagged: TaggedText, booking: Booking): Span | undefined {
  return tagged.lines
    .slice(Math.max(booking.line - MAX_HEADING_LINE_COUNT, 1), booking.line)
    .find((line) => namesType(tagged, line, booking));
}

/** The booking whose heading stands above `code` or on its line. */
function findHeadedBooking(tagged: TaggedText, bookings: Booking[], code: Span): Booking | undefined {
  const [previous, next] = [findSpanBefore(bookings, code.start), findSpanAfter(bookings, code.start)];
  if (!next) return undefined;
  const heading = previous ? findHeading(tagged, previous, next) : findTypeHeading(tagged, next);
  if (heading && heading.start <= code.start) return next;
  // A code can precede the date or the first line of its booking, but not a heading with its type.
  const headingLines =
    heading && heading.line < next.line ? tagged.lines.slice(heading.line, next.line + 1) : [];
  return headingLines.some((line) => namesType(tagged, line, next)) ? previous : undefined;
}

/** For each of `codes`, the one of several `bookings` in whose section of the text it stands. */
export function findCodeOwners(
  tagged: TaggedText,
  codes: CodeTag[],
  bookings: Booking[],
): (Booking | undefined)[] {
  const [first, second] = bookings;
  if (!first || !second) return [];
  const headerCodes = new Set(codes.filter(({ start }) => start < first.start).map(({ code }) => code));
  const isTrailing = areCodesTrailing(tagged, codes, bookings, headerCodes);
  return codes.map((tag) => {
    const enclosing = findEnclosingBooking(tagged, bookings, tag);
    if (enclosing || (tag.start > first.start && headerCodes.has(tag.code))) return enclosing;
    const [neighbours, line] = [listNeighbours(bookings, tag, 1), getLine(tagged, tag)];
    const namedBookings = neighbours.filter(
      (booking) =>
        namesType(tagged, line, booking) ||
        (booking.start > tag.start && booking.line - tag.line <= 1 && hasStartDate(tagged, line, booking)),
    );
    return (
      namedBookings.at(isTrailing ? 0 : -1) ??
      findHeadedBooking(tagged, bookings, tag) ??
      (isTrailing
        ? findSpanBefore(bookings, tag.start)
        : minBy(neighbours, (booking) => getDistance(tag, booking)))
    );
  });
}
