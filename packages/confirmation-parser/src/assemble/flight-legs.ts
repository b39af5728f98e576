import { getZonedTime } from '@business-travel/domain/time';
import { memoize, sortBy, uniqBy } from 'es-toolkit';
import { classifyFlightDuration, getArrivalDayOffset, getDurationMin } from '../resolve/flight-times';
import { lookUpAirport } from '../tag/airport-lookup';
import { isExplicitAirport, servesSameCity, type AirportTag } from '../tag/airports';
import type { FlightNumberTag } from '../tag/flight-numbers';
import { filterKeywords } from '../tag/keywords';
import { findSpanBefore, getDistance, listNeighbours, listSpansNear } from '../tag/spans';
import type { TaggedText } from '../tag/tag-text';
import {
  DISTANCE_PER_POINT,
  isTravelRole,
  listLegs,
  listSchedules,
  selectLegSequence,
  type Leg,
  type Schedule,
} from './legs';

export interface FlightLeg extends Leg<AirportTag> {
  number: FlightNumberTag;
  dayOffset: number;
}

const DURATION_SCORES = { plausible: 3, unknown: 1, tooLong: -1, tooShort: -5 };
const NUMBER_SCORES = { corroborated: 3, other: -1, repeated: -0.5 };
const UNKNOWN_AIRPORT_SCORE = -2;
const MAX_TIME_COUNT_PER_SIDE = 4;
export const MAX_NUMBER_DISTANCE = 600;

/** Many strings have the form of a flight number. Without a label or an airline, the route must be convincing. */
function hasFlightEvidence(
  { origin, destination, departure }: Leg<AirportTag>,
  isAboutTravel: boolean,
): boolean {
  if (!isTravelRole(departure.role)) return false;
  return [origin, destination].every((airport) =>
    isAboutTravel ? airport.score > 0 : isExplicitAirport(airport),
  );
}

/** Gives each flight number the times and airports around it that make a physically plausible flight. */
export function findFlightLegs(
  tagged: TaggedText,
  numbers: FlightNumberTag[],
  airports: AirportTag[],
): FlightLeg[] {
  const getOffsetsOn = memoize((date: string) =>
    memoize((timeZone: string) => getZonedTime(Date.parse(`${date}T12:00Z`), timeZone).utcOffsetMin),
  );

  function getOffsetDifferenceMin(leg: Leg<AirportTag>): number {
    const [origin, destination] = [lookUpAirport(leg.origin.code), lookUpAirport(leg.destination.code)];
    const nearbyDate = findSpanBefore(tagged.dates, (leg.arrival ?? leg.departure).start) ?? tagged.dates[0];
    if (!origin || !destination || !nearbyDate) return 0;
    const getOffsetMin = getOffsetsOn(nearbyDate.date);
    return getOffsetMin(destination.city.timeZone) - getOffsetMin(origin.city.timeZone);
  }

  function scoreRoute(leg: Leg<AirportTag>): number {
    if (servesSameCity(leg.origin.code, leg.destination.code)) return -Infinity;
    const hasLowScoreAirport = leg.origin.score < 0 || leg.destination.score < 0;
    if (
      hasLowScoreAirport &&
      (!leg.arrival ||
        leg.departure.role === 'arrival' ||
        ![leg.departure.role, leg.arrival.role].every(isTravelRole))
    )
      return -Infinity;
    if (!leg.arrival) return 0;
    const [origin, destination] = [lookUpAirport(leg.origin.code), lookUpAirport(leg.destination.code)];
    if (!origin || !destination) return DURATION_SCORES.unknown;
    const durationMin = getDurationMin(leg.departure.time, leg.arrival.time, getOffsetDifferenceMin(leg));
    return DURATION_SCORES[classifyFlightDuration(origin, destination, durationMin)];
  }

  const isAboutTravel =
    filterKeywords(tagged.keywords, 'flight', 'departure', 'terminal', 'code', 'airlineCode').length > 0;
  const departures = listSchedules(tagged);
  // A leg can leave one airport empty rather than take another leg's.
  const unknownAirports = tagged.times.map(({ start, end, line }): AirportTag => ({
    start,
    end,
    line,
    code: '',
    precision: 'city',
    score: UNKNOWN_AIRPORT_SCORE,
  }));
  const places = sortBy([...airports, ...unknownAirports], ['start']);
  const listScheduleLegs = memoize((schedule: Schedule) => listLegs(schedule, places, scoreRoute));
  const firstMentions = new Set(uniqBy(numbers, ({ flightNumber }) => flightNumber));
  const groups = numbers.map((number) =>
    listNeighbours(listSpansNear(departures, number, MAX_NUMBER_DISTANCE), number, MAX_TIME_COUNT_PER_SIDE)
      .flatMap(({ schedules }) => schedules.flatMap((schedule) => listScheduleLegs(schedule)))
      .filter((leg) => number.isCorroborated || hasFlightEvidence(leg, isAboutTravel))
      .map((leg) => {
        const distance = Math.min(
          getDistance(number, leg.departure),
          getDistance(number, leg.arrival ?? leg.departure),
        );
        const numberScore = number.isCorroborated ? NUMBER_SCORES.corroborated : NUMBER_SCORES.other;
        return {
          departure: leg.departure,
          arrival: leg.arrival,
          origin: leg.origin,
          destination: leg.destination,
          number,
          score:
            leg.score +
            numberScore +
            (firstMentions.has(number) ? 0 : NUMBER_SCORES.repeated) -
            distance / DISTANCE_PER_POINT,
        };
      }),
  );
  return selectLegSequence(groups).map((leg) => ({
    ...leg,
    dayOffset: leg.arrival
      ? getArrivalDayOffset(leg.departure.time, leg.arrival.time, getOffsetDifferenceMin(leg))
      : 0,
  }));
}
