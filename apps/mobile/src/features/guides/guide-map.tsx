import { getBounds, getCenter, toLngLat } from '@business-travel/domain/base-map';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapLine, MapMarker } from '../../ports/map-view';
import { Chip, createThemedStyles, spacing } from '../../ui';
import { BaseMap, createFittingCamera } from '../base-map';
import { useTileSource } from '../maps';

interface GuideMapProps {
  /** At least one. Memoize it: a new array moves the camera. */
  markers: MapMarker[];
  line?: MapLine;
  height: number;
}

const STREET_ZOOM = 15;
const CAMERA_PADDING = { top: 26, bottom: 42, left: 32, right: 32 };

/** A map without gestures that fits `markers`. Screen readers skip it, because the screen names its places. */
export function GuideMap({ markers, line, height }: GuideMapProps): ReactElement {
  const { t } = useTranslation('maps');
  const styles = useStyles();
  const positions = useMemo(() => markers.map(({ coordinates }) => toLngLat(coordinates)), [markers]);
  const camera = useMemo(() => ({ ...createFittingCamera(positions), padding: CAMERA_PADDING }), [positions]);
  const { isUnavailable, ...tileSource } = useTileSource({
    center: getCenter(getBounds(positions)),
    zoom: STREET_ZOOM,
  });
  return (
    <View aria-hidden style={[styles.map, { height }]}>
      <BaseMap {...tileSource} camera={camera} markers={markers} line={line} isInteractive={false} />
      {isUnavailable && (
        <View style={styles.notice}>
          <Chip label={t('unavailable.title')} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { pointerEvents: 'none', backgroundColor: colors.surfaceMuted },
  notice: { position: 'absolute', top: spacing.sm, start: spacing.sm },
}));
