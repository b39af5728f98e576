import {
  SAFETY_STATUSES,
  type SafetyStatus,
  type StatusCounts,
  type TravellerStatus,
} from '@business-travel/domain/safety';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../../i18n';
import { useCurrentTime } from '../../../services';
import type { Tone } from '../../../ui';

export const STATUS_TONES: Record<SafetyStatus, Tone> = {
  help: 'danger',
  no_reply: 'warning',
  awaiting: 'textSecondary',
  notified: 'accent',
  safe: 'success',
};

/** The statuses that have travellers, in order of urgency. */
export function listStatusCounts(counts: StatusCounts): { status: SafetyStatus; count: number }[] {
  return SAFETY_STATUSES.map((status) => ({ status, count: counts[status] ?? 0 })).filter(
    ({ count }) => count > 0,
  );
}

export function isUnanswered({ status }: TravellerStatus): boolean {
  return status === 'awaiting' || status === 'no_reply';
}

/** Where the itinerary places the traveller, and where their phone last did. */
export function useWhereabouts(traveller: TravellerStatus): {
  itineraryText: string | null;
  positionText: string | null;
} {
  const { t } = useTranslation('safety');
  const { formatAge, formatTimestamp } = useFormatter();
  const { now } = useCurrentTime();
  const { stopKind, stopCityName: city, stopArrivesAt, position } = traveller;

  function describeItinerary(): string | null {
    if (stopKind === null || city === null || stopArrivesAt === null) return null;
    if (stopArrivesAt > now) return t('whereabouts.arrival', { city, time: formatTimestamp(stopArrivesAt) });
    return t(`whereabouts.${stopKind}`, { city });
  }

  return {
    itineraryText: describeItinerary(),
    positionText:
      position &&
      joinDetails(position.cityName, t('whereabouts.position', { age: formatAge(position.recordedAt) })),
  };
}
