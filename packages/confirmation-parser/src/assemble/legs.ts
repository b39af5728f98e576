import { compact } from 'es-toolkit';
import { findSupersededSections } from '../classify/superseded-sections';
import { hasKind, type Role } from '../tag/keywords';
import { findRole } from '../tag/roles';
import {
  findSpanBefore,
  getDistance,
  getLine,
  joinSpans,
  listSpansNear,
  overlapsAny,
  type Span,
} from '../tag/spans';
import type { TaggedText, TimeTag } from '../tag/tag-text';

export interface Place extends Span {
  score: number;
  role?: Role;
  /** True if a time is on its line, to which it then most likely belongs. */
  isBesideTime?: boolean;
}

export interface Schedule {
  departure: TimeTag;
  arrival: TimeTag | undefined;
  score: number;
}

/** One way to read a flight or train ride from the tags. */
export interface Leg<TPlace extends Place = Place> extends Schedule {
  origin: TPlace;
  destination: TPlace;
}

const SCORES = {
  expectedRole: 1,
  oppositeRole: -3,
  otherRole: -5,
  skippedTime: -2,
  noArrival: -3,
  superseded: -2,
  otherRow: -2.5,
};
/** A reading loses one point for this distance between two of its parts. */
export const DISTANCE_PER_POINT = 120;
const MAX_SCHEDULE_DISTANCE = 700;
export const MAX_PLACE_DISTANCE = 400;
const MAX_PLACE_COUNT = 6;
const MAX_ROUTE_COUNT = 4;
const MAX_EXTENSION_COUNT = 8;
const MAX_SEQUENCE_COUNT = 48;

/** "Return" labels both the end of a rental and the flight home. */
export function isTravelRole(role: Role | undefined): boolean {
  return role === undefined || role === 'departure' || role === 'arrival' || role === 'dropOff';
}

function scoreRole(role: Role | undefined, expectedRole: Role): number {
  if (role === expectedRole) return SCORES.expectedRole;
  if (role === 'departure' || role === 'arrival') return SCORES.oppositeRole;
  return isTravelRole(role) ? 0 : SCORES.otherRole;
}

/** For each time, its readings as a departure: alone, or with one of the next two times as the arrival. */
export function listSchedules(tagged: TaggedText): (TimeTag & { schedules: Schedule[] })[] {
  const supersededSections = findSupersededSections(tagged);
  return tagged.times.map((departure, index) => {
    const score =
      scoreRole(departure.role, 'departure') +
      (overlapsAny(supersededSections, departure) ? SCORES.superseded : 0);
    const arrivals = tagged.times
      .slice(index + 1, index + 3)
      .filter((time) => getDistance(departure, time) <= MAX_SCHEDULE_DISTANCE);
    const schedules = arrivals.map((arrival, skippedCount) => ({
      departure,
      arrival,
      score:
        score +
        scoreRole(arrival.role, 'arrival') +
        (skippedCount > 0 && isTravelRole(arrivals[0]?.role) ? SCORES.skippedTime : 0) -
        getDistance(departure, arrival) / (2 * DISTANCE_PER_POINT),
    }));
    return {
      ...departure,
      schedules: [...schedules, { departure, arrival: undefined, score: score + SCORES.noArrival }],
    };
  });
}

/** Adds the role that "from", "to" or a label gives to each of `places`. */
export function addPlaceRoles<TPlace extends Place>(
  tagged: TaggedText,
  places: TPlace[],
): (TPlace & Place)[] {
  return places.map((place) => {
    const keyword = findSpanBefore(tagged.keywords, place.start);
    const isHeadingRow =
      keyword && keyword.line !== place.line && tagged.lines[keyword.line]?.start !== keyword.start;
    const isBesideTime = overlapsAny(tagged.times, getLine(tagged, place));
    if (keyword && !isHeadingRow && place.start - keyword.end <= 3 && hasKind(keyword, 'from', 'to')) {
      return { ...place, isBesideTime, role: hasKind(keyword, 'from') ? 'departure' : 'arrival' };
    }
    const role = findRole(tagged, tagged.keywords, place, places);
    return { ...place, isBesideTime, role: isTravelRole(role) ? role : undefined };
  });
}

function listBestPlaces<TPlace extends Place>(
  places: TPlace[],
  { departure, arrival = departure }: Schedule,
  role: Role,
): { place: TPlace; score: number }[] {
  const time = role === 'departure' ? departure : arrival;
  const candidates = listSpansNear(places, time, MAX_PLACE_DISTANCE).map((place) => ({
    place,
    score:
      place.score +
      scoreRole(place.role, role) +
      (place.isBesideTime && place.line !== departure.line && place.line !== arrival.line
        ? SCORES.otherRow
        : 0) -
      getDistance(place, time) / DISTANCE_PER_POINT,
  }));
  return selectBest(candidates, MAX_PLACE_COUNT);
}

function selectBest<TCandidate extends { score: number }>(
  candidates: TCandidate[],
  count: number,
): TCandidate[] {
  return candidates.toSorted((first, second) => second.score - first.score).slice(0, count);
}

/** The origin comes first, except in a sentence such as "to Paris from London". */
function isRouteOrder(origin: Place, destination: Place): boolean {
  if (origin.start < destination.start) return true;
  return origin.line === destination.line && origin.role === 'departure' && destination.role === 'arrival';
}

/** The best routes for `schedule`. */
export function listLegs<TPlace extends Place>(
  schedule: Schedule,
  places: TPlace[],
  scoreRoute: (leg: Leg<TPlace>) => number,
): Leg<TPlace>[] {
  const { departure, arrival } = schedule;
  const destinations = listBestPlaces(places, schedule, 'arrival');
  const legs: Leg<TPlace>[] = [];
  for (const { place: origin, score: originScore } of listBestPlaces(places, schedule, 'departure')) {
    for (const { place: destination, score: destinationScore } of destinations) {
      if (!isRouteOrder(origin, destination)) continue;
      const leg = {
        departure,
        arrival,
        origin,
        destination,
        score: schedule.score + originScore + destinationScore,
      };
      leg.score += scoreRoute(leg);
      legs.push(leg);
    }
  }
  return selectBest(legs, MAX_ROUTE_COUNT);
}

export function getLegSpan({ departure, arrival, origin, destination }: Leg): Span {
  return joinSpans(compact([departure, arrival, origin, destination]));
}

function canFollow(previous: Leg | undefined, leg: Leg): boolean {
  if (!previous) return true;
  return (
    leg.departure.start > (previous.arrival ?? previous.departure).start &&
    leg.origin.start >= previous.destination.start
  );
}

/**
 * Takes at most one leg of each group, so that the legs follow each other in the text and have the highest total
 * score. A value between two legs thus goes to the one that needs it, which makes templates unnecessary.
 */
export function selectLegSequence<TLeg extends Leg>(groups: TLeg[][]): TLeg[] {
  let sequences: { legs: TLeg[]; score: number }[] = [{ legs: [], score: 0 }];
  for (const group of groups) {
    const extensions = group.flatMap((leg) => {
      const best = leg.score > 0 && sequences.find(({ legs }) => canFollow(legs.at(-1), leg));
      return best ? { best, leg, score: best.score + leg.score } : [];
    });
    const extendedSequences = selectBest(extensions, MAX_EXTENSION_COUNT).map(({ best, leg, score }) => ({
      legs: [...best.legs, leg],
      score,
    }));
    sequences = selectBest([...sequences, ...extendedSequences], MAX_SEQUENCE_COUNT);
  }
  return sequences[0]?.legs ?? [];
}
