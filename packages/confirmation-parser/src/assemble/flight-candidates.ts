import { flatMap, memoize } from 'es-toolkit';
import { servesSameCity } from '../places/airports';
import { getDurationMin } from '../resolve/durations';
import {
  classifyFlightDuration,
  getFlightDayOffset,
  getOffsetDifferenceMin,
  getRoute,
  getUtcNoon,
  type Route,
} from '../resolve/flight-routes';
import { createAirportTag, isExplicitAirport, type AirportTag } from '../tag/airports';
import type { TaggedText, TimeTag } from '../tag/tag-text';
import { findSpanBefore, getDistance, listSpansIn, sortSpans } from '../text/spans';
import {
  getLegSpan,
  hasParallelOrder,
  hasRouteConnector,
  listLegs,
  reversesStatedRoute,
  type DatedLeg,
  type Leg,
} from './legs';
import type { Place } from './place-roles';
import { isTravelRole, listSchedules, type Schedule } from './schedules';

const DURATION_SCORES = { plausible: 3, unknown: 1, tooLong: -1, impossible: -Infinity };
const UNKNOWN_AIRPORT_SCORE = -2;
const LAYOUT_SCORES = { parallelOrder: 1, routeConnector: 1, enclosedAirport: -2, reversedRoute: -2 };

const MAX_WEAK_SCHEDULE_DISTANCE = 150;

/** A leg can leave one airport empty rather than take another leg's. */
function createUnknownAirport(time: TimeTag): Place<AirportTag> {
  const tag = createAirportTag(time, '', 'city', UNKNOWN_AIRPORT_SCORE);
  return {
    start: tag.start,
    end: tag.end,
    line: tag.line,
    tag,
    key: '',
    score: tag.score,
    role: undefined,
    isBesideTime: false,
  };
}

/** With one end unknown, nothing outweighs the label of the other: "to Denver" is not the origin. */
function contradictsOnlyLabel({ origin, destination }: Leg<AirportTag>): boolean {
  return (
    (destination.tag.code === '' && origin.role === 'arrival') ||
    (origin.tag.code === '' && destination.role === 'departure')
  );
}

function scoreRoute(leg: Leg<AirportTag>, route: Route): number {
  const { origin, destination, departure, arrival } = leg;
  const hasWeakAirport = origin.score < 0 || destination.score < 0;
  const hasWeakTimes =
    !arrival ||
    departure.role === 'arrival' ||
    !isTravelRole(departure.role) ||
    getDistance(departure, arrival) > MAX_WEAK_SCHEDULE_DISTANCE;
  if (route.isWithinCity || contradictsOnlyLabel(leg) || (hasWeakAirport && hasWeakTimes)) return -Infinity;
  if (!arrival) return 0;
  const offsetDifferenceMin = getOffsetDifferenceMin(route, departure.time, arrival.time);
  const durationMin = getDurationMin(departure.time, arrival.time, offsetDifferenceMin);
  return DURATION_SCORES[classifyFlightDuration(route, durationMin)];
}

/** A third airport among the parts of a leg shows that they come from a summary, or from two flights. */
function enclosesOtherAirport(leg: Leg<AirportTag>, airports: Place<AirportTag>[]): boolean {
  const codes = [leg.origin.tag.code, leg.destination.tag.code];
  return listSpansIn(airports, getLegSpan(leg)).some(
    ({ tag }) =>
      isExplicitAirport(tag) &&
      !codes.includes(tag.code) &&
      !codes.some((code) => servesSameCity(code, tag.code)),
  );
}

function scoreLayout(tagged: TaggedText, leg: Leg<AirportTag>, airports: Place<AirportTag>[]): number {
  return (
    (hasParallelOrder(leg) ? LAYOUT_SCORES.parallelOrder : 0) +
    (hasRouteConnector(tagged, leg) ? LAYOUT_SCORES.routeConnector : 0) +
    (reversesStatedRoute(leg, airports) ? LAYOUT_SCORES.reversedRoute : 0) +
    (enclosesOtherAirport(leg, airports) ? LAYOUT_SCORES.enclosedAirport : 0)
  );
}

function listFlights(
  tagged: TaggedText,
  schedule: Schedule,
  places: Place<AirportTag>[],
  airports: Place<AirportTag>[],
): DatedLeg<AirportTag>[] {
  const { departure, arrival } = schedule;
  const nearbyDate = findSpanBefore(tagged.dates, (arrival ?? departure).start) ?? tagged.dates[0];
  const noon = getUtcNoon(nearbyDate?.date ?? tagged.referenceDate);
  const legs = listLegs(schedule, places, (leg) =>
    scoreRoute(leg, getRoute(leg.origin.key, leg.destination.key, noon)),
  );
  return legs.map((leg) => {
    const { origin, destination } = leg;
    const route = getRoute(origin.key, destination.key, noon);
    const dayOffset = arrival ? getFlightDayOffset(route, departure.time, arrival.time) : 0;
    const score = leg.score + scoreLayout(tagged, leg, airports);
    return { departure, arrival, origin, destination, score, dayOffset };
  });
}

/** Returns a function that lists the physically possible flights that depart at one of the times of `tagged`. */
export function createFlightCandidateLookup(
  tagged: TaggedText,
  airports: Place<AirportTag>[],
): (departure: TimeTag) => DatedLeg<AirportTag>[] {
  const travelTimes = tagged.times.filter(({ role }) => isTravelRole(role));
  const places = sortSpans([...airports, ...travelTimes.map(createUnknownAirport)]);
  return memoize((departure: TimeTag) =>
    flatMap(listSchedules(tagged, departure), (schedule) => listFlights(tagged, schedule, places, airports)),
  );
}
