import { getZonedTime, SECOND_MS } from '@business-travel/domain/time';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useDistanceFormatter, useFormatter } from '../../../i18n';
import { useCurrentTime } from '../../../services';
import { CardHeading, IconButton, Text, useErrorMessage } from '../../../ui';
import { useTravelTime } from '../../base-map';
import type { MapPlace } from '../map-places';
import type { Region } from '../use-region';
import type { Directions } from './use-directions';

export interface DirectionsHeadingProps {
  region: Region;
  directions: Directions;
  origin: MapPlace | null;
  destination: MapPlace;
  /** The zone of the arrival time. */
  timeZone: string;
  onClose: () => void;
}

export function DirectionsHeading({
  region,
  directions,
  origin,
  destination,
  timeZone,
  onClose,
}: DirectionsHeadingProps): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const { formatTime } = useFormatter();
  const formatTravelTime = useTravelTime();
  const getErrorMessage = useErrorMessage();
  const formatDistance = useDistanceFormatter();
  const { now } = useCurrentTime();
  const progress = directions.progressByProfile?.[directions.profile];
  const closeButton = <IconButton icon={X} accessibilityLabel={t('directions.close')} onPress={onClose} />;

  function describeMissingRoute(): string {
    if (!region.pack) return t(`region.${region.serverState}`);
    if (!origin) return t('directions.needsStart');
    if (directions.error) return getErrorMessage(directions.error);
    return directions.route === null
      ? t(`directions.noRoute.${directions.profile}`)
      : t('directions.loading');
  }

  if (!progress)
    return <CardHeading title={destination.title} subtitle={describeMissingRoute()} trailing={closeButton} />;

  const duration = formatTravelTime(progress.remainingDurationS);
  const arrivalTime = getZonedTime(Math.round(now + progress.remainingDurationS * SECOND_MS), timeZone);
  const summary = joinDetails(
    formatDistance(progress.remainingDistanceM),
    t('directions.arrive', { time: formatTime(arrivalTime) }),
    directions.profile === 'car' && t('directions.noTraffic'),
  );
  return (
    <CardHeading
      title={
        destination.segment?.type === 'hotel'
          ? t('directions.toHotel', { duration })
          : t('directions.toPlace', { duration, name: destination.title })
      }
      subtitle={
        region.readyArea ? (
          <>
            {`${summary} · `}
            <Text variant="captionStrong" color="success">
              {t('area.ready')}
            </Text>
          </>
        ) : (
          summary
        )
      }
      trailing={closeButton}
    />
  );
}
