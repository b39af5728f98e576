import {
  buildItinerary,
  createDayWindow,
  findPlaceActivity,
  ITINERARY_LIMITS,
  listFreeWindows,
  listWindowOptions,
  roundStartInstant,
  suggestDurationCategory,
  type DurationCategory,
  type ItineraryDay,
  type TimeWindow,
} from '@business-travel/domain/guides';
import { addDays } from '@business-travel/domain/time';
import { range } from 'es-toolkit';
import { useMemo } from 'react';
import { useCurrentTime } from '../../../services';
import { getCityKey } from '../guide-files';
import type { CityGuideProps } from '../guide-loader';
import { resolveCity } from '../navigation';

interface Suggestion {
  durationCategory: DurationCategory;
  /** The free windows that fit. When it is empty, `days` is an example that cannot be added to the trip. */
  windowOptions: TimeWindow[][];
  days: ItineraryDay[];
}

/** Plans the places that are not on the timeline yet. Without `chosenCategory`, it selects the one that fits. */
export function useSuggestion(
  { plan, city, guide }: CityGuideProps,
  chosenCategory: DurationCategory | undefined,
  optionIndex = 0,
): Suggestion {
  const earliestAt = roundStartInstant(useCurrentTime().now);
  // `city` is a new object on each render, so the memo depends on its key.
  const cityKey = getCityKey(city);
  const { timeZone } = city;

  return useMemo(() => {
    const freeWindows = listFreeWindows(plan, resolveCity(plan, cityKey, earliestAt), earliestAt);
    const durationCategory = chosenCategory ?? suggestDurationCategory(freeWindows);
    const windowOptions = listWindowOptions(freeWindows, durationCategory);
    const exampleWindows = range(ITINERARY_LIMITS[durationCategory].dayCount).map((dayIndex) =>
      createDayWindow(addDays(plan.trip.startDate, dayIndex), timeZone),
    );
    const places = guide.places.filter((place) => !findPlaceActivity(plan, place));
    const days = buildItinerary(
      places,
      durationCategory,
      windowOptions[optionIndex] ?? windowOptions[0] ?? exampleWindows,
    );
    return { durationCategory, windowOptions, days };
  }, [plan, cityKey, timeZone, guide, earliestAt, chosenCategory, optionIndex]);
}
