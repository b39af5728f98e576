import type { OrientationSensor } from '@business-travel/mobile/src/ports/orientation-sensor';
import * as v from 'valibot';

const DEGREES_PER_PIXEL = 0.1;
const OrientationSchema = v.nullable(
  v.object({
    headingDeg: v.optional(v.number(), 85),
    pitchDeg: v.optional(v.number(), 0),
    needsCalibration: v.optional(v.boolean(), false),
  }),
);

/** Dragging turns the phone. `localStorage.orientation` sets the initial value, and `null` removes the compass. */
export const orientationSensor: OrientationSensor = {
  watchOrientation(listener) {
    const orientation = v.parse(OrientationSchema, JSON.parse(localStorage.getItem('orientation') ?? '{}'));

    function handlePointerMove({ buttons, movementX }: PointerEvent): void {
      if (!orientation || buttons === 0) return;
      orientation.headingDeg -= movementX * DEGREES_PER_PIXEL;
      listener({ ...orientation });
    }

    if (orientation) listener({ ...orientation });
    addEventListener('pointermove', handlePointerMove);
    return () => removeEventListener('pointermove', handlePointerMove);
  },
};
