import { flatMap, uniqBy } from 'es-toolkit';
import { isExplicitAirport, type AirportTag } from '../tag/airports';
import type { FlightNumberTag } from '../tag/flight-numbers';
import { hasKeyword } from '../tag/keywords';
import type { TaggedText, TimeTag } from '../tag/tag-text';
import { getLine } from '../text/source-text';
import { getDistance, joinSpans, listNeighbours, listSpansIn, listSpansNear, type Span } from '../text/spans';
import { createFlightCandidateLookup } from './flight-candidates';
import { selectLegSequence } from './leg-sequence';
import type { DatedLeg, Leg } from './legs';
import type { Place } from './place-roles';
import { DISTANCE_PER_POINT, isTravelRole } from './schedules';

export interface FlightLeg extends DatedLeg<AirportTag> {
  number: FlightNumberTag;
}

const NUMBER_SCORES = { corroborated: 3, other: -1, repeated: -1.5, skippedFlight: -2 };
/** Of an explicit origin, an explicit destination and an arrival time. */
const MIN_ROUTE_EVIDENCE_COUNT = 2;
const MAX_TIME_COUNT_PER_SIDE = 4;
export const MAX_NUMBER_DISTANCE = 600;

/** Many strings have the form of a flight number. Without a label or an airline, the route must be convincing. */
function hasFlightEvidence(
  { origin, destination, departure, arrival }: Leg<AirportTag>,
  isAboutTravel: boolean,
): boolean {
  if (!isTravelRole(departure.role)) return false;
  const airports = [origin.tag, destination.tag];
  if (airports.some(({ score }) => score <= 0)) return false;
  const evidence = [...airports.map(isExplicitAirport), arrival];
  return isAboutTravel || evidence.filter(Boolean).length >= MIN_ROUTE_EVIDENCE_COUNT;
}

/** Times with only another flight's number between them, or in their common row, are not both of `number`. */
function enclosesOtherFlight(
  tagged: TaggedText,
  { departure, arrival = departure }: Leg,
  number: FlightNumberTag,
  numbers: FlightNumberTag[],
): boolean {
  const span = departure.line === arrival.line ? getLine(tagged, departure) : joinSpans(departure, arrival);
  const enclosed = listSpansIn(numbers, span).filter(({ carrierCode }) => carrierCode === number.carrierCode);
  return enclosed.length > 0 && enclosed.every(({ flightNumber }) => flightNumber !== number.flightNumber);
}

/** True if the row of another flight starts between `number` and the departure, as it does below a summary. */
function skipsOtherFlight(
  { departure }: Leg,
  number: FlightNumberTag,
  next: FlightNumberTag | undefined,
): boolean {
  return (
    next !== undefined &&
    next.isCorroborated &&
    next.flightNumber !== number.flightNumber &&
    next.line > number.line &&
    next.start < departure.start
  );
}

function addNumber(
  leg: DatedLeg<AirportTag>,
  number: FlightNumberTag,
  next: FlightNumberTag | undefined,
  isRepeated: boolean,
): FlightLeg {
  const { departure, arrival, origin, destination, dayOffset } = leg;
  const distance = Math.min(getDistance(number, departure), getDistance(number, arrival ?? departure));
  const score =
    leg.score +
    (number.isCorroborated ? NUMBER_SCORES.corroborated : NUMBER_SCORES.other) +
    (skipsOtherFlight(leg, number, next) ? NUMBER_SCORES.skippedFlight : 0) +
    (isRepeated ? NUMBER_SCORES.repeated : 0) -
    distance / DISTANCE_PER_POINT;
  return { departure, arrival, origin, destination, score, dayOffset, number };
}

/** The times around `number`. One with a label such as "Check-in" counts only if none has that of a departure. */
function listDepartures(tagged: TaggedText, number: Span): TimeTag[] {
  const nearbyTimes = listSpansNear(tagged.times, number, MAX_NUMBER_DISTANCE);
  const times = listNeighbours(nearbyTimes, number, MAX_TIME_COUNT_PER_SIDE);
  return times.some(({ role }) => role === 'departure')
    ? times.filter(({ role }) => isTravelRole(role))
    : times;
}

/** Gives each flight number the most convincing of the flights that the times and airports around it make. */
export function findFlightLegs(
  tagged: TaggedText,
  numbers: FlightNumberTag[],
  airports: Place<AirportTag>[],
): FlightLeg[] {
  const listCandidates = createFlightCandidateLookup(tagged, airports);
  const isAboutTravel = hasKeyword(tagged, 'flight', 'departure', 'terminal', 'code', 'airlineCode');
  const firstMentions = new Set(uniqBy(numbers, ({ flightNumber }) => flightNumber));
  const groups = numbers.map((number, index) =>
    flatMap(listDepartures(tagged, number), listCandidates)
      .filter((leg) => number.isCorroborated || hasFlightEvidence(leg, isAboutTravel))
      .map((leg) => addNumber(leg, number, numbers[index + 1], !firstMentions.has(number)))
      .filter((leg) => leg.score > 0 && !enclosesOtherFlight(tagged, leg, number, numbers)),
  );
  return selectLegSequence(groups);
}
