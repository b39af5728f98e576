import { getLocationName, type MapAnchor } from '@business-travel/domain/maps';
import { isScheduledTransport, listConfirmedSegments, type TripPlan } from '@business-travel/domain/trips';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardHeading, ChipRow, ChoiceChip, Icon, IconTile, ListCard, ListRow, Text } from '../../../ui';
import { SegmentIcon } from '../../trips';
import { getPlaceKey, isNearby, type MapPlace } from '../map-places';
import { openSetLocation } from '../navigation';
import type { Region } from '../use-region';
import { AreaCard } from './area-card';

interface OverviewPanelProps {
  plan: TripPlan;
  anchors: MapAnchor[];
  anchor: MapAnchor;
  region: Region;
  places: MapPlace[];
  isLocationBlocked: boolean;
  onSelectAnchor: (anchor: MapAnchor) => void;
  onSelectPlace: (place: MapPlace) => void;
}

export function OverviewPanel({
  plan,
  anchors,
  anchor,
  region,
  places,
  isLocationBlocked,
  onSelectAnchor,
  onSelectPlace,
}: OverviewPanelProps): ReactElement {
  const { t } = useTranslation('maps');
  const unlocatedSegments = listConfirmedSegments(plan.segments).filter(
    ({ type, startLocation }) =>
      !isScheduledTransport(type) && !startLocation.coordinates && isNearby(startLocation.city, anchor),
  );
  return (
    <>
      <CardHeading
        title={anchor.name}
        subtitle={t(isLocationBlocked ? 'location.blocked' : 'overview.hint')}
      />
      {anchors.length > 1 && (
        <ChipRow>
          {anchors.map((option) => (
            <ChoiceChip
              key={getPlaceKey(option)}
              label={option.name}
              isSelected={option === anchor}
              onPress={() => onSelectAnchor(option)}
            />
          ))}
        </ChipRow>
      )}
      <AreaCard key={getPlaceKey(anchor)} tripId={plan.trip.id} name={anchor.name} region={region} />
      <ListCard>
        {unlocatedSegments.map((segment) => (
          <ListRow
            key={segment.id}
            leading={<SegmentIcon type={segment.type} />}
            title={getLocationName(segment, segment.startLocation)}
            subtitle={
              <Text variant="captionStrong" color="warning">
                {t('pin.missing')}
              </Text>
            }
            onPress={() => openSetLocation(segment.id)}
          />
        ))}
        {places.map((place) => (
          <ListRow
            key={place.key}
            leading={<IconTile icon={place.icon} tone={place.tone} />}
            title={place.title}
            subtitle={place.subtitle}
            trailing={<Icon icon={Navigation} color="accent" />}
            onPress={() => onSelectPlace(place)}
          />
        ))}
      </ListCard>
    </>
  );
}
