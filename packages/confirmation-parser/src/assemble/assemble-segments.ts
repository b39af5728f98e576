import { flatMap, maxBy, sumBy } from 'es-toolkit';
import { isAirportService } from '../classify/airport-services';
import { isReplacedBy, isSuperseded } from '../classify/booking-status';
import { findCancelledBookings } from '../classify/cancelled-bookings';
import { isNonBooking } from '../classify/non-bookings';
import { removeDirections, removeSuggestions } from '../classify/suggestions';
import type { ParsedSegment } from '../parsed-segment';
import { findCodeTags, type CodeTag } from '../tag/codes';
import type { TaggedText } from '../tag/tag-text';
import { sortSpans } from '../text/spans';
import { hasSeveralTypes, type Booking } from './booking';
import { assembleCars } from './cars';
import { selectConfirmationCodes } from './confirmation-codes';
import { assembleFlights } from './flights';
import { assembleHotels } from './hotels';
import { findSeats } from './seats';
import { findTotalPrice } from './total-price';
import { assembleTrains } from './trains';

interface Assembly {
  segments: ParsedSegment[];
  /** Compares two readings of one document. */
  score: number;
}

/** Each step skips the text that the steps before it, which have more distinctive evidence, have used. */
function findBookings(tagged: TaggedText, codes: CodeTag[]): Booking[] {
  const cars = assembleCars(tagged, codes);
  const flights = isAirportService(tagged) ? [] : assembleFlights(tagged, cars);
  const flightsAndCars = sortSpans([...flights, ...cars]);
  const trains = removeDirections(tagged, assembleTrains(tagged, flightsAndCars));
  const transport = sortSpans([...flightsAndCars, ...trains]);
  const bookings = sortSpans([...transport, ...assembleHotels(tagged, codes, transport)]);
  if (bookings.length === 0 || isNonBooking(tagged, bookings, codes)) return [];
  return removeSuggestions(tagged, bookings, codes);
}

/** An old and a new schedule can share one route, which the nearer old one takes unless its times are left out. */
function findCurrentBookings(tagged: TaggedText, codes: CodeTag[]): Booking[] {
  const bookings = findBookings(tagged, codes);
  if (bookings.length === 0 || !bookings.every(({ anchor }) => isSuperseded(tagged, anchor))) return bookings;
  const times = tagged.times.filter((time) => !isSuperseded(tagged, time));
  const currentBookings = findBookings({ ...tagged, times }, codes).filter(
    ({ anchor }) => !isSuperseded(tagged, anchor),
  );
  return currentBookings.length > 0 ? currentBookings : bookings;
}

/** Finds the bookings in free text, whatever its layout. */
export function assembleSegments(tagged: TaggedText): Assembly {
  if (tagged.dates.length === 0) return { segments: [], score: 0 };
  const codes = findCodeTags(tagged);
  const bookings = findCurrentBookings(tagged, codes);
  const confirmationCodes = selectConfirmationCodes(tagged, codes, bookings);
  const seats = findSeats(tagged, bookings);
  const supersededBookings = bookings.filter(({ anchor }) => isSuperseded(tagged, anchor));
  const cancelledBookings = findCancelledBookings(tagged, bookings);
  // The total of a package cannot be attributed to one of its parts.
  const hasOneType = !hasSeveralTypes(bookings);
  // V8 adds properties after a leading spread ten times more slowly, so `booking.segment` follows them.
  const segments = bookings.map((booking, index) => ({
    confirmationCode: confirmationCodes[index],
    seat: seats[index],
    isCancelled: supersededBookings.includes(booking) || cancelledBookings.includes(booking) || undefined,
    ...booking.segment,
    ...(index === 0 && hasOneType ? findTotalPrice(tagged) : undefined),
  }));
  const currentSegments = segments.filter(
    (segment) =>
      supersededBookings.length === 0 ||
      !segment.isCancelled ||
      !segments.some((other) => isReplacedBy(segment, other)),
  );
  return { segments: currentSegments, score: sumBy(bookings, ({ score }) => score) };
}

/** The reading that keeps the legs together can separate the code from its label, so any reading supplies it. */
export function assembleBestReading(readings: TaggedText[]): ParsedSegment[] {
  const assemblies = readings.map(assembleSegments);
  const codedSegments = flatMap(assemblies, ({ segments }) => segments).filter(
    ({ confirmationCode }) => confirmationCode,
  );
  return (maxBy(assemblies, ({ score }) => score)?.segments ?? []).map((segment) => ({
    ...segment,
    confirmationCode:
      segment.confirmationCode ?? codedSegments.find(({ type }) => type === segment.type)?.confirmationCode,
  }));
}
