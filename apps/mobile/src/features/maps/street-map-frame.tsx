import { getCenter, MAX_TILE_ZOOM, toCoordinates } from '@business-travel/domain/base-map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MapViewport } from '../../ports/map-view';
import { Card, IconTile, MAX_FONT_SCALES, spacing, Text } from '../../ui';
import { MapFrame, type MapFrameProps } from '../base-map';
import { OfflineBanner } from '../sync-status';
import { useTileSource } from './use-tile-source';

function UnavailableNotice(): ReactElement {
  const { t } = useTranslation('maps');
  return (
    <Card role="status" style={styles.notice}>
      <IconTile icon={MapPinOff} tone="textSecondary" />
      <Text variant="headline" maxFontSizeMultiplier={MAX_FONT_SCALES.bar} isCentered>
        {t('unavailable.title')}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALES.bar} color="textSecondary" isCentered>
        {t('unavailable.message')}
      </Text>
    </Card>
  );
}

/** A `MapFrame` that falls back to downloaded areas, and says so when it has no tiles. */
export function StreetMapFrame({ markers, ...frameProps }: MapFrameProps): ReactElement {
  const { camera } = frameProps.focus;
  const [viewport, setViewport] = useState<MapViewport>();
  const focusedCenter = 'bounds' in camera ? getCenter(camera.bounds) : toCoordinates(camera.center);
  const { isUnavailable, ...tileProps } = useTileSource(
    viewport ?? { center: focusedCenter, zoom: MAX_TILE_ZOOM },
  );
  const showsNotice = isUnavailable && !frameProps.line;
  return (
    <MapFrame
      {...frameProps}
      {...tileProps}
      markers={showsNotice ? [] : markers}
      notices={<OfflineBanner />}
      controls={showsNotice && <UnavailableNotice />}
      onCameraIdle={setViewport}
    />
  );
}

const styles = StyleSheet.create({
  notice: { maxWidth: 270, alignItems: 'center', gap: spacing.xs, pointerEvents: 'none' },
});
