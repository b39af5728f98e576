import { getLocationName } from '@business-travel/domain/maps';
import type { Coordinates } from '@business-travel/domain/places';
import { isScheduledTransport, type Segment } from '@business-travel/domain/trips';
import { router } from 'expo-router';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Navigation from 'lucide-react-native/icons/navigation';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinDetails } from '../../../i18n';
import type { SlotProps } from '../../../services';
import { Button, IconTile, ListCard, ListRow, radius } from '../../../ui';
import { BaseMap, createCenteredCamera, PlaceMarker } from '../../base-map';
import { SEGMENT_STYLES } from '../../trips';
import { openDirections, openSetLocation } from '../navigation';
import { useTileSource } from '../use-tile-source';

const PICTURE_ZOOM = 15;

/** The streets around a hotel, desk or venue. Without tiles it renders nothing, and the globe stays in view. */
function StreetPicture({ segment, coordinates }: { segment: Segment; coordinates: Coordinates }): ReactNode {
  const { top } = useSafeAreaInsets();
  const { isUnavailable, ...tileSource } = useTileSource({ center: coordinates, zoom: PICTURE_ZOOM });
  const camera = useMemo(
    () => ({
      ...createCenteredCamera(coordinates, PICTURE_ZOOM),
      padding: { top, bottom: radius.sheet, left: 0, right: 0 },
    }),
    [coordinates, top],
  );
  if (isUnavailable) return null;

  const view = <PlaceMarker {...SEGMENT_STYLES[segment.type]} />;
  return (
    <View aria-hidden style={styles.picture}>
      <BaseMap
        {...tileSource}
        camera={camera}
        markers={[{ id: segment.id, coordinates, view }]}
        bottomInset={radius.sheet}
        isInteractive={false}
      />
    </View>
  );
}

export function SegmentMapPicture({ segment }: SlotProps['segmentPicture']): ReactNode {
  const { coordinates } = segment.startLocation;
  return (
    coordinates &&
    !isScheduledTransport(segment.type) && <StreetPicture segment={segment} coordinates={coordinates} />
  );
}

export function DirectionsFooter({ segment }: SlotProps['segmentFooter']): ReactElement {
  const { t } = useTranslation('maps');
  const { id, tripId, startLocation } = segment;
  const { coordinates } = startLocation;

  if (!coordinates)
    return <Button icon={MapPinned} label={t('pin.set')} onPress={() => openSetLocation(id)} />;
  return (
    <Button
      icon={Navigation}
      label={t('directions.title')}
      onPress={() =>
        openDirections(tripId, { name: getLocationName(segment, startLocation), ...coordinates })
      }
    />
  );
}

/** The map actions that `DirectionsFooter` does not offer. */
export function SegmentMapSection({ segment }: SlotProps['segmentSection']): ReactNode {
  const { t } = useTranslation('maps');
  const { id, tripId, type, startLocation, endLocation } = segment;
  if (type === 'flight') return null;

  const endName = endLocation && getLocationName(segment, endLocation);
  const endCoordinates = endLocation?.coordinates;
  return (
    <ListCard>
      {(type === 'hotel' || startLocation.address !== null) && (
        <ListRow
          leading={<IconTile icon={CarTaxiFront} tone="accent" />}
          title={t('taxi.title')}
          onPress={() => router.push({ pathname: '/taxi-card', params: { segmentId: id } })}
        />
      )}
      {startLocation.coordinates && (
        <ListRow
          leading={<IconTile icon={MapPinned} tone="accent" />}
          title={t('pin.move')}
          subtitle={endName && getLocationName(segment, startLocation)}
          onPress={() => openSetLocation(id)}
        />
      )}
      {endName && endCoordinates && (
        <ListRow
          leading={<IconTile icon={Navigation} tone="accent" />}
          title={t('directions.title')}
          subtitle={endName}
          onPress={() => openDirections(tripId, { name: endName, ...endCoordinates })}
        />
      )}
      {endName && (
        <ListRow
          leading={<IconTile icon={MapPinned} tone={endCoordinates ? 'accent' : 'warning'} />}
          title={t(endCoordinates ? 'pin.move' : 'pin.set')}
          subtitle={joinDetails(endName, !endCoordinates && t('pin.missing'))}
          onPress={() => openSetLocation(id, 'end')}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ picture: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
