import { DAY_MS } from './duration';
import type { Instant, IsoDate } from './schemas';

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export function getUtcDate(instant: Instant): IsoDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: IsoDate, toDate: IsoDate): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** The smallest range that contains both ranges. */
export function mergeDateRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: first.startDate < second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate > second.endDate ? first.endDate : second.endDate,
  };
}

export function containsDateRange(outer: DateRange, inner: DateRange): boolean {
  return outer.startDate <= inner.startDate && inner.endDate <= outer.endDate;
}

/** 0 for overlapping ranges, 1 for ranges on consecutive days. */
export function countDaysApart(first: DateRange, second: DateRange): number {
  return Math.max(
    0,
    countDaysBetween(first.endDate, second.startDate),
    countDaysBetween(second.endDate, first.startDate),
  );
}
