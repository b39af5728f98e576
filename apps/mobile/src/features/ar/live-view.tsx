import { selectLabelTargets, type Viewport } from '@business-travel/domain/ar';
import { isLocated } from '@business-travel/domain/guides';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../services';
import { useWatchedPosition } from '../base-map';
import { openPlace, type CityGuideProps } from '../guides';
import { LabelOverlay } from './label-overlay';

/**
 * The long side of a typical main camera (26 mm equivalent). The preview fills a screen that is narrower than
 * the image, so it crops only the sides.
 */
const VERTICAL_FIELD_OF_VIEW_DEG = 67;

/** It holds the camera, the location and the sensors for as long as it is mounted. */
export function LiveView({
  guide,
  onCameraError,
  ...tripCity
}: CityGuideProps & { onCameraError: () => void }): ReactElement {
  const { CameraView } = useAdapters();
  const { position } = useWatchedPosition();
  const [{ width, height }, setSize] = useState<Pick<Viewport, 'width' | 'height'>>(useWindowDimensions());
  const viewport = useMemo(
    () => ({ width, height, verticalFieldOfViewDeg: VERTICAL_FIELD_OF_VIEW_DEG }),
    [width, height],
  );
  const targets = useMemo(
    () => position && selectLabelTargets(guide.places.filter(isLocated), position, viewport),
    [guide, position, viewport],
  );
  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <CameraView isActive onError={onCameraError} />
      <LabelOverlay
        targets={targets}
        viewport={viewport}
        onOpenPlace={(place) => openPlace(tripCity, place)}
      />
    </View>
  );
}
