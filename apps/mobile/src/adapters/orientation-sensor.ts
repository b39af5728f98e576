import { computeCameraPose } from '@business-travel/domain/ar';
import { watchHeadingAsync, type LocationHeadingObject } from 'expo-location';
import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';
import type { OrientationSensor } from '../ports/orientation-sensor';

const UPDATE_INTERVAL_MS = 33;
/** Magnetic north is the X axis of the reference frame on iOS, and the Y axis on Android. */
const REFERENCE_FRAME_OFFSET_DEG = Platform.OS === 'ios' ? -90 : 0;
/** On the scale of expo-location, from 0 (none) to 3 (high). */
const MIN_COMPASS_ACCURACY = 2;
const UNKNOWN_HEADING = -1;

function getDeclinationDeg({ trueHeading, magHeading }: LocationHeadingObject): number {
  return trueHeading === UNKNOWN_HEADING ? 0 : trueHeading - magHeading;
}

export const orientationSensor: OrientationSensor = {
  watchOrientation(listener) {
    let compass: LocationHeadingObject | undefined;
    const compassSubscription = watchHeadingAsync((heading) => (compass = heading)).catch(() => null);
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    // Android omits `rotation` until the rotation vector sensor has reported.
    const motionSubscription = DeviceMotion.addListener(({ rotation }: Partial<DeviceMotionMeasurement>) => {
      if (!rotation || !compass) return;
      listener({
        ...computeCameraPose(rotation, REFERENCE_FRAME_OFFSET_DEG + getDeclinationDeg(compass)),
        needsCalibration: compass.accuracy < MIN_COMPASS_ACCURACY,
      });
    });
    return () => {
      motionSubscription.remove();
      void compassSubscription.then((subscription) => subscription?.remove());
    };
  },
};
