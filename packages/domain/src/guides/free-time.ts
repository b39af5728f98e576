import { range } from 'es-toolkit';
import { isSameMetropolitanArea, type City } from '../places';
import {
  addDays,
  countDaysBetween,
  getDateInZone,
  HOUR_MS,
  MINUTE_MS,
  resolveLocalTime,
  type Instant,
  type IsoDate,
} from '../time';
import {
  deriveStops,
  getLastInstant,
  listConfirmedSegments,
  type Segment,
  type Stop,
  type TripPlan,
} from '../trips';

export interface Interval {
  startAt: Instant;
  endAt: Instant;
}

/** A part of the local day `date`. */
export interface TimeWindow extends Interval {
  date: IsoDate;
  timeZone: string;
}

const DAY_START_TIME = '09:30';
const DAY_END_TIME = '21:00';
const MIN_WINDOW_MS = 3 * HOUR_MS;
const START_STEP_MS = 15 * MINUTE_MS;
const MAX_DAY_COUNT = 14;
const CAR_DESK_MARGIN_MS = 30 * MINUTE_MS;

/** The margins around a segment, and the duration that is assumed when `endAt` is null. */
const BUSY_DURATIONS = {
  flight: { beforeMs: 3 * HOUR_MS, afterMs: 2 * HOUR_MS, defaultMs: 12 * HOUR_MS },
  rail: { beforeMs: HOUR_MS, afterMs: 30 * MINUTE_MS, defaultMs: 4 * HOUR_MS },
  meeting: { beforeMs: 45 * MINUTE_MS, afterMs: 30 * MINUTE_MS, defaultMs: 2 * HOUR_MS },
  activity: { beforeMs: 30 * MINUTE_MS, afterMs: 30 * MINUTE_MS, defaultMs: HOUR_MS },
};

/** Rounds `instant` up to a quarter of an hour. */
export function roundStartInstant(instant: Instant): Instant {
  return Math.ceil(instant / START_STEP_MS) * START_STEP_MS;
}

export function createDayWindow(date: IsoDate, timeZone: string): TimeWindow {
  return {
    date,
    timeZone,
    startAt: resolveLocalTime(date, DAY_START_TIME, timeZone).instant,
    endAt: resolveLocalTime(date, DAY_END_TIME, timeZone).instant,
  };
}

function listBusyIntervals(segment: Segment): Interval[] {
  const { type, startAt, endAt } = segment;
  if (type === 'hotel') return [];
  if (type === 'car') {
    return [startAt, getLastInstant(segment)].map((instant) => ({
      startAt: instant - CAR_DESK_MARGIN_MS,
      endAt: instant + CAR_DESK_MARGIN_MS,
    }));
  }
  const { beforeMs, afterMs, defaultMs } = BUSY_DURATIONS[type];
  return [{ startAt: startAt - beforeMs, endAt: (endAt ?? startAt + defaultMs) + afterMs }];
}

function subtractInterval(windows: TimeWindow[], busy: Interval): TimeWindow[] {
  return windows
    .flatMap((window) => [
      { ...window, endAt: Math.min(window.endAt, busy.startAt) },
      { ...window, startAt: Math.max(window.startAt, busy.endAt) },
    ])
    .filter(({ startAt, endAt }) => startAt < endAt);
}

function listStopWindows(stop: Stop, now: Instant): TimeWindow[] {
  const { timeZone } = stop.city;
  const earliestAt = Math.max(stop.arrivesAt, now);
  const firstDate = getDateInZone(earliestAt, timeZone);
  const dayCount = Math.min(countDaysBetween(firstDate, stop.endDate) + 1, MAX_DAY_COUNT);
  return range(0, dayCount, 1).map((dayIndex) => {
    const day = createDayWindow(addDays(firstDate, dayIndex), timeZone);
    return { ...day, startAt: Math.max(day.startAt, earliestAt), endAt: Math.min(day.endAt, stop.departsAt) };
  });
}

/** The daytime gaps of at least 3 hours after `now` in which the traveller is in `city`, in order. */
export function listFreeWindows({ trip, segments }: TripPlan, city: City, now: Instant): TimeWindow[] {
  const dayWindows = deriveStops(trip, segments)
    .filter((stop) => isSameMetropolitanArea(stop.city, city))
    .flatMap((stop) => listStopWindows(stop, now));
  return listConfirmedSegments(segments)
    .flatMap(listBusyIntervals)
    .reduce(subtractInterval, dayWindows)
    .map((window) => ({ ...window, startAt: roundStartInstant(window.startAt) }))
    .filter(({ startAt, endAt }) => endAt - startAt >= MIN_WINDOW_MS);
}
