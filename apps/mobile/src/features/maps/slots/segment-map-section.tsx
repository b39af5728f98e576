import { getLocationName } from '@business-travel/domain/maps';
import type { Location } from '@business-travel/domain/places';
import { router } from 'expo-router';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../i18n';
import type { SlotProps } from '../../../services';
import { IconTile, ListCard, ListRow } from '../../../ui';
import { openDirections, openSetLocation } from '../navigation';

export function SegmentMapSection({ segment }: SlotProps['segmentSection']): ReactNode {
  const { t } = useTranslation('maps');
  const { id, tripId, type, startLocation, endLocation } = segment;
  if (type === 'flight') return null;

  function renderLocationRows(location: Location, edge: 'start' | 'end'): ReactNode[] {
    const { coordinates } = location;
    const name = getLocationName(segment, location);
    return [
      coordinates && (
        <ListRow
          key="directions"
          leading={<IconTile icon={Navigation} tone="accent" />}
          title={t('directions.title')}
          subtitle={endLocation && name}
          onPress={() => openDirections(tripId, { name, ...coordinates })}
        />
      ),
      <ListRow
        key="pin"
        leading={<IconTile icon={MapPinned} tone={coordinates ? 'accent' : 'warning'} />}
        title={t(coordinates ? 'pin.move' : 'pin.set')}
        subtitle={joinDetails(endLocation && name, !coordinates && t('pin.missing'))}
        onPress={() => openSetLocation(id, edge)}
      />,
    ];
  }

  return (
    <ListCard>
      {renderLocationRows(startLocation, 'start')}
      {endLocation && renderLocationRows(endLocation, 'end')}
      {(type === 'hotel' || startLocation.address !== null) && (
        <ListRow
          leading={<IconTile icon={CarTaxiFront} tone="accent" />}
          title={t('taxi.title')}
          onPress={() => router.push({ pathname: '/taxi-card', params: { segmentId: id } })}
        />
      )}
    </ListCard>
  );
}
