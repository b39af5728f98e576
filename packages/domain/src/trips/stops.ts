import { sortBy } from 'es-toolkit';
import { isSameMetropolitanArea, type City } from '../places';
import { getDateInZone, HOUR_MS, resolveLocalTime, type DateRange, type Instant } from '../time';
import { isScheduledTransport, type SegmentContent } from './segment';
import { getLastInstant, listConfirmedSegments } from './segment-times';
import { getDestination, type Trip } from './trip';

/** A city where the traveller is during the trip, with local dates. The city they set out from is not one. */
export interface Stop extends DateRange {
  city: City;
  kind: 'stay' | 'layover';
  arrivesAt: Instant;
  departsAt: Instant;
}

/** Consecutive segment ends in one metropolitan area. */
export interface Visit {
  city: City;
  firstAt: Instant;
  lastAt: Instant;
  hasArrival: boolean;
  hasDeparture: boolean;
  hasLocalSegment: boolean;
}

const MAX_LAYOVER_MS = 24 * HOUR_MS;

function createVisit(city: City, instant: Instant): Visit {
  return {
    city,
    firstAt: instant,
    lastAt: instant,
    hasArrival: false,
    hasDeparture: false,
    hasLocalSegment: false,
  };
}

function mergeVisits(first: Visit, second: Visit): Visit {
  return {
    city: first.city,
    firstAt: Math.min(first.firstAt, second.firstAt),
    lastAt: Math.max(first.lastAt, second.lastAt),
    hasArrival: first.hasArrival || second.hasArrival,
    hasDeparture: first.hasDeparture || second.hasDeparture,
    hasLocalSegment: first.hasLocalSegment || second.hasLocalSegment,
  };
}

function listTransportVisits(legs: SegmentContent[]): Visit[] {
  const visits: Visit[] = [];
  for (const leg of legs) {
    const departure = { ...createVisit(leg.startLocation.city, leg.startAt), hasDeparture: true };
    const previous = visits.at(-1);
    if (previous && isSameMetropolitanArea(previous.city, departure.city)) {
      visits[visits.length - 1] = mergeVisits(previous, departure);
    } else {
      visits.push(departure);
    }
    const arrivalCity = (leg.endLocation ?? leg.startLocation).city;
    visits.push({ ...createVisit(arrivalCity, getLastInstant(leg)), hasArrival: true });
  }
  return visits;
}

function listLocalVisits(segment: SegmentContent): Visit[] {
  const start = { ...createVisit(segment.startLocation.city, segment.startAt), hasLocalSegment: true };
  if (!segment.endLocation) return [{ ...start, lastAt: getLastInstant(segment) }];
  return [
    start,
    { ...createVisit(segment.endLocation.city, getLastInstant(segment)), hasLocalSegment: true },
  ];
}

function getGapMs(first: Visit, second: Visit): number {
  return Math.max(first.firstAt - second.lastAt, second.firstAt - first.lastAt);
}

/**
 * Adds `local` to the nearest visit of the same city. An arrival or departure keeps its time, because
 * check-in and check-out times do not say when the traveller is there.
 */
function addLocalVisit(visits: Visit[], local: Visit): Visit[] {
  const candidates = visits.filter((visit) => isSameMetropolitanArea(visit.city, local.city));
  const [nearest] = sortBy(candidates, [(visit) => getGapMs(visit, local)]);
  if (!nearest) return [...visits, local];
  const merged = mergeVisits(nearest, local);
  const firstAt = nearest.hasArrival ? nearest.firstAt : merged.firstAt;
  const lastAt = nearest.hasDeparture ? nearest.lastAt : merged.lastAt;
  return visits.map((visit) => (visit === nearest ? { ...merged, firstAt, lastAt } : visit));
}

/** The visits in order, without the departure from home and the return to it. */
export function listVisits(segments: SegmentContent[]): Visit[] {
  const confirmedSegments = listConfirmedSegments(segments);
  const transportVisits = listTransportVisits(
    confirmedSegments.filter(({ type }) => isScheduledTransport(type)),
  );
  const localVisits = confirmedSegments
    .filter(({ type }) => !isScheduledTransport(type))
    .flatMap(listLocalVisits);
  const visits = sortBy(localVisits.reduce(addLocalVisit, transportVisits), ['firstAt']);

  const origin = visits[0];
  const last = visits.at(-1);
  if (!origin || !last || origin.hasLocalSegment) return visits;
  const returnsHome = !last.hasLocalSegment && isSameMetropolitanArea(last.city, origin.city);
  return visits.slice(1, returnsHome ? -1 : undefined);
}

export function isLayover(visit: Visit): boolean {
  const isShort = visit.lastAt - visit.firstAt < MAX_LAYOVER_MS;
  return isShort && visit.hasArrival && visit.hasDeparture && !visit.hasLocalSegment;
}

function createStop(city: City, kind: Stop['kind'], arrivesAt: Instant, departsAt: Instant): Stop {
  const startDate = getDateInZone(arrivesAt, city.timeZone);
  return { city, kind, arrivesAt, departsAt, startDate, endDate: getDateInZone(departsAt, city.timeZone) };
}

/**
 * The stops in order of arrival. Where no flight or train gives the time, a stop lasts from the previous
 * visit to the next one, or to the trip's bounds. The destination is always a stop.
 */
export function deriveStops(trip: Trip, segments: SegmentContent[]): Stop[] {
  const destination = getDestination(trip);
  const visits = listVisits(segments);
  const getTripStartAt = (city: City): Instant =>
    resolveLocalTime(trip.startDate, '00:00', city.timeZone).instant;
  const getTripEndAt = (city: City): Instant =>
    resolveLocalTime(trip.endDate, '23:59', city.timeZone).instant;

  const stops = visits.map((visit, index) => {
    const earliestAt = Math.min(visit.firstAt, visits[index - 1]?.lastAt ?? getTripStartAt(visit.city));
    const latestAt = Math.max(visit.lastAt, visits[index + 1]?.firstAt ?? getTripEndAt(visit.city));
    const isDestination = isSameMetropolitanArea(visit.city, destination);
    return createStop(
      isDestination ? destination : visit.city,
      isLayover(visit) && !isDestination ? 'layover' : 'stay',
      visit.hasArrival ? visit.firstAt : earliestAt,
      visit.hasDeparture ? visit.lastAt : latestAt,
    );
  });
  if (stops.some((stop) => stop.city === destination)) return stops;
  const destinationStop = createStop(
    destination,
    'stay',
    getTripStartAt(destination),
    getTripEndAt(destination),
  );
  return sortBy([destinationStop, ...stops], ['arrivesAt']);
}

/** The city of the last stop reached by `now`, or the destination before the first arrival. */
export function getCurrentCity(trip: Trip, stops: Stop[], now: Instant): City {
  return stops.findLast((stop) => stop.arrivesAt <= now)?.city ?? getDestination(trip);
}
