import type { CameraPose } from '@business-travel/domain/ar';

/** `headingDeg` is measured from true north. */
export interface Orientation extends CameraPose {
  needsCalibration: boolean;
}

/** Check the `location` permission first. */
export interface OrientationSensor {
  /** A phone without a compass never calls `listener`. Returns a function that releases the sensors. */
  watchOrientation(listener: (orientation: Orientation) => void): () => void;
}
