import { toDegrees, toRadians, type Coordinates } from '../places';
import { getHeadingDifferenceDeg, normalizeHeadingDeg, type CameraPose } from './camera-pose';

export interface Viewport {
  width: number;
  height: number;
  verticalFieldOfViewDeg: number;
}

/** Measured from the top left corner of the viewport. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** The initial great-circle bearing, clockwise from true north. */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lngDifference = toRadians(to.lng - from.lng);
  const east = Math.sin(lngDifference) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDifference);
  return normalizeHeadingDeg(toDegrees(Math.atan2(east, north)));
}

export function getFocalLengthPx({ height, verticalFieldOfViewDeg }: Viewport): number {
  return height / 2 / Math.tan(toRadians(verticalFieldOfViewDeg / 2));
}

/** Projects the point of the horizon at `bearingDeg` through a pinhole camera. Null if it is behind the camera. */
export function projectBearing(bearingDeg: number, pose: CameraPose, viewport: Viewport): ScreenPoint | null {
  const offsetDeg = getHeadingDifferenceDeg(pose.headingDeg, bearingDeg);
  if (Math.abs(offsetDeg) >= 90) return null;
  const focalLengthPx = getFocalLengthPx(viewport);
  const pitch = toRadians(pose.pitchDeg);
  return {
    x: viewport.width / 2 + (focalLengthPx * Math.tan(toRadians(offsetDeg))) / Math.cos(pitch),
    y: viewport.height / 2 + focalLengthPx * Math.tan(pitch),
  };
}
