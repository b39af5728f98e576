import { getDistanceM } from '@business-travel/domain/places';
import { addDays, DAY_MS, type Instant, type IsoDate, type IsoTime } from '@business-travel/domain/time';
import { memoize } from 'es-toolkit';
import { getDatePart, getTimePart, joinLocal, type ParsedSegment } from '../parsed-segment';
import { lookUpAirport, servesSameCity } from '../places/airports';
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

/** Returns a function that describes the route between two airports on `date`, and computes each only once. */
export function createRouteLookup(date: IsoDate): (originCode: string, destinationCode: string) => Route {
  const noon = Date.parse(`${date}T12:00Z`);
  const getOffsetMin = memoize((timeZone: string) => getUtcOffsetMin(noon, timeZone));
  const getRoutesFrom = memoize((originCode: string) =>
    memoize((destinationCode: string): Route => {
      const [origin, destination] = [lookUpAirport(originCode), lookUpAirport(destinationCode)];
      const isWithinCity = servesSameCity(originCode, destinationCode);
      if (!origin || !destination)
        return { isWithinCity, distanceM: undefined, offsetDifferenceMin: 0, timeZones: [], noon };
      const [startZone, endZone] = [origin.city.timeZone, destination.city.timeZone];
      const offsetDifferenceMin = startZone === endZone ? 0 : getOffsetMin(endZone) - getOffsetMin(startZone);
      return {
        isWithinCity,
        distanceM: getDistanceM(origin, destination),
        offsetDifferenceMin,
        timeZones: [startZone, endZone],
        noon,
      };
    }),
  );
  return (originCode, destinationCode) => getRoutesFrom(originCode)(destinationCode);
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
  const route = createRouteLookup(date)(flight.depAirport ?? '', flight.arrAirport ?? '');
  return joinLocal(addDays(date, getFlightDayOffset(route, startTime, endTime)), endTime);
}
