import { range, uniqBy } from 'es-toolkit';
import type { City } from '../places';
import {
  addDays,
  countDaysBetween,
  HOUR_MS,
  resolveLocalTime,
  type DateRange,
  type Instant,
  type IsoDate,
} from '../time';
import { deriveStops, getSegmentDateRange, listConfirmedSegments, type Stop, type TripPlan } from '../trips';

/** Consecutive nights without a hotel. `startDate` is the missing check-in and `endDate` the missing check-out. */
export interface HotelGap extends DateRange {
  city: City;
}

/** A traveller who is in a city at this local time spends the night there. */
const NIGHT_TIME = '03:00';
const MIN_OVERNIGHT_STOP_MS = 8 * HOUR_MS;
const MAX_NIGHT_COUNT = 366;

/** Each night has the date of its evening. */
function listRemainingNights(stop: Stop, now: Instant): IsoDate[] {
  if (stop.departsAt - stop.arrivesAt < MIN_OVERNIGHT_STOP_MS) return [];
  const dayCount = Math.min(countDaysBetween(stop.startDate, stop.endDate), MAX_NIGHT_COUNT);
  return range(-1, dayCount)
    .map((dayOffset) => addDays(stop.startDate, dayOffset))
    .filter((date) => {
      const { instant } = resolveLocalTime(addDays(date, 1), NIGHT_TIME, stop.city.timeZone);
      return instant > Math.max(stop.arrivesAt, now) && instant < stop.departsAt;
    });
}

export function listHotelGaps({ trip, segments }: TripPlan, now: Instant): HotelGap[] {
  const stays = listConfirmedSegments(segments)
    .filter(({ type }) => type === 'hotel')
    .map(getSegmentDateRange);
  const nights = deriveStops(trip, segments)
    .flatMap((stop) => listRemainingNights(stop, now).map((date) => ({ date, city: stop.city })))
    .filter(
      ({ date }) =>
        date >= trip.startDate &&
        !stays.some(({ startDate, endDate }) => startDate <= date && date < endDate),
    );

  const gaps: HotelGap[] = [];
  for (const { date, city } of uniqBy(nights, (night) => night.date)) {
    const gap = gaps.at(-1);
    if (gap?.endDate === date && gap.city === city) gap.endDate = addDays(date, 1);
    else gaps.push({ city, startDate: date, endDate: addDays(date, 1) });
  }
  return gaps;
}
