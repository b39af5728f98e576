import { getDistanceM, type Airport } from '@business-travel/domain/places';
import { addDays, resolveLocalTime, type IsoTime } from '@business-travel/domain/time';
import { getDatePart, getTimePart, joinLocal, type ParsedSegment } from '../parsed-segment';
import { lookUpAirport } from '../tag/airport-lookup';

const DAY_MIN = 24 * 60;
const MAX_SPEED_M_PER_MIN = 19_000;
const MIN_SPEED_M_PER_MIN = 9_500;
const MAX_GROUND_TIME_MIN = 80;

/** The minutes from `start` to the next occurrence of `end`, on a clock that is `offsetDifferenceMin` ahead. */
export function getDurationMin(start: IsoTime, end: IsoTime, offsetDifferenceMin = 0): number {
  return (getMinuteOfDay(end) - getMinuteOfDay(start) - offsetDifferenceMin + 3 * DAY_MIN) % DAY_MIN;
}

function getMinuteOfDay(time: IsoTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The days from the local departure date to the local arrival date, for a journey of less than 24 hours. */
export function getArrivalDayOffset(start: IsoTime, end: IsoTime, offsetDifferenceMin = 0): number {
  const durationMin = getDurationMin(start, end, offsetDifferenceMin);
  return Math.floor((getMinuteOfDay(start) + durationMin + offsetDifferenceMin) / DAY_MIN);
}

export function classifyFlightDuration(
  origin: Airport,
  destination: Airport,
  durationMin: number,
): 'tooShort' | 'plausible' | 'tooLong' {
  const distanceM = getDistanceM(origin, destination);
  if (durationMin < distanceM / MAX_SPEED_M_PER_MIN) return 'tooShort';
  return durationMin > distanceM / MIN_SPEED_M_PER_MIN + MAX_GROUND_TIME_MIN ? 'tooLong' : 'plausible';
}

/** Dates the arrival by the airports' zones, which covers overnight flights and the date line. */
export function resolveFlightEnd(flight: ParsedSegment, endTime: IsoTime | undefined): string | undefined {
  const [date, startTime] = [getDatePart(flight.startLocal), getTimePart(flight.startLocal)];
  if (!date || !startTime || !endTime) return undefined;
  const [origin, destination] = [lookUpAirport(flight.depAirport), lookUpAirport(flight.arrAirport)];
  const offsetDifferenceMin =
    origin && destination
      ? resolveLocalTime(date, endTime, destination.city.timeZone).utcOffsetMin -
        resolveLocalTime(date, startTime, origin.city.timeZone).utcOffsetMin
      : 0;
  return joinLocal(addDays(date, getArrivalDayOffset(startTime, endTime, offsetDifferenceMin)), endTime);
}
