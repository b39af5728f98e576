import type { OrientationSensor } from '../ports/orientation-sensor';

export const orientationSensor: OrientationSensor = {};
