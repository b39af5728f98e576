import type { ParsedSegment } from '../parsed-segment';
import type { KeywordKind } from '../tag/keyword-kinds';
import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { findCellInColumn } from '../text/cells';
import { getTextAfter, matchAt } from '../text/source-text';
import { listSpansBetween, type Span } from '../text/spans';
import type { Booking } from './booking';

export const MAX_DETAIL_DISTANCE = 400;
const SEAT_PATTERNS = new Map([
  ['flight', /[\s:.)]*0?(\d{1,2}[a-l])\b(?! \d+ ?m)/y],
  ['rail', /[\s:.)]*(\d{1,3}[a-f]?)\b(?![:./,]\d)/y],
]);
const SEAT_LIST_ENTRY = /((?<![\d:.,])\d{2,4}|\b[a-z]{3} ?[-–/] ?[a-z]{3}):?[ \t](\d\d?[a-l])(?=$|[\t\n,])/g;
const MAX_SEAT_LIST_COUNT = 5;
const PHONE_NUMBER = /[\s:.】\]]*(\(?\+?\d[\d ()./-]{5,22}\d)/y;

/** The first capture of the sticky `pattern` after or below `label`. */
export function readLabelledMatch(tagged: TaggedText, label: Span, pattern: RegExp): string | undefined {
  const ending = getTextAfter(tagged, label, 2);
  const cellBelow = /^:?[\t\n]/.test(ending) ? findCellInColumn(tagged, label, 1) : undefined;
  const below = cellBelow && matchAt(tagged, pattern, cellBelow.start)?.[1];
  return cellBelow && ending.includes('\n') ? below : (matchAt(tagged, pattern, label.end)?.[1] ?? below);
}

function findLabelledMatch(
  tagged: TaggedText,
  kind: KeywordKind,
  pattern: RegExp,
  start: number,
  end: number,
): string | undefined {
  return listSpansBetween(listKeywords(tagged, kind), start, end)
    .map((label) => readLabelledMatch(tagged, label, pattern))
    .find(Boolean);
}

/** A list of seats can name each flight by its number or route: "AC611 18F" or "MSN-ORD 11A". */
function findListedSeat(
  tagged: TaggedText,
  { flightNumber, depAirport, arrAirport }: ParsedSegment,
): string | undefined {
  if (!flightNumber) return undefined;
  const entries = listKeywords(tagged, 'seat')
    .slice(0, MAX_SEAT_LIST_COUNT)
    .flatMap((label) => [...getTextAfter(tagged, label, MAX_DETAIL_DISTANCE).matchAll(SEAT_LIST_ENTRY)]);
  const entry = entries.find(([, flight = '']) =>
    [flightNumber, `${depAirport}${arrAirport}`].includes(flight.replace(/\W/g, '').toUpperCase()),
  );
  return entry?.[2]?.toUpperCase();
}

/** The seat of each of `bookings`. A table of seats after the last one would all be taken for that one's. */
export function findSeats(tagged: TaggedText, bookings: Booking[]): (string | undefined)[] {
  const seats = bookings.map((booking, index) => {
    const start = booking.start - (bookings.length === 1 ? MAX_DETAIL_DISTANCE : 0);
    const end = Math.min(bookings[index + 1]?.start ?? Infinity, booking.end + MAX_DETAIL_DISTANCE);
    const pattern = SEAT_PATTERNS.get(booking.segment.type);
    return pattern && findLabelledMatch(tagged, 'seat', pattern, start, end)?.toUpperCase();
  });
  const isAmbiguous =
    bookings.at(-2)?.segment.type === bookings.at(-1)?.segment.type && !seats.slice(0, -1).some(Boolean);
  return bookings.map(
    ({ segment }, index) => (isAmbiguous ? undefined : seats[index]) ?? findListedSeat(tagged, segment),
  );
}

/** The first labelled phone number in or shortly after `span`. */
export function findPhoneNumber(tagged: TaggedText, span: Span): string | undefined {
  return findLabelledMatch(tagged, 'phone', PHONE_NUMBER, span.start, span.end + MAX_DETAIL_DISTANCE);
}
