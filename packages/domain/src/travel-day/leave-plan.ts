import { maxBy } from 'es-toolkit';
import { isInternational, type Flight } from '../flights';
import { getDistanceM, isSameMetropolitanArea, type Coordinates } from '../places';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '../time';
import { getLastInstant, isScheduledTransport, type Segment } from '../trips';
import { isWaitStale, type AirportWait } from '../waits';
import { estimateDriveMs } from './drive-estimate';
import type { Itinerary } from './itinerary';

export interface AirportJourney {
  /** The hotel, meeting or activity at `from`. Null when `from` is the city centre. */
  originName: string | null;
  from: Coordinates;
  to: Coordinates;
}

export interface LeavePlan {
  leaveAt: Instant;
  originName: string | null;
  travelMs: number;
  /** False when `travelMs` is estimated from the straight-line distance. */
  hasRoute: boolean;
  securityMs: number;
  /** Null when `securityMs` is the default. */
  wait: AirportWait | null;
  /** For bag drop, passport control, the walk to the gate and boarding. */
  marginMs: number;
}

const MAX_CONNECTION_MS = 8 * HOUR_MS;
const MAX_APPOINTMENT_LEAD_MS = 6 * HOUR_MS;
const MAX_ORIGIN_DISTANCE_M = 150_000;
const DEFAULT_SECURITY_MS = 25 * MINUTE_MS;
const DOMESTIC_MARGIN_MS = 60 * MINUTE_MS;
const INTERNATIONAL_MARGIN_MS = 90 * MINUTE_MS;

function listEarlierSegments({ segments }: Itinerary, flight: Flight): Segment[] {
  const index = segments.findIndex(({ id }) => id === flight.segment.id);
  return segments.slice(0, index).filter(({ isCancelled }) => !isCancelled);
}

/** True when a flight or train brings the traveller straight to `flight`. */
export function isConnectingFlight(itinerary: Itinerary, flight: Flight): boolean {
  const previous = listEarlierSegments(itinerary, flight).findLast(
    ({ type }) => type !== 'hotel' && type !== 'car',
  );
  if (!previous?.endLocation || !isScheduledTransport(previous.type)) return false;
  return (
    isSameMetropolitanArea(previous.endLocation.city, flight.segment.startLocation.city) &&
    flight.scheduledDepartureAt - getLastInstant(previous) <= MAX_CONNECTION_MS
  );
}

function findOrigin(itinerary: Itinerary, flight: Flight): Segment | undefined {
  const nearbySegments = listEarlierSegments(itinerary, flight).filter(
    ({ startLocation }) =>
      getDistanceM(startLocation.city, flight.segment.startLocation.city) <= MAX_ORIGIN_DISTANCE_M,
  );
  function findLatest(types: Segment['type'][], maxLeadMs: number): Segment | undefined {
    const candidates = nearbySegments.filter(
      (segment) =>
        types.includes(segment.type) && flight.scheduledDepartureAt - getLastInstant(segment) <= maxLeadMs,
    );
    return maxBy(candidates, getLastInstant);
  }
  return findLatest(['meeting', 'activity'], MAX_APPOINTMENT_LEAD_MS) ?? findLatest(['hotel'], DAY_MS);
}

/** Starts at the last appointment, else the hotel, else the city centre. Null for a connecting or cancelled flight. */
export function findAirportJourney(itinerary: Itinerary, flight: Flight): AirportJourney | null {
  if (flight.status === 'cancelled' || isConnectingFlight(itinerary, flight)) return null;
  const airport = flight.segment.startLocation;
  const to = airport.coordinates ?? airport.city;
  const origin = findOrigin(itinerary, flight);
  if (origin?.startLocation.coordinates)
    return { originName: origin.title, from: origin.startLocation.coordinates, to };
  return { originName: null, from: (origin?.startLocation ?? airport).city, to };
}

export function buildLeavePlan(
  flight: Flight,
  { originName, from, to }: AirportJourney,
  { routeDurationMs, wait }: { routeDurationMs: number | null; wait: AirportWait | null },
  now: Instant,
): LeavePlan {
  const freshWait = wait && !isWaitStale(wait, now) ? wait : null;
  const travelMs = Math.ceil((routeDurationMs ?? estimateDriveMs(from, to)) / MINUTE_MS) * MINUTE_MS;
  const securityMs = freshWait ? freshWait.minutes * MINUTE_MS : DEFAULT_SECURITY_MS;
  const marginMs = isInternational(flight.segment) ? INTERNATIONAL_MARGIN_MS : DOMESTIC_MARGIN_MS;
  return {
    leaveAt: flight.departsAt - marginMs - securityMs - travelMs,
    originName,
    travelMs,
    hasRoute: routeDurationMs !== null,
    securityMs,
    wait: freshWait,
    marginMs,
  };
}
