import { clamp } from 'es-toolkit';
import { getZonedTime, MINUTE_MS, type Instant, type ZonedTime } from '../time';
import { getEndTime, getStartTime, type Segment } from '../trips';
import {
  findFlightKey,
  getFlightDurationMs,
  isAwaitingDeparture,
  type FlightInfo,
  type FlightStatus,
  type FlightStatusRecord,
} from './flight-status';

export interface FlightEnd<TTime extends ZonedTime | null = ZonedTime | null> {
  bookedTime: TTime;
  /** The actual, estimated, scheduled or booked time: the first that is known. */
  expectedTime: TTime;
  /** Against the airline's current schedule. Negative when early. */
  delayMs: number;
  terminal: string | null;
  gate: string | null;
}

/** A flight segment combined with its live data, if there is any. */
export interface Flight extends Pick<
  FlightStatusRecord,
  'info' | 'fetchedAt' | 'previousGate' | 'isUnavailable'
> {
  segment: Segment;
  status: FlightStatus;
  scheduledDepartureAt: Instant;
  departure: FlightEnd<ZonedTime>;
  arrival: FlightEnd;
  departsAt: Instant;
  /** Estimated from the distance when `arrival.expectedTime` is null. */
  arrivesAt: Instant;
}

export type FlightStage = 'beforeDeparture' | 'inAir' | 'arrived';

/** Newer data outranks the clock. With older data, as on a phone that is offline, the clock decides. */
const MAX_FRESH_AGE_MS = 10 * MINUTE_MS;

function moveTime(time: ZonedTime, instant: Instant): ZonedTime {
  return instant === time.instant ? time : getZonedTime(instant, time.timeZone);
}

function resolveDeparture(segment: Segment, movement?: FlightInfo['departure']): FlightEnd<ZonedTime> {
  const bookedTime = getStartTime(segment);
  const scheduledAt = movement?.scheduledAt ?? segment.startAt;
  const expectedAt = movement?.estimatedAt ?? scheduledAt;
  return {
    bookedTime,
    expectedTime: moveTime(bookedTime, expectedAt),
    delayMs: expectedAt - scheduledAt,
    terminal: movement?.terminal ?? segment.depTerminal,
    gate: movement?.gate ?? null,
  };
}

/** Without an estimate that follows the departure, the arrival moves by the departure's delay. */
function resolveArrival(
  segment: Segment,
  departure: FlightEnd<ZonedTime>,
  movement?: FlightInfo['arrival'],
): FlightEnd {
  const bookedTime = getEndTime(segment);
  const terminalAndGate = {
    terminal: movement?.terminal ?? segment.arrTerminal,
    gate: movement?.gate ?? null,
  };
  const scheduledAt = movement?.scheduledAt ?? segment.endAt;
  if (scheduledAt === null)
    return { ...terminalAndGate, bookedTime, expectedTime: null, delayMs: departure.delayMs };

  const estimatedAt = movement?.estimatedAt ?? 0;
  const expectedAt =
    estimatedAt > departure.expectedTime.instant ? estimatedAt : scheduledAt + departure.delayMs;
  const expectedTime = bookedTime
    ? moveTime(bookedTime, expectedAt)
    : getZonedTime(expectedAt, segment.endTimeZone);
  return { ...terminalAndGate, bookedTime, expectedTime, delayMs: expectedAt - scheduledAt };
}

export function resolveFlight(segment: Segment, statusRecord?: FlightStatusRecord | null): Flight {
  const record = statusRecord?.flightKey === findFlightKey(segment) ? statusRecord : null;
  const info = record?.info ?? null;
  // The first leg of a through flight lands at an airport where the traveller stays on board.
  const endsAtDestination = info?.arrival.airport === segment.arrAirport;
  const departure = resolveDeparture(segment, info?.departure);
  const arrival = resolveArrival(segment, departure, endsAtDestination ? info?.arrival : undefined);
  const status = info?.status ?? 'scheduled';
  const journeyStatus = status === 'landed' && !endsAtDestination ? 'departed' : status;
  const departsAt = departure.expectedTime.instant;
  return {
    segment,
    info,
    status: segment.isCancelled ? 'cancelled' : journeyStatus,
    scheduledDepartureAt: departsAt - departure.delayMs,
    departure,
    arrival,
    departsAt,
    arrivesAt: arrival.expectedTime?.instant ?? departsAt + getFlightDurationMs(segment),
    fetchedAt: record?.fetchedAt ?? null,
    previousGate: record?.previousGate ?? null,
    isUnavailable: record?.isUnavailable ?? false,
  };
}

export function getFlightStage(
  { status, info, fetchedAt, departsAt, arrivesAt }: Flight,
  now: Instant,
): FlightStage {
  if (status === 'cancelled') return 'beforeDeparture';
  if (status === 'landed' || (status === 'diverted' && info?.hasLanded)) return 'arrived';
  const reportedStage = isAwaitingDeparture(status) ? 'beforeDeparture' : 'inAir';
  const isFresh = info?.isLive && fetchedAt !== null && now - fetchedAt <= MAX_FRESH_AGE_MS;
  if (isFresh || now < departsAt) return reportedStage;
  return now < arrivesAt ? 'inAir' : 'arrived';
}

/** The elapsed share of the flight time, from 0 to 1. */
export function getFlightProgress(flight: Flight, now: Instant): number {
  const stage = getFlightStage(flight, now);
  if (stage !== 'inAir') return stage === 'arrived' ? 1 : 0;
  return clamp((now - flight.departsAt) / Math.max(flight.arrivesAt - flight.departsAt, 1), 0, 1);
}

export function isInternational({ startLocation, endLocation }: Segment): boolean {
  return endLocation !== null && startLocation.city.countryCode !== endLocation.city.countryCode;
}
