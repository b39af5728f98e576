import { MINUTE_MS, SECOND_MS } from '@business-travel/domain/time';
import { useFormatter } from '../../i18n';

/** Returns a function that formats a route's duration, which is never less than a minute. */
export function useTravelTime(): (durationS: number) => string {
  const { formatDuration } = useFormatter();
  return (durationS) => formatDuration(Math.max(durationS * SECOND_MS, MINUTE_MS));
}
