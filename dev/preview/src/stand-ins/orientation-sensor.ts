import type { OrientationSensor } from '@business-travel/mobile/src/ports/orientation-sensor';

export const orientationSensor: OrientationSensor = {};
