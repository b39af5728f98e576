import { minBy } from 'es-toolkit';
import type { CodeTag } from '../tag/codes';
import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { getLine } from '../text/source-text';
import {
  containsOffset,
  findSpanAfter,
  findSpanBefore,
  getDistance,
  listNeighbours,
  type Span,
} from '../text/spans';
import type { Booking } from './booking';
import { MAX_DETAIL_DISTANCE } from './details';

const HEADING_KINDS = {
  flight: ['flight'],
  rail: ['train'],
  hotel: ['hotelName'],
  car: ['car', 'company', 'rentalBrand', 'ambiguousRentalBrand'],
} as const;
/** Each page or the footer can repeat the code of the header. */
const MAX_REPETITION_DISTANCE = 80;

/** The booking that encloses `code` or starts on its line. */
function findEnclosingBooking(bookings: Booking[], code: Span): Booking | undefined {
  const [before, after] = [findSpanBefore(bookings, code.start), findSpanAfter(bookings, code.start)];
  if (before && (before.end > code.start || before.line === code.line)) return before;
  return after?.line === code.line ? after : undefined;
}

/** The codes between bookings follow them if the last booking that encloses no code has one below it. */
function areCodesTrailing(codes: CodeTag[], bookings: Booking[], headerCodes: Set<string>): boolean {
  const directCodes = codes.filter(({ isDirect, kind }) => isDirect && kind !== 'ticketNumber');
  const enclosingBookings = new Set(directCodes.map((code) => findEnclosingBooking(bookings, code)));
  const last = bookings.findLast((booking) => !enclosingBookings.has(booking));
  return directCodes.some(
    (tag) =>
      last !== undefined &&
      findSpanBefore(bookings, tag.start) === last &&
      !findEnclosingBooking(bookings, tag) &&
      getDistance(tag, last) <=
        (headerCodes.has(tag.code) && tag.kind !== 'airlineCode'
          ? MAX_REPETITION_DISTANCE
          : MAX_DETAIL_DISTANCE),
  );
}

/** True if a word for the type of `booking`, such as "Train", starts the line of `code`. */
function isInHeading(tagged: TaggedText, code: Span, { segment }: Booking): boolean {
  const { start } = getLine(tagged, code);
  return HEADING_KINDS[segment.type].some((kind) => containsOffset(listKeywords(tagged, kind), start));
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
  const isTrailing = areCodesTrailing(codes, bookings, headerCodes);
  return codes.map((tag) => {
    const enclosing = findEnclosingBooking(bookings, tag);
    if (enclosing || (tag.start > first.start && headerCodes.has(tag.code))) return enclosing;
    const neighbours = listNeighbours(bookings, tag, 1);
    const headedBookings = neighbours.filter((booking) => isInHeading(tagged, tag, booking));
    if (isTrailing) return headedBookings[0] ?? findSpanBefore(bookings, tag.start);
    return headedBookings.at(-1) ?? minBy(neighbours, (booking) => getDistance(tag, booking));
  });
}
