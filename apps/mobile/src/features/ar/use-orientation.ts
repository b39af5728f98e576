import { getHeadingDifferenceDeg, smoothPose } from '@business-travel/domain/ar';
import { useEffect, useState } from 'react';
import type { Orientation } from '../../ports/orientation-sensor';
import { useAdapters } from '../../services';

const FRAME_INTERVAL_MS = 33;
/** A smaller change is sensor noise, and renders no frame. */
const MIN_CHANGE_DEG = 0.1;

function advanceOrientation(shown: Orientation | null, measured: Orientation | null): Orientation | null {
  if (!shown || !measured) return measured;
  const changeDeg = Math.hypot(
    getHeadingDifferenceDeg(shown.headingDeg, measured.headingDeg),
    measured.pitchDeg - shown.pitchDeg,
  );
  if (changeDeg < MIN_CHANGE_DEG && shown.needsCalibration === measured.needsCalibration) return shown;
  return { ...measured, ...smoothPose(shown, measured, FRAME_INTERVAL_MS) };
}

/** The smoothed orientation, at a steady rate whatever the sensor's. Null until the first reading. */
export function useOrientation(): Orientation | null {
  const { orientationSensor } = useAdapters();
  const [orientation, setOrientation] = useState<Orientation | null>(null);

  useEffect(() => {
    let measured: Orientation | null = null;
    let shown: Orientation | null = null;
    const stopWatching = orientationSensor.watchOrientation((reading) => (measured = reading));
    const timer = setInterval(() => {
      const next = advanceOrientation(shown, measured);
      if (next !== shown) setOrientation(next);
      shown = next;
    }, FRAME_INTERVAL_MS);
    return () => {
      stopWatching();
      clearInterval(timer);
    };
  }, [orientationSensor]);

  return orientation;
}
