import { compact, uniq, uniqWith } from 'es-toolkit';
import { getDistanceM, isSameMetropolitanArea, type Coordinates, type Location } from '../places';
import { getLocalDate } from '../time';
import {
  deriveStops,
  getEndTime,
  getLastInstant,
  isScheduledTransport,
  listConfirmedSegments,
  listTimelineEvents,
  type Segment,
  type TimelineEvent,
  type TripPlan,
} from '../trips';

export interface NamedPoint extends Coordinates {
  name: string;
}

/** A point around which a trip needs a street map. */
export interface MapAnchor extends NamedPoint {
  timeZone: string;
}

/** Points this close to an anchor lie in its region. */
const ANCHOR_RADIUS_M = 4000;
const MIN_JOURNEY_DISTANCE_M = 50;

/** A leg or a car hire is named by its station or desk, and any other booking by its title. */
export function getLocationName({ type, title }: Segment, location: Location): string {
  if (isScheduledTransport(type)) return location.name ?? location.city.name;
  const name = type === 'car' ? (location.name ?? title) : (title ?? location.name);
  return name ?? location.address ?? location.city.name;
}

function toNamedPoint(segment: Segment, location: Location): NamedPoint | null {
  return location.coordinates && { name: getLocationName(segment, location), ...location.coordinates };
}

/** Each city of a stay, and each hotel, meeting or car desk that is far from those. */
export function listMapAnchors({ trip, segments }: TripPlan): MapAnchor[] {
  const cityAnchors = deriveStops(trip, segments)
    .filter(({ kind }) => kind === 'stay')
    .map(({ city }) => city);
  const segmentAnchors = listConfirmedSegments(segments)
    .filter(({ type }) => !isScheduledTransport(type))
    .flatMap((segment) => {
      const point = toNamedPoint(segment, segment.startLocation);
      return point ? { ...point, timeZone: segment.startTimeZone } : [];
    });
  return uniqWith(
    [...cityAnchors, ...segmentAnchors],
    (first, second) => getDistanceM(first, second) <= ANCHOR_RADIUS_M,
  );
}

export function listTripAirports({ segments }: TripPlan): string[] {
  return uniq(compact(listConfirmedSegments(segments).flatMap((leg) => [leg.depAirport, leg.arrAirport])));
}

/** The day's previous event, or else the traveller's hotel. */
function findOriginEvent(segments: Segment[], event: TimelineEvent): TimelineEvent | undefined {
  const earlierEvents = listTimelineEvents(listConfirmedSegments(segments)).filter(
    ({ segment, occursAt }) => occursAt <= event.occursAt && segment.id !== event.segment.id,
  );
  const previous = earlierEvents.at(-1);
  const arrivalTime =
    previous && isScheduledTransport(previous.segment.type) ? getEndTime(previous.segment) : null;
  if (previous && getLocalDate(arrivalTime ?? previous.time) >= getLocalDate(event.time)) return previous;
  return earlierEvents.findLast(
    ({ segment }) => segment.type === 'hotel' && getLastInstant(segment) >= event.occursAt,
  );
}

/** How the traveller gets to `event`. Null unless both ends are located, distinct and in one city. */
export function findEventJourney(
  segments: Segment[],
  event: TimelineEvent,
): Record<'from' | 'to', NamedPoint> | null {
  const origin = event.edge === 'start' && !event.segment.isCancelled && findOriginEvent(segments, event);
  if (!origin) return null;
  const hasMoved = origin.edge === 'end' || isScheduledTransport(origin.segment.type);
  const location = (hasMoved && origin.segment.endLocation) || origin.segment.startLocation;
  const from = toNamedPoint(origin.segment, location);
  const to = toNamedPoint(event.segment, event.segment.startLocation);
  const isJourney =
    from &&
    to &&
    isSameMetropolitanArea(location.city, event.city) &&
    getDistanceM(from, to) >= MIN_JOURNEY_DISTANCE_M;
  return isJourney ? { from, to } : null;
}
