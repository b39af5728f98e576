import type { IsoTime } from '@business-travel/domain/time';

const DAY_MIN = 24 * 60;

function getMinuteOfDay(time: IsoTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The minutes from `start` to the next occurrence of `end`, on a clock that is `offsetDifferenceMin` ahead. */
export function getDurationMin(start: IsoTime, end: IsoTime, offsetDifferenceMin = 0): number {
  return (getMinuteOfDay(end) - getMinuteOfDay(start) - offsetDifferenceMin + 3 * DAY_MIN) % DAY_MIN;
}

/** The days from the local departure date to the local arrival date, for a journey of less than 24 hours. */
export function getArrivalDayOffset(start: IsoTime, end: IsoTime, offsetDifferenceMin = 0): number {
  const durationMin = getDurationMin(start, end, offsetDifferenceMin);
  return Math.floor((getMinuteOfDay(start) + durationMin + offsetDifferenceMin) / DAY_MIN);
}
