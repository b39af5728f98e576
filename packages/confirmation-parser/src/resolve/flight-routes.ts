import { getDistanceM } from '@business-travel/domain/places';
import { addDays, DAY_MS, type Instant, type IsoDate, type IsoTime } from '@business-travel/domain/time';
import { getDatePart, getTimePart, joinLocal, type ParsedSegment } from '../parsed-segment';
import { isSameCity, lookUpAirport } from '../places/airports';
import { getArrivalDayOffset, getDurationMin } from './durations';
import { getUtcOffsetMin } from './utc-offset';

export interface Route {
  isWithinCity: boolean;
  /** Undefined if the reference data lacks one of the airports. */
  distanceM: number | undefined;
  /** How far the destination's clock is ahead of the origin's. */
  offsetDifferenceMin: number;
  timeZones: string[];
  /** The instant at which `offsetDifferenceMin` applies. */
  noon: Instant;
}

const MAX_SPEED_M_PER_MIN = 20_000;
const MIN_SPEED_M_PER_MIN = 9_500;
const MAX_GROUND_TIME_MIN = 80;
/** A flight can stop on the way under one number. */
const MAX_STOP_TIME_MIN = 240;
const MAX_UNKNOWN_ROUTE_DURATION_MIN = 18 * 60;
const CLOCK_CHANGE_MIN = 60;
const NIGHT_END = '05:00';

/** The route between two airports on the day of `noon`. */
export function getRoute(originCode: string, destinationCode: string, noon: Instant): Route {
  const origin = lookUpAirport(originCode);
  const destination = lookUpAirport(destinationCode);
  if (!origin || !destination) {
    const isWithinCity = originCode === destinationCode;
    return { isWithinCity, distanceM: undefined, offsetDifferenceMin: 0, timeZones: [], noon };
  }
  const distanceM = getDistanceM(origin, destination);
  const [startZone, endZone] = [origin.city.timeZone, destination.city.timeZone];
  return {
    isWithinCity: isSameCity(origin, destination, distanceM),
    distanceM,
    offsetDifferenceMin:
      startZone === endZone ? 0 : getUtcOffsetMin(noon, endZone) - getUtcOffsetMin(noon, startZone),
    timeZones: [startZone, endZone],
    noon,
  };
}

export function getUtcNoon(date: IsoDate): Instant {
  return Date.parse(date) + DAY_MS / 2;
}

export function classifyFlightDuration(
  { distanceM }: Route,
  durationMin: number,
): 'plausible' | 'unknown' | 'tooLong' | 'impossible' {
  if (distanceM === undefined)
    return durationMin > 0 && durationMin <= MAX_UNKNOWN_ROUTE_DURATION_MIN ? 'unknown' : 'impossible';
  const excessMin = durationMin - distanceM / MIN_SPEED_M_PER_MIN - MAX_GROUND_TIME_MIN;
  if (durationMin < distanceM / MAX_SPEED_M_PER_MIN || excessMin > MAX_STOP_TIME_MIN) return 'impossible';
  return excessMin > 0 ? 'tooLong' : 'plausible';
}

function isNearClockChange({ timeZones, noon }: Route): boolean {
  return timeZones.some(
    (timeZone) => getUtcOffsetMin(noon - DAY_MS, timeZone) !== getUtcOffsetMin(noon + DAY_MS, timeZone),
  );
}

/** On the night of a clock change, a flight can seem an hour too short to be possible. */
export function getOffsetDifferenceMin(route: Route, startTime: IsoTime, endTime: IsoTime): number {
  const { offsetDifferenceMin } = route;
  const spansClockChange =
    (startTime < NIGHT_END || endTime < NIGHT_END) &&
    classifyFlightDuration(route, getDurationMin(startTime, endTime, offsetDifferenceMin)) === 'impossible' &&
    isNearClockChange(route);
  return spansClockChange ? offsetDifferenceMin - CLOCK_CHANGE_MIN : offsetDifferenceMin;
}

export function getFlightDayOffset(route: Route, startTime: IsoTime, endTime: IsoTime): number {
  return getArrivalDayOffset(startTime, endTime, getOffsetDifferenceMin(route, startTime, endTime));
}

/** Dates the arrival by the airports' zones, which covers overnight flights and the date line. */
export function resolveFlightEnd(flight: ParsedSegment, endTime: IsoTime | undefined): string | undefined {
  const [date, startTime] = [getDatePart(flight.startLocal), getTimePart(flight.startLocal)];
  if (!date || !startTime || !endTime) return undefined;
  const route = getRoute(flight.depAirport ?? '', flight.arrAirport ?? '', getUtcNoon(date));
  return joinLocal(addDays(date, getFlightDayOffset(route, startTime, endTime)), endTime);
}
