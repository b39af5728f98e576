import {
  getWalkingDistanceM,
  type Interval,
  type ItineraryStop,
  type TimeWindow,
} from '@business-travel/domain/guides';
import { getZonedTime } from '@business-travel/domain/time';
import { useTranslation } from 'react-i18next';
import { joinDetails, useDistanceFormatter, useFormatter } from '../../../i18n';

interface ItineraryText {
  /** "13:00–18:00" */
  formatInterval: (interval: Interval, timeZone: string) => string;
  /** "Fri 19 Mar · 13:00–18:00" for one window, and only the dates for several. */
  formatWindows: (windows: TimeWindow[]) => string;
  /** "4 stops · 1.2 km on foot" */
  summarizeStops: (stops: ItineraryStop[]) => string;
}

export function useItineraryText(): ItineraryText {
  const { t } = useTranslation('guides');
  const { formatDate, formatTime } = useFormatter();
  const formatDistance = useDistanceFormatter();

  function formatInterval({ startAt, endAt }: Interval, timeZone: string): string {
    return [startAt, endAt].map((instant) => formatTime(getZonedTime(instant, timeZone))).join('–');
  }

  return {
    formatInterval,
    formatWindows(windows) {
      const [first, second] = windows;
      return joinDetails(
        ...windows.map(({ date }) => formatDate(date)),
        first && !second && formatInterval(first, first.timeZone),
      );
    },
    summarizeStops(stops) {
      const distanceM = getWalkingDistanceM(stops);
      return joinDetails(
        t('plan.stopCount', { count: stops.length }),
        distanceM > 0 && t('plan.walk', { amount: formatDistance(distanceM) }),
      );
    },
  };
}
