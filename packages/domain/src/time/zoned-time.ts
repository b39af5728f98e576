import { DateTime } from 'luxon';
import { getUtcDate } from './calendar-date';
import { MINUTE_MS } from './duration';
import type { Instant, IsoDate, IsoTime } from './schemas';

/** Display code reads `utcOffsetMin`, so neither the device zone nor its tz database changes a booking time. */
export interface ZonedTime {
  instant: Instant;
  timeZone: string;
  utcOffsetMin: number;
}

function toZonedTime(dateTime: DateTime, timeZone: string): ZonedTime {
  if (!dateTime.isValid) {
    throw new RangeError(`Cannot resolve a time in timeZone (${timeZone}): ${dateTime.invalidExplanation}`);
  }
  return { instant: dateTime.toMillis(), timeZone, utcOffsetMin: dateTime.offset };
}

/** A wall-clock time inside a daylight saving gap moves forward by the length of the gap. */
export function resolveLocalTime(date: IsoDate, time: IsoTime, timeZone: string): ZonedTime {
  return toZonedTime(DateTime.fromISO(`${date}T${time}`, { zone: timeZone }), timeZone);
}

export function getZonedTime(instant: Instant, timeZone: string): ZonedTime {
  return toZonedTime(DateTime.fromMillis(instant, { zone: timeZone }), timeZone);
}

function getWallClockMs({ instant, utcOffsetMin }: ZonedTime): number {
  return instant + utcOffsetMin * MINUTE_MS;
}

export function getLocalDate(zonedTime: ZonedTime): IsoDate {
  return getUtcDate(getWallClockMs(zonedTime));
}

export function getLocalTime(zonedTime: ZonedTime): IsoTime {
  return new Date(getWallClockMs(zonedTime)).toISOString().slice(11, 16);
}

export function getDateInZone(instant: Instant, timeZone: string): IsoDate {
  return getLocalDate(getZonedTime(instant, timeZone));
}
