import type { Role } from '../tag/keyword-kinds';
import { getTextBetween, type SourceText } from '../text/source-text';
import {
  findSpanAfter,
  findSpanBefore,
  getDistance,
  joinSpans,
  listSpansNear,
  type Span,
} from '../text/spans';
import type { Place } from './place-roles';
import { DISTANCE_PER_POINT, scoreRole, type Schedule } from './schedules';

/** One way to read a flight or train ride from the tags. */
export interface Leg<TTag = unknown> extends Schedule {
  origin: Place<TTag>;
  destination: Place<TTag>;
  /** The flight number. */
  number?: Span;
}

export interface DatedLeg<TTag = unknown> extends Leg<TTag> {
  /** The days from the local departure date to the local arrival date. */
  dayOffset: number;
}

const ROUTE_CONNECTOR = /^\)?\s?(?:[-–—→⟶➔➝»>›▸►/~〜⇒·]|->|=>|to|nach|naar|till|à)\s?\(?$/;
const MAX_CONNECTOR_LENGTH = 8;
const MAX_ROUTE_GAP = 6;
const OTHER_ROW_SCORE = -2.5;
export const MAX_PLACE_DISTANCE = 400;
const MAX_PLACE_COUNT = 6;
const MAX_ROUTE_COUNT = 6;
/** A pair of places that scores this much less than the best route, or than nothing, is not worth scoring further. */
const MAX_SCORE_DEFICIT = 7;

/** Inserts `candidate` into `ranking`, which holds at most `maxCount` candidates with the highest score first. */
export function insertRanked<TCandidate extends { score: number }>(
  ranking: TCandidate[],
  candidate: TCandidate,
  maxCount: number,
): void {
  let index = ranking.length;
  for (; index > 0; index -= 1) {
    const previous = ranking[index - 1];
    if (!previous || previous.score >= candidate.score) break;
    ranking[index] = previous;
  }
  ranking[index] = candidate;
  if (ranking.length > maxCount) ranking.pop();
}

function listBestPlaces<TTag>(
  places: Place<TTag>[],
  { departure, arrival = departure }: Schedule,
  role: Role,
): { place: Place<TTag>; score: number }[] {
  const time = role === 'departure' ? departure : arrival;
  const ranking: { place: Place<TTag>; score: number }[] = [];
  for (const place of listSpansNear(places, time, MAX_PLACE_DISTANCE)) {
    const isInOtherRow = place.isBesideTime && place.line !== departure.line && place.line !== arrival.line;
    const score =
      place.score +
      scoreRole(place.role, role) +
      (isInOtherRow ? OTHER_ROW_SCORE : 0) -
      getDistance(place, time) / DISTANCE_PER_POINT;
    insertRanked(ranking, { place, score }, MAX_PLACE_COUNT);
  }
  return ranking;
}

/** The origin comes first, except where both have their labels, as in "to Paris from London". */
function isRouteOrder(origin: Place, destination: Place): boolean {
  if (origin.start < destination.start) return true;
  return origin.line === destination.line && origin.role === 'departure' && destination.role === 'arrival';
}

/** The best routes for `schedule`. `scoreRoute` returns `-Infinity` for an impossible one. */
export function listLegs<TTag>(
  schedule: Schedule,
  places: Place<TTag>[],
  scoreRoute: (leg: Leg<TTag>) => number,
): Leg<TTag>[] {
  const { departure, arrival } = schedule;
  const destinations = listBestPlaces(places, schedule, 'arrival');
  const ranking: Leg<TTag>[] = [];
  for (const { place: origin, score: originScore } of listBestPlaces(places, schedule, 'departure')) {
    for (const { place: destination, score: destinationScore } of destinations) {
      const score = schedule.score + originScore + destinationScore;
      if (score < (ranking[0]?.score ?? 0) - MAX_SCORE_DEFICIT) break;
      if (!isRouteOrder(origin, destination)) continue;
      const leg = { departure, arrival, origin, destination, score };
      leg.score += scoreRoute(leg);
      if (leg.score > -Infinity) insertRanked(ranking, leg, MAX_ROUTE_COUNT);
    }
  }
  return ranking;
}

/** True for "Paris – Rome" or "Paris to Rome". */
export function hasRouteConnector(source: SourceText, { origin, destination }: Leg): boolean {
  return (
    destination.start - origin.end <= MAX_CONNECTOR_LENGTH &&
    ROUTE_CONNECTOR.test(getTextBetween(source, origin, destination))
  );
}

/** Where a route is stated twice, as in "Zurich Frankfurt ZRH FRA", the two in the middle are its reverse. */
export function reversesStatedRoute({ origin, destination }: Leg, places: Place[]): boolean {
  const [before, after] = [findSpanBefore(places, origin.start), findSpanAfter(places, destination.end)];
  return (
    (before?.key === destination.key && origin.start - before.end <= MAX_ROUTE_GAP) ||
    (after?.key === origin.key && after.start - destination.end <= MAX_ROUTE_GAP)
  );
}

/** True if both places stand on the same side of their times. */
export function hasParallelOrder({ origin, destination, departure, arrival }: Leg): boolean {
  return arrival !== undefined && origin.start < departure.start === destination.start < arrival.start;
}

export function isConnection(previous: Leg, leg: Leg): boolean {
  return previous.destination.key === leg.origin.key;
}

export function getLegSpan({ departure, arrival = departure, origin, destination }: Leg): Span {
  return joinSpans(departure, arrival, origin, destination);
}
