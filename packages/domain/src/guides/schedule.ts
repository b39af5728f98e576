import { getDistanceM, type Coordinates } from '../places';
import { HOUR_MS, MINUTE_MS, resolveLocalTime, type Instant } from '../time';
import type { Interval, TimeWindow } from './free-time';
import type { LocatedPlace } from './guide';

/** A position in a day's sequence. Its stop starts between `earliestAt` and `latestAt`. */
export interface TimeSlot {
  kind: 'sight' | 'lunch' | 'dinner';
  earliestAt: Instant;
  latestAt: Instant;
}

export interface Transfer {
  mode: 'walk' | 'ride';
  distanceM: number;
  durationMs: number;
}

export interface ItineraryStop extends Interval {
  kind: TimeSlot['kind'];
  place: LocatedPlace;
  /** From the previous stop. Null for the first stop of a day. */
  transfer: Transfer | null;
  /** The time since the previous stop that `transfer` does not use. */
  precedingFreeMs: number;
}

const STOP_DURATION_MS = HOUR_MS;
const TYPICAL_TRANSFER_MS = 15 * MINUTE_MS;
const TRANSFER_STEP_MIN = 5;
/** The assumed ratio of street distance to great-circle distance. */
const DETOUR_FACTOR = 1.3;
const MAX_WALK_M = 2400;
const WALK_M_PER_MIN = 80;
const RIDE_M_PER_MIN = 400;
const RIDE_WAIT_MIN = 10;

function estimateTransfer(from: Coordinates, to: Coordinates): Transfer {
  const distanceM = getDistanceM(from, to) * DETOUR_FACTOR;
  const mode = distanceM <= MAX_WALK_M ? 'walk' : 'ride';
  const durationMin =
    mode === 'walk' ? distanceM / WALK_M_PER_MIN : RIDE_WAIT_MIN + distanceM / RIDE_M_PER_MIN;
  return {
    mode,
    distanceM,
    durationMs: Math.ceil(durationMin / TRANSFER_STEP_MIN) * TRANSFER_STEP_MIN * MINUTE_MS,
  };
}

/** The sequence of sights and meals that fits `window`, assuming typical transfers. */
export function listTimeSlots(window: TimeWindow, maxStopCount: number, maxSightCount: number): TimeSlot[] {
  const getInstant = (time: string): Instant => resolveLocalTime(window.date, time, window.timeZone).instant;
  const sight: TimeSlot = { kind: 'sight', earliestAt: window.startAt, latestAt: getInstant('18:30') };
  const meals: TimeSlot[] = [
    { kind: 'lunch', earliestAt: getInstant('12:00'), latestAt: getInstant('14:00') },
    { kind: 'dinner', earliestAt: getInstant('18:30'), latestAt: getInstant('20:00') },
  ];
  const slots: TimeSlot[] = [];
  const lastStartAt = window.endAt - STOP_DURATION_MS;
  for (
    let startAt = window.startAt;
    startAt <= lastStartAt;
    startAt += STOP_DURATION_MS + TYPICAL_TRANSFER_MS
  ) {
    const dueMeal = meals.find(
      (meal) =>
        !slots.includes(meal) && startAt + TYPICAL_TRANSFER_MS >= meal.earliestAt && startAt <= meal.latestAt,
    );
    const sightCount = slots.filter((slot) => slot === sight).length;
    if (dueMeal) slots.push(dueMeal);
    else if (startAt <= sight.latestAt && sightCount < maxSightCount) slots.push(sight);
  }
  return slots.slice(0, maxStopCount);
}

/** Gives each slot its time. A slot without a `place` stays free, and a stop that would be late is omitted. */
export function scheduleStops(
  window: TimeWindow,
  slots: (TimeSlot & { place?: LocatedPlace })[],
): ItineraryStop[] {
  const stops: ItineraryStop[] = [];
  let availableAt = window.startAt;
  for (const { kind, earliestAt, latestAt, place } of slots) {
    const previous = stops.at(-1);
    const transfer = previous && place ? estimateTransfer(previous.place, place) : null;
    const startAt = Math.max(availableAt + (transfer?.durationMs ?? 0), earliestAt);
    const endAt = startAt + STOP_DURATION_MS;
    if (startAt > latestAt || endAt > window.endAt) continue;
    const precedingFreeMs = previous && transfer ? startAt - previous.endAt - transfer.durationMs : 0;
    if (place) stops.push({ kind, place, transfer, precedingFreeMs, startAt, endAt });
    availableAt = endAt;
  }
  return stops;
}
