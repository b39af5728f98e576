export type OrientationSensor = object;
