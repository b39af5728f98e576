import { difference, partition, sortBy, sumBy } from 'es-toolkit';
import { HOUR_MS } from '../time';
import type { TimeWindow } from './free-time';
import { listLocatedPlaces, type GuidePlace } from './guide';
import { listTimeSlots, scheduleStops, type ItineraryStop, type TimeSlot } from './schedule';
import { selectNearbyRestaurants, selectSightCluster } from './select-places';
import { findShortestPath } from './shortest-path';

export const DURATION_CATEGORIES = ['half_day', 'one_day', 'two_days'] as const;
export type DurationCategory = (typeof DURATION_CATEGORIES)[number];

export interface ItineraryDay {
  window: TimeWindow;
  stops: ItineraryStop[];
}

const FULL_DAY_LIMITS = { maxStopCount: 8, minWindowMs: 8 * HOUR_MS, maxDurationMs: 12 * HOUR_MS };
export const ITINERARY_LIMITS = {
  half_day: { dayCount: 1, maxStopCount: 4, minWindowMs: 0, maxDurationMs: 6 * HOUR_MS },
  one_day: { dayCount: 1, ...FULL_DAY_LIMITS },
  two_days: { dayCount: 2, ...FULL_DAY_LIMITS },
};

/** `slots`, and the order in which lunch follows one more sight. */
function listSlotOrders(slots: TimeSlot[]): TimeSlot[][] {
  const index = slots.findIndex(({ kind }) => kind === 'lunch');
  const lunch = slots[index];
  const next = slots[index + 1];
  if (!lunch || next?.kind !== 'sight') return [slots];
  return [slots, [...slots.slice(0, index), next, lunch, ...slots.slice(index + 2)]];
}

function planDay(
  places: GuidePlace[],
  window: TimeWindow,
  maxStopCount: number,
  remainingDayCount: number,
): ItineraryStop[] {
  const allSights = listLocatedPlaces(places, 'see');
  const slots = listTimeSlots(window, maxStopCount, Math.ceil(allSights.length / remainingDayCount));
  const [sightSlots, mealSlots] = partition(slots, ({ kind }) => kind === 'sight');
  const sights = selectSightCluster(allSights, sightSlots.length);
  const restaurants = selectNearbyRestaurants(listLocatedPlaces(places, 'eat'), sights);
  const emptySlots = mealSlots.slice(restaurants.length);
  const candidates = listSlotOrders(slots).map((order) => {
    const path = findShortestPath(
      difference(order, emptySlots).map(({ kind }) => (kind === 'sight' ? sights : restaurants)),
    );
    return scheduleStops(
      window,
      order.map((slot) => (emptySlots.includes(slot) ? slot : { ...slot, place: path.shift() })),
    );
  });
  const [bestStops = []] = sortBy(candidates, [
    (stops) => -stops.length,
    (stops) => sumBy(stops, ({ transfer }) => transfer?.distanceM ?? 0),
  ]);
  return bestStops;
}

/** Plans one day in each of `windows`, without repeating a place. A day without stops is omitted. */
export function buildItinerary(
  places: GuidePlace[],
  durationCategory: DurationCategory,
  windows: TimeWindow[],
): ItineraryDay[] {
  const { maxStopCount, maxDurationMs } = ITINERARY_LIMITS[durationCategory];
  const days: ItineraryDay[] = [];
  for (const [dayIndex, window] of windows.entries()) {
    const remainingPlaces = difference(
      places,
      days.flatMap(({ stops }) => stops.map(({ place }) => place)),
    );
    const endAt = Math.min(window.endAt, window.startAt + maxDurationMs);
    const stops = planDay(remainingPlaces, { ...window, endAt }, maxStopCount, windows.length - dayIndex);
    if (stops.length > 0) days.push({ window, stops });
  }
  return days;
}

export function getWalkingDistanceM(stops: ItineraryStop[]): number {
  return sumBy(stops, ({ transfer }) => (transfer?.mode === 'walk' ? transfer.distanceM : 0));
}

/** Each option has one window per day of `durationCategory`. The earliest option is first. */
export function listWindowOptions(
  freeWindows: TimeWindow[],
  durationCategory: DurationCategory,
): TimeWindow[][] {
  const { dayCount, minWindowMs } = ITINERARY_LIMITS[durationCategory];
  const windows = freeWindows.filter(({ startAt, endAt }) => endAt - startAt >= minWindowMs);
  return windows
    .map((_window, index) => windows.slice(index, index + dayCount))
    .filter((option) => option.length === dayCount);
}

/** The longest category that fits from the next free window on. */
export function suggestDurationCategory(freeWindows: TimeWindow[]): DurationCategory {
  const fitsNextWindows = (category: DurationCategory): boolean =>
    listWindowOptions(freeWindows.slice(0, ITINERARY_LIMITS[category].dayCount), category).length > 0;
  return DURATION_CATEGORIES.findLast(fitsNextWindows) ?? 'half_day';
}
