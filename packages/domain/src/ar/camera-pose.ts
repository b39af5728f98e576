import { toDegrees } from '../places';

/** The direction of the back camera. */
export interface CameraPose {
  /** Clockwise from north, from 0 to 360. */
  headingDeg: number;
  /** Positive above the horizon. */
  pitchDeg: number;
}

const SMOOTHING_TIME_CONSTANT_MS = 150;

export function normalizeHeadingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** The shortest rotation from `fromDeg` to `toDeg`, from −180 to 180. Clockwise is positive. */
export function getHeadingDifferenceDeg(fromDeg: number, toDeg: number): number {
  return normalizeHeadingDeg(toDeg - fromDeg + 180) - 180;
}

/**
 * Converts Z-X'-Y'' Euler angles in radians, relative to east, north and up. It uses the device's −Z axis,
 * because a compass heading follows the Y axis, which points at the sky when the phone is upright.
 */
export function computeCameraPose(
  { alpha, beta, gamma }: Record<'alpha' | 'beta' | 'gamma', number>,
  headingOffsetDeg: number,
): CameraPose {
  const east = -Math.cos(alpha) * Math.sin(gamma) - Math.sin(alpha) * Math.sin(beta) * Math.cos(gamma);
  const north = -Math.sin(alpha) * Math.sin(gamma) + Math.cos(alpha) * Math.sin(beta) * Math.cos(gamma);
  const up = -Math.cos(beta) * Math.cos(gamma);
  return {
    headingDeg: normalizeHeadingDeg(toDegrees(Math.atan2(east, north)) + headingOffsetDeg),
    pitchDeg: toDegrees(Math.asin(up)),
  };
}

/** A low-pass filter. `elapsedMs` makes the result independent of the sensor's rate. */
export function smoothPose(previous: CameraPose, measured: CameraPose, elapsedMs: number): CameraPose {
  const weight = 1 - Math.exp(-elapsedMs / SMOOTHING_TIME_CONSTANT_MS);
  const rotationDeg = getHeadingDifferenceDeg(previous.headingDeg, measured.headingDeg);
  return {
    headingDeg: normalizeHeadingDeg(previous.headingDeg + weight * rotationDeg),
    pitchDeg: previous.pitchDeg + weight * (measured.pitchDeg - previous.pitchDeg),
  };
}
