import { getCheckInState, getFlightStage, type Flight } from '../flights';
import { isSameMetropolitanArea } from '../places';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '../time';
import {
  findNextEvent,
  getLastInstant,
  isScheduledTransport,
  type Segment,
  type TimelineEvent,
} from '../trips';
import type { Itinerary } from './itinerary';
import { isConnectingFlight, type LeavePlan } from './leave-plan';

export interface TravelDay extends Itinerary {
  /** By segment id. A connecting or cancelled flight has none. */
  leavePlans: Record<string, LeavePlan>;
  /** The flights that have a boarding pass. */
  checkedInSegmentIds: string[];
}

export type FlightPhase =
  | 'upcoming'
  | 'checkInOpen'
  | 'leaveBy'
  | 'leaveNow'
  | 'atAirport'
  | 'connecting'
  | 'boarding'
  | 'inAir'
  | 'disrupted';

export type NextStep =
  | { phase: FlightPhase; flight: Flight }
  | { phase: 'landed'; flight: Flight; hotel: Segment | null }
  | { phase: 'event'; event: TimelineEvent };

const BOARDING_LEAD_MS = 30 * MINUTE_MS;
const LEAVE_BY_LEAD_MS = 6 * HOUR_MS;
/** This close to the time to leave, the flight outranks any other event. */
const URGENT_LEAD_MS = HOUR_MS;
const LANDED_DURATION_MS = 90 * MINUTE_MS;
const DISRUPTION_DURATION_MS = 6 * HOUR_MS;

function getFlightPhase(day: TravelDay, flight: Flight, now: Instant): FlightPhase {
  if (getFlightStage(flight, now) === 'inAir') return 'inAir';
  if (flight.status === 'boarding' || now >= flight.departsAt - BOARDING_LEAD_MS) return 'boarding';
  const leavePlan = day.leavePlans[flight.segment.id];
  if (!leavePlan) return 'connecting';
  if (now >= leavePlan.leaveAt + leavePlan.travelMs) return 'atAirport';
  if (now >= leavePlan.leaveAt) return 'leaveNow';
  if (now >= leavePlan.leaveAt - LEAVE_BY_LEAD_MS) return 'leaveBy';
  const needsCheckIn =
    getCheckInState(flight, now) === 'open' && !day.checkedInSegmentIds.includes(flight.segment.id);
  return needsCheckIn ? 'checkInOpen' : 'upcoming';
}

function hasReplacement({ segments }: Itinerary, { segment, departsAt }: Flight): boolean {
  return segments.some(
    ({ type, isCancelled, startAt, startLocation }) =>
      isScheduledTransport(type) &&
      !isCancelled &&
      Math.abs(startAt - departsAt) < 2 * DAY_MS &&
      isSameMetropolitanArea(startLocation.city, segment.startLocation.city),
  );
}

/** A cancellation counts once the flight would be the next event, or a day before it, until the traveller rebooks. */
function isDisrupted(day: TravelDay, flight: Flight, nextEventAt: Instant, now: Instant): boolean {
  if (now > flight.arrivesAt + DISRUPTION_DURATION_MS) return false;
  if (flight.status === 'diverted') {
    return !day.flights.some(
      ({ departsAt }) => departsAt > flight.arrivesAt && now >= departsAt - URGENT_LEAD_MS,
    );
  }
  return (
    flight.status === 'cancelled' &&
    flight.departsAt <= Math.max(now + DAY_MS, nextEventAt) &&
    !hasReplacement(day, flight)
  );
}

function isUrgent(day: TravelDay, flight: Flight, now: Instant): boolean {
  const actionAt = day.leavePlans[flight.segment.id]?.leaveAt ?? flight.departsAt;
  return getFlightStage(flight, now) === 'inAir' || now >= actionAt - URGENT_LEAD_MS;
}

function findHotelAfter({ segments }: Itinerary, { arrivesAt }: Flight): Segment | null {
  const hotels = segments.filter(
    (segment) => segment.type === 'hotel' && !segment.isCancelled && getLastInstant(segment) > arrivesAt,
  );
  return hotels.find(({ startAt }) => Math.abs(startAt - arrivesAt) < DAY_MS) ?? null;
}

/** What the traveller should attend to at `now`. It needs no fresh data, so it advances offline. */
export function findNextStep(day: TravelDay, now: Instant): NextStep | null {
  const operatingFlights = day.flights.filter(({ status }) => status !== 'cancelled');
  const arrivedFlights = operatingFlights.filter((flight) => getFlightStage(flight, now) === 'arrived');
  const remainingSegments = day.segments.filter(
    ({ id }) => !arrivedFlights.some(({ segment }) => segment.id === id),
  );
  const event = findNextEvent(remainingSegments, now);

  const disruptedFlight = day.flights.find((flight) =>
    isDisrupted(day, flight, event?.occursAt ?? Infinity, now),
  );
  if (disruptedFlight) return { phase: 'disrupted', flight: disruptedFlight };

  const flight = operatingFlights.find((candidate) => !arrivedFlights.includes(candidate));
  const flightStep = flight ? { phase: getFlightPhase(day, flight, now), flight } : null;
  const isFlightNext = !event || event.segment.type === 'flight';
  if (flight && (isUrgent(day, flight, now) || (isFlightNext && isConnectingFlight(day, flight))))
    return flightStep;

  const landedFlight = arrivedFlights.findLast(({ arrivesAt }) => now < arrivesAt + LANDED_DURATION_MS);
  const isAppointmentNear = event && event.segment.type !== 'hotel' && now >= event.occursAt - URGENT_LEAD_MS;
  if (landedFlight && !isAppointmentNear)
    return { phase: 'landed', flight: landedFlight, hotel: findHotelAfter(day, landedFlight) };

  if (isFlightNext) return flightStep;
  const isCheckOutBeforeFlight =
    event.edge === 'end' && (flightStep?.phase === 'checkInOpen' || flightStep?.phase === 'leaveBy');
  return isCheckOutBeforeFlight ? flightStep : { phase: 'event', event };
}
