import { addDays, type IsoTime } from '@business-travel/domain/time';
import { minBy, uniqBy } from 'es-toolkit';
import { listCancellations } from '../classify/statement-effects';
import { listStatements } from '../classify/statements';
import { joinLocal, type ParsedSegment } from '../parsed-segment';
import { servesSameCity } from '../places/airports';
import { getCertainCode, isExplicitAirport, type AirportTag } from '../tag/airports';
import type { FlightNumberTag } from '../tag/flight-numbers';
import type { DateTag, TaggedText } from '../tag/tag-text';
import { getDistance, isNearAny, joinSpans, listSpansNear, type Span } from '../text/spans';
import { createBooking, type Booking } from './booking';
import type { Place } from './place-roles';
import { isTravelRole } from './schedules';

const MAX_SENTENCE_DISTANCE = 150;

/** Mileage statements and receipts name past flights without their schedule. */
export function isPastMention(
  { referenceDate }: TaggedText,
  { startLocal, endLocal }: ParsedSegment,
): boolean {
  return endLocal === undefined && startLocal !== undefined && startLocal < addDays(referenceDate, -1);
}

function findDate(tagged: TaggedText, number: FlightNumberTag): DateTag | undefined {
  const dates = listSpansNear(tagged.dates, number, MAX_SENTENCE_DISTANCE).filter(({ role }) =>
    isTravelRole(role),
  );
  return dates.find(({ line }) => line === number.line) ?? minBy(dates, (date) => getDistance(date, number));
}

/** A boarding pass can state its departure too far from the airports to form a leg with them. */
function findOnlyDepartureTime({ times, dates }: TaggedText, number: Span): IsoTime | undefined {
  const departures = listSpansNear(times, number, MAX_SENTENCE_DISTANCE).filter(
    ({ role }) => role === 'departure',
  );
  return departures.length === 1 && dates.length === 1 ? departures[0]?.time : undefined;
}

function findRoute(number: FlightNumberTag, airports: Place<AirportTag>[]): (AirportTag | undefined)[] {
  const nearbyPlaces = listSpansNear(airports, number, MAX_SENTENCE_DISTANCE).filter(
    ({ score }) => score > 0,
  );
  const placesOnLine = nearbyPlaces.filter(({ line }) => line === number.line);
  const places = placesOnLine.length > 1 ? placesOnLine : nearbyPlaces;
  const origin =
    places.find(({ role }) => role === 'departure') ?? places.find(({ role }) => role !== 'arrival');
  const destination = places.find(({ tag }) => !servesSameCity(tag.code, origin?.tag.code ?? ''));
  return [origin?.tag, destination?.tag];
}

function assembleFlight(
  tagged: TaggedText,
  number: FlightNumberTag,
  airports: Place<AirportTag>[],
  cancellations: Span[],
): Booking[] {
  const date = findDate(tagged, number);
  if (!date) return [];
  const [origin, destination] = findRoute(number, airports);
  const isConvincing = number.isCorroborated
    ? (origin && destination) || isNearAny(cancellations, number, MAX_SENTENCE_DISTANCE)
    : [origin, destination].every((airport) => airport && isExplicitAirport(airport));
  if (!isConvincing) return [];
  return [
    createBooking(joinSpans(number, date), number, 1, {
      type: 'flight',
      carrierCode: number.carrierCode,
      flightNumber: number.flightNumber,
      depAirport: origin && getCertainCode(origin),
      arrAirport: destination && getCertainCode(destination),
      startLocal: joinLocal(date.date, findOnlyDepartureTime(tagged, number)),
    }),
  ];
}

/** "Your flight LH 400 from Frankfurt to Boston on 15 March", as cancellations and calendar entries put it. */
export function assembleUntimedFlights(
  tagged: TaggedText,
  numbers: FlightNumberTag[],
  airports: Place<AirportTag>[],
): Booking[] {
  const cancellations = listCancellations(listStatements(tagged));
  return uniqBy(
    numbers
      .flatMap((number) => assembleFlight(tagged, number, airports, cancellations))
      .filter(({ segment }) => !isPastMention(tagged, segment)),
    ({ segment }) => segment.flightNumber,
  );
}
