import { countDaysBetween, type IsoDate } from '@business-travel/domain/time';
import type { DateParts } from '../tag/dates';

/** A traveller can import an itinerary whose first legs are over. */
const MAX_DAYS_IN_PAST = 30;

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Undefined for a day that the month does not have. */
export function formatDate(year: number, { month, day }: DateParts): IsoDate | undefined {
  const isValid = new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
  return isValid ? `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}` : undefined;
}

export function matchesWeekday(date: IsoDate, { weekdays }: Pick<DateParts, 'weekdays'>): boolean {
  return weekdays?.includes(new Date(date).getUTCDay()) ?? true;
}

function isLongPast(date: IsoDate, referenceDate: IsoDate): boolean {
  return countDaysBetween(date, referenceDate) > MAX_DAYS_IN_PAST;
}

/** The first of the ascending `dates` that is not long past, or else the last. */
export function selectUpcomingDate(dates: IsoDate[], referenceDate: IsoDate): IsoDate | undefined {
  return dates.find((date) => !isLongPast(date, referenceDate)) ?? dates.at(-1);
}

/** A date without a year is the next one that falls on the stated weekday. */
export function resolveYear(parts: DateParts, referenceDate: IsoDate): IsoDate | undefined {
  if (parts.year !== undefined) return formatDate(parts.year, parts);
  const referenceYear = getYear(referenceDate);
  const dates = [-1, 0, 1].flatMap((offset) => formatDate(referenceYear + offset, parts) ?? []);
  const datesOnWeekday = dates.filter((date) => matchesWeekday(date, parts));
  return selectUpcomingDate(datesOnWeekday.length > 0 ? datesOnWeekday : dates, referenceDate);
}
