import type { IsoDate } from '@business-travel/domain/time';
import { maxBy, sortBy, sumBy } from 'es-toolkit';
import { isAirportService } from '../classify/airport-services';
import { findCancelledBookings, findSupersededSections, isReplacedBy } from '../classify/superseded-sections';
import type { ParsedSegment } from '../parsed-segment';
import { findCodeTags } from '../tag/codes';
import { overlapsAny } from '../tag/spans';
import { tagText } from '../tag/tag-text';
import { assembleCars } from './cars';
import { selectConfirmationCode } from './confirmation-code';
import { findSeat, findTotalPrice } from './details';
import { assembleFlights } from './flights';
import { assembleHotels } from './hotels';
import { assembleTrains } from './trains';

export interface Assembly {
  segments: ParsedSegment[];
  /** Compares two readings of one document. */
  score: number;
}

/** Finds the bookings in free text, whatever its layout. */
export function assembleSegments(text: string, referenceDate: IsoDate): Assembly {
  const tagged = tagText(text, referenceDate);
  if (tagged.dates.length === 0) return { segments: [], score: 0 };
  const codes = findCodeTags(tagged);
  const cars = assembleCars(tagged, codes).filter(({ segment }) => segment.name ?? !isAirportService(tagged));
  // A rental can quote the traveller's flight, whose only time is then one of the rental's.
  const flights = assembleFlights(tagged, referenceDate).filter(
    ({ segment, anchor }) => segment.endLocal ?? !overlapsAny(cars, anchor),
  );
  // Each step skips the text that the steps before it, which have more distinctive evidence, have used.
  const flightsAndCars = sortBy([...flights, ...cars], ['start']);
  const transport = sortBy([...flightsAndCars, ...assembleTrains(tagged, flightsAndCars)], ['start']);
  const bookings = sortBy([...transport, ...assembleHotels(tagged, codes, transport)], ['start']);

  const supersededSections = findSupersededSections(tagged);
  const cancelledBookings = findCancelledBookings(tagged, bookings);
  // The total of a package cannot be attributed to one of its parts.
  const hasOneType = new Set(bookings.map(({ segment }) => segment.type)).size === 1;
  const segments = bookings.map((booking, index) => ({
    ...booking.segment,
    confirmationCode: selectConfirmationCode(codes, booking, bookings),
    seat: findSeat(tagged, booking, bookings),
    isCancelled:
      overlapsAny(supersededSections, booking.anchor) || cancelledBookings.includes(booking) || undefined,
    ...(index === 0 && hasOneType ? findTotalPrice(tagged) : undefined),
  }));
  const currentSegments = segments.filter(
    (segment) =>
      supersededSections.length === 0 ||
      !segment.isCancelled ||
      !segments.some((other) => isReplacedBy(segment, other)),
  );
  return { segments: currentSegments, score: sumBy(bookings, ({ score }) => score) };
}

/** The reading that keeps the legs together can separate the code from its label, so any reading supplies it. */
export function assembleBestReading(readings: string[], referenceDate: IsoDate): ParsedSegment[] {
  const assemblies = readings.map((reading) => assembleSegments(reading, referenceDate));
  const codedSegments = assemblies
    .flatMap(({ segments }) => segments)
    .filter(({ confirmationCode }) => confirmationCode);
  return (maxBy(assemblies, ({ score }) => score)?.segments ?? []).map((segment) => ({
    ...segment,
    confirmationCode:
      segment.confirmationCode ?? codedSegments.find(({ type }) => type === segment.type)?.confirmationCode,
  }));
}
