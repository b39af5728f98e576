import { addDays } from '@business-travel/domain/time';
import { once } from 'es-toolkit';
import { isSuperseded } from '../classify/booking-status';
import { isFirstProduct } from '../classify/first-product';
import { joinLocal } from '../parsed-segment';
import { findAirlineTags } from '../tag/airlines';
import { findAirportTags, getCertainCode, type AirportTag } from '../tag/airports';
import { findFlightNumbers, type FlightNumberTag } from '../tag/flight-numbers';
import { listItineraryWords } from '../tag/itinerary-words';
import { listKeywords } from '../tag/keywords';
import { isMarkedAsPrevious } from '../tag/previous-values';
import type { TaggedText } from '../tag/tag-text';
import { findTrainTags } from '../tag/train-numbers';
import { excludeSpans, joinSpans, listSpansBetween, removeOverlaps, type Span } from '../text/spans';
import { createBooking, type Booking } from './booking';
import { MAX_DETAIL_DISTANCE } from './details';
import { findFlightLegs, MAX_NUMBER_DISTANCE, type FlightLeg } from './flight-legs';
import { findOperator } from './flight-operator';
import { findDepartureDates } from './leg-dates';
import { getLegSpan } from './legs';
import { createPlaces } from './place-roles';
import { findTerminals } from './terminals';
import { assembleUntimedFlights, isPastMention } from './untimed-flights';

const MIN_TICKET_DETAIL_COUNT = 3;

/** A flight that is repeated, for its seats or baggage, can pick up unrelated values the second time. */
function isLowScoreDuplicate(leg: FlightLeg, legs: FlightLeg[]): boolean {
  return legs.some(
    (other) => other.number.flightNumber === leg.number.flightNumber && other.score > 2 * leg.score,
  );
}

/** A sentence can mention a flight above a train, whose times are not those of the flight. */
function hasTimesOfTrain(leg: FlightLeg, legs: FlightLeg[], getTrains: () => Span[]): boolean {
  const { number, departure } = leg;
  return (
    legs.some((other) => other !== leg && other.number.flightNumber === number.flightNumber) &&
    listSpansBetween(getTrains(), number.end, departure.start).length > 0
  );
}

/** A summary of the journey can give a second, weaker reading of its first flight. */
function contradictsBetterReading(
  tagged: TaggedText,
  { segment, score }: Booking,
  flights: Booking[],
): boolean {
  return flights.some(
    (other) =>
      other.score > score &&
      other.segment.flightNumber === segment.flightNumber &&
      other.segment.startLocal === segment.startLocal &&
      other.segment.endLocal !== segment.endLocal &&
      !isSuperseded(tagged, other.anchor),
  );
}

/** True if both times have their labels, or adjoin their airports in the same way. */
function hasItineraryLayout({ origin, destination, departure, arrival }: FlightLeg): boolean {
  if (!arrival || origin.score < 0 || destination.score < 0) return false;
  const isLabelled = departure.role === 'departure' && arrival.role === 'arrival';
  const isParallel = origin.line - departure.line === destination.line - arrival.line;
  return isLabelled || (isParallel && Math.abs(origin.line - departure.line) <= 1);
}

function buildFlights(
  tagged: TaggedText,
  legs: FlightLeg[],
  numbers: FlightNumberTag[],
  airports: AirportTag[],
): Booking[] {
  const dates = findDepartureDates(tagged, legs);
  const spans = legs.map((leg) => joinSpans(getLegSpan(leg), leg.number));
  return legs.map((leg, index) => {
    const { number, origin, destination, departure, arrival, dayOffset, score } = leg;
    const [date, span = departure] = [dates[index], spans[index]];
    const section = {
      ...span,
      end: Math.min(spans[index + 1]?.start ?? Infinity, span.end + MAX_DETAIL_DISTANCE),
    };
    return createBooking(span, departure, score, {
      type: 'flight',
      carrierCode: number.carrierCode,
      flightNumber: number.flightNumber,
      depAirport: getCertainCode(origin.tag),
      arrAirport: getCertainCode(destination.tag),
      startLocal: joinLocal(date, departure.time),
      endLocal: date && arrival && joinLocal(addDays(date, dayOffset), arrival.time),
      ...findOperator(tagged, numbers, number, section.end),
      ...findTerminals(tagged, airports, leg, section),
    });
  });
}

/** A rental, a stay or a transfer can quote the traveller's flight number beside times of its own. */
export function assembleFlights(fullText: TaggedText, cars: Booking[]): Booking[] {
  const airlines = findAirlineTags(fullText);
  const numbers = findFlightNumbers(fullText, airlines);
  if (numbers.length === 0) return [];
  const tagged = {
    ...fullText,
    dates: excludeSpans(fullText.dates, cars),
    times: excludeSpans(fullText.times, cars),
  };
  const takenSpans = removeOverlaps<Span>([...numbers, ...airlines]);
  const words = excludeSpans(listItineraryWords(tagged, numbers, MAX_NUMBER_DISTANCE), takenSpans);
  const airports = findAirportTags(tagged, words);
  const places = createPlaces(tagged, airports, ({ code }) => code);
  const marketingNumbers = numbers.filter(
    (number) => !number.isOperating && !isMarkedAsPrevious(tagged, tagged, number),
  );
  const foundLegs = findFlightLegs(tagged, marketingNumbers, places);
  // The menu of an airline can name another product first, but its mail has the details of a ticket.
  const isOtherProduct =
    isFirstProduct(tagged, 'airportService', 'car', 'rentalBrand') &&
    (cars.length > 0 || listKeywords(tagged, 'flightDetail').length < MIN_TICKET_DETAIL_COUNT);
  const getTrains = once(() => findTrainTags(tagged));
  const legs = foundLegs.filter(
    (leg) =>
      !isLowScoreDuplicate(leg, foundLegs) &&
      !hasTimesOfTrain(leg, foundLegs, getTrains) &&
      (!isOtherProduct || hasItineraryLayout(leg)),
  );
  if (legs.length === 0 && cars.length === 0 && !isOtherProduct)
    return assembleUntimedFlights(tagged, marketingNumbers, places);
  const flights = buildFlights(tagged, legs, numbers, airports);
  return flights.filter(
    (flight) => !contradictsBetterReading(tagged, flight, flights) && !isPastMention(tagged, flight.segment),
  );
}
