import { once } from 'es-toolkit';
import type { ParsedSegment } from '../parsed-segment';
import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { getTextAfter } from '../text/source-text';
import type { Booking } from './booking';
import { findLabelledMatch, MAX_DETAIL_DISTANCE } from './details';

interface SeatEntry {
  /** A flight number, or the two airport codes of a route. */
  flight: string;
  seat: string;
}

const SEAT_PATTERNS = new Map([
  ['flight', /[\s:.)]*0?(\d{1,2}[a-l])\b(?! \d+ ?m)/y],
  ['rail', /[\s:.)]*(\d{1,3}[a-f]?)\b(?![:./,]\d)/y],
]);
const SEAT_LIST_ENTRY = /((?<![\d:.,])\d{2,4}|\b[a-z]{3} ?[-–/] ?[a-z]{3}):?[ \t](\d\d?[a-l])(?=$|[\t\n,])/g;
const MAX_SEAT_LIST_COUNT = 5;

/** A list of seats can name each flight by its number or route, as in "AC611 18F" or "MSN-ORD 11A". */
function listSeatEntries(tagged: TaggedText): SeatEntry[] {
  return listKeywords(tagged, 'seat')
    .slice(0, MAX_SEAT_LIST_COUNT)
    .flatMap((label) => [...getTextAfter(tagged, label, MAX_DETAIL_DISTANCE).matchAll(SEAT_LIST_ENTRY)])
    .map(([, flight = '', seat = '']) => ({
      flight: flight.replace(/\W/g, '').toUpperCase(),
      seat: seat.toUpperCase(),
    }));
}

function findListedSeat(
  entries: SeatEntry[],
  { flightNumber, depAirport, arrAirport }: ParsedSegment,
): string | undefined {
  return entries.find(({ flight }) => flight === flightNumber || flight === `${depAirport}${arrAirport}`)
    ?.seat;
}

/** The seat of each of `bookings`. A list of seats after the last one counts only where it names their flights. */
export function findSeats(tagged: TaggedText, bookings: Booking[]): (string | undefined)[] {
  const seats = bookings.map((booking, index) => {
    const start = booking.start - (bookings.length === 1 ? MAX_DETAIL_DISTANCE : 0);
    const end = Math.min(bookings[index + 1]?.start ?? Infinity, booking.end + MAX_DETAIL_DISTANCE);
    const pattern = SEAT_PATTERNS.get(booking.segment.type);
    return pattern && findLabelledMatch(tagged, 'seat', pattern, start, end)?.toUpperCase();
  });
  const isAmbiguous =
    bookings.at(-2)?.segment.type === bookings.at(-1)?.segment.type && !seats.slice(0, -1).some(Boolean);
  const getEntries = once(() => listSeatEntries(tagged));
  return bookings.map(({ segment }, index) => {
    const seat = isAmbiguous ? undefined : seats[index];
    return !seat && segment.type === 'flight' ? findListedSeat(getEntries(), segment) : seat;
  });
}
