import { addDays, type IsoDate } from '@business-travel/domain/time';
import { minBy, uniqBy } from 'es-toolkit';
import { isAirportService } from '../classify/airport-services';
import { joinLocal, type ParsedSegment } from '../parsed-segment';
import { findAirlineTags } from '../tag/airlines';
import { lookUpAirport, MULTI_AIRPORT_CITIES } from '../tag/airport-lookup';
import { findAirportTags, isExplicitAirport, servesSameCity, type AirportTag } from '../tag/airports';
import { findFlightNumbers, type FlightNumberTag } from '../tag/flight-numbers';
import { filterKeywords } from '../tag/keywords';
import { getDistance, joinSpans, listSpansNear, overlapsAny, type Span } from '../tag/spans';
import type { TaggedText } from '../tag/tag-text';
import { findTrainTags } from '../tag/train-numbers';
import type { Booking } from './booking';
import { removeCheckInTimes } from './check-in-times';
import { MAX_DETAIL_DISTANCE } from './details';
import { findOperator, findTerminals } from './flight-details';
import { findFlightLegs, MAX_NUMBER_DISTANCE, type FlightLeg } from './flight-legs';
import { findDepartureDates } from './leg-dates';
import { addPlaceRoles, getLegSpan, isTravelRole, type Place } from './legs';

const MAX_SENTENCE_DISTANCE = 150;

/** "London" alone stays empty for the traveller to complete. */
function getCertainCode(airport: AirportTag | undefined): string | undefined {
  const cityName = lookUpAirport(airport?.code)?.city.name ?? '';
  return airport?.precision === 'city' && [...MULTI_AIRPORT_CITIES.values()].includes(cityName)
    ? undefined
    : airport?.code || undefined;
}

/** "IC 2311" has the form of a flight number, so the words around it decide. */
function removeTrainNumbers(tagged: TaggedText, numbers: FlightNumberTag[]): FlightNumberTag[] {
  const trains = findTrainTags(tagged);
  return numbers.filter((number) => {
    if (number.isCorroborated) return true;
    const keywords = listSpansNear(tagged.keywords, number, MAX_NUMBER_DISTANCE);
    const railCount =
      filterKeywords(keywords, 'train', 'railDetail').length + (overlapsAny(trains, number) ? 2 : 0);
    return filterKeywords(keywords, 'flight').length >= railCount;
  });
}

function getFlightSpan(leg: FlightLeg): Span {
  return joinSpans([getLegSpan(leg), leg.number]);
}

/** A flight that is repeated, for its seats or baggage, can pick up unrelated values the second time. */
function isLowScoreDuplicate(leg: FlightLeg, legs: FlightLeg[]): boolean {
  return legs.some(
    (other) => other.number.flightNumber === leg.number.flightNumber && other.score > 2 * leg.score,
  );
}

/** True if both times have their labels, or adjoin their airports in the same way. */
function hasItineraryLayout({ origin, destination, departure, arrival }: FlightLeg): boolean {
  if (!arrival || origin.score < 0 || destination.score < 0) return false;
  const isLabelled = departure.role === 'departure' && arrival.role === 'arrival';
  const isParallel = origin.line - departure.line === destination.line - arrival.line;
  return isLabelled || (isParallel && Math.abs(origin.line - departure.line) <= 1);
}

function assembleTimedFlights(
  tagged: TaggedText,
  numbers: FlightNumberTag[],
  airports: AirportTag[],
): Booking[] {
  const foundLegs = findFlightLegs(
    removeCheckInTimes(tagged, airports),
    numbers.filter(({ isOperating }) => !isOperating),
    airports,
  );
  const legs = foundLegs
    .filter((leg) => !isLowScoreDuplicate(leg, foundLegs))
    .filter((leg) => hasItineraryLayout(leg) || !isAirportService(tagged));
  const dates = findDepartureDates(
    tagged,
    legs,
    (previous, leg) => previous.destination.code === leg.origin.code,
  );
  return legs.map((leg, index) => {
    const { number, origin, destination, departure, arrival, dayOffset, score } = leg;
    const [date, next, span] = [dates[index], legs[index + 1], getFlightSpan(leg)];
    const detailsEnd = Math.min(next ? getFlightSpan(next).start : Infinity, span.end + MAX_DETAIL_DISTANCE);
    const segment: ParsedSegment = {
      type: 'flight',
      carrierCode: number.carrierCode,
      flightNumber: number.flightNumber,
      ...findOperator(tagged, numbers, leg, detailsEnd),
      depAirport: getCertainCode(origin),
      arrAirport: getCertainCode(destination),
      ...findTerminals(tagged, leg, detailsEnd),
      startLocal: joinLocal(date, departure.time),
      endLocal: date && arrival && joinLocal(addDays(date, dayOffset), arrival.time),
    };
    return { ...span, segment, anchor: departure, score };
  });
}

/** "Your flight LH 400 from Frankfurt to Boston on 15 March", as cancellations and calendar entries put it. */
function assembleUntimedFlight(
  tagged: TaggedText,
  number: FlightNumberTag,
  airports: (AirportTag & Place)[],
): Booking[] {
  const dates = listSpansNear(tagged.dates, number, MAX_SENTENCE_DISTANCE).filter(({ role }) =>
    isTravelRole(role),
  );
  const date =
    dates.find(({ line }) => line === number.line) ?? minBy(dates, (tag) => getDistance(tag, number));
  const nearbyPlaces = listSpansNear(airports, number, MAX_SENTENCE_DISTANCE).filter(
    ({ score }) => score > 0,
  );
  const placesOnLine = nearbyPlaces.filter(({ line }) => line === number.line);
  const places = placesOnLine.length > 1 ? placesOnLine : nearbyPlaces;
  const origin =
    places.find(({ role }) => role === 'departure') ?? places.find(({ role }) => role !== 'arrival');
  const destination = places.find(({ code }) => !servesSameCity(code, origin?.code ?? ''));
  const hasCodes = origin && destination && [origin, destination].every(isExplicitAirport);
  const isCancellation =
    filterKeywords(listSpansNear(tagged.keywords, number, MAX_SENTENCE_DISTANCE), 'cancellation').length > 0;
  if (!date || !(hasCodes || (number.isCorroborated && (isCancellation || (origin && destination)))))
    return [];
  const segment: ParsedSegment = {
    type: 'flight',
    carrierCode: number.carrierCode,
    flightNumber: number.flightNumber,
    depAirport: getCertainCode(origin),
    arrAirport: getCertainCode(destination),
    startLocal: date.date,
  };
  return [{ ...joinSpans([number, date]), segment, anchor: number, score: 1 }];
}

export function assembleFlights(tagged: TaggedText, referenceDate: IsoDate): Booking[] {
  const airlines = findAirlineTags(tagged);
  const numbers = removeTrainNumbers(tagged, findFlightNumbers(tagged, airlines));
  if (numbers.length === 0) return [];
  const words = tagged.words.filter(
    (word) =>
      listSpansNear(numbers, word, MAX_NUMBER_DISTANCE).length > 0 &&
      !overlapsAny(numbers, word) &&
      !overlapsAny(airlines, word),
  );
  const airports = addPlaceRoles(tagged, findAirportTags(tagged, words));
  const flights = assembleTimedFlights(tagged, numbers, airports);
  if (flights.length > 0 || isAirportService(tagged)) return flights;
  const untimedFlights = numbers
    .filter(({ isOperating }) => !isOperating)
    .flatMap((number) => assembleUntimedFlight(tagged, number, airports));
  // Mileage statements list past flights in the same way.
  const upcomingFlights = untimedFlights.filter(
    ({ segment }) => (segment.startLocal ?? '') >= addDays(referenceDate, -1),
  );
  return uniqBy(upcomingFlights, ({ segment }) => segment.flightNumber);
}
