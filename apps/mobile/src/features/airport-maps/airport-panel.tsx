import { DAY_MS } from '@business-travel/domain/time';
import type { AirportRoute } from '@business-travel/routing/airport-router';
import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import TrainFront from 'lucide-react-native/icons/train-front';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useDistanceFormatter, useFormatter } from '../../i18n';
import { useCurrentTime } from '../../services';
import { Banner, Button, CardHeading, GateBadge, IconButton, ListCard } from '../../ui';
import { OriginRow, useTravelTime } from '../base-map';
import type { AirportItem } from './airport-items';
import type { AirportVisit } from './airport-visits';

export function AirportOverview({
  visit,
  onSearch,
}: {
  visit: AirportVisit;
  onSearch: () => void;
}): ReactElement {
  const { t } = useTranslation('maps');
  const { departureGate, departsAt } = visit;
  const hint = departsAt === null ? t('airport.searchHint') : t('airport.noGate');
  return (
    <>
      <CardHeading
        title={visit.name}
        subtitle={departureGate ? t('airport.gateNotMapped', { gate: departureGate }) : hint}
        trailing={departureGate !== null && <GateBadge gate={departureGate} />}
      />
      <Button label={t('airport.find')} icon={Search} onPress={onSearch} />
    </>
  );
}

interface AirportDirectionsProps {
  visit: AirportVisit;
  origin: AirportItem | null;
  destination: AirportItem;
  isFlightGate: boolean;
  route: AirportRoute | null;
  onChangeOrigin: () => void;
  onClose: () => void;
}

export function AirportDirections({
  visit,
  origin,
  destination,
  isFlightGate,
  route,
  onChangeOrigin,
  onClose,
}: AirportDirectionsProps): ReactElement {
  const { t } = useTranslation('maps');
  const { formatDuration } = useFormatter();
  const formatTravelTime = useTravelTime();
  const formatDistance = useDistanceFormatter();
  const remainingMs = (visit.departsAt ?? 0) - useCurrentTime().now;
  const showsCountdown = remainingMs > 0 && remainingMs < DAY_MS;

  function getTitle(): string {
    if (!route) return isFlightGate ? t('airport.yourGate') : destination.title;
    const duration = formatTravelTime(route.durationS);
    return isFlightGate
      ? t('airport.toGate', { duration })
      : t('directions.toPlace', { duration, name: destination.title });
  }

  return (
    <>
      <CardHeading
        title={getTitle()}
        subtitle={joinDetails(
          route && formatDistance(route.distanceM),
          showsCountdown ? t('airport.departsIn', { duration: formatDuration(remainingMs) }) : visit.name,
        )}
        trailing={
          isFlightGate && visit.departureGate ? (
            <GateBadge gate={visit.departureGate} />
          ) : (
            <IconButton icon={X} accessibilityLabel={t('directions.close')} onPress={onClose} />
          )
        }
      />
      {route?.isApproximate && (
        <Banner icon={Info} title={t('airport.approximate')} message={t('airport.followSigns')} />
      )}
      {origin && !route && (
        <Banner
          icon={TrainFront}
          tone="warning"
          title={t('airport.transferTitle')}
          message={t('airport.transfer')}
        />
      )}
      <ListCard>
        <OriginRow origin={origin} onPress={onChangeOrigin} />
      </ListCard>
    </>
  );
}
