import type { LngLat } from '@business-travel/domain/base-map';
import { EARTH_RADIUS_M, toDegrees, toRadians } from '@business-travel/domain/places';

// These functions use an equirectangular projection, which is accurate within a city.

export const METRES_PER_DEGREE = toRadians(EARTH_RADIUS_M);

/** The length of one degree of longitude at `lat`, relative to one of latitude. */
export function getLngScale(lat: number): number {
  return Math.cos(toRadians(lat));
}

export function measureDistanceM(from: LngLat, to: LngLat): number {
  const deltaX = (to[0] - from[0]) * getLngScale(from[1]);
  const deltaY = to[1] - from[1];
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY) * METRES_PER_DEGREE;
}

/** Degrees clockwise from north. */
export function getBearing(from: LngLat, to: LngLat): number {
  return toDegrees(Math.atan2((to[0] - from[0]) * getLngScale(from[1]), to[1] - from[1]));
}

/** From −180 to 180. A right turn is positive. */
export function getTurnAngle(entryBearing: number, exitBearing: number): number {
  return ((exitBearing - entryBearing + 900) % 360) - 180;
}

export function interpolatePosition(from: LngLat, to: LngLat, fraction: number): LngLat {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

export function projectOntoSegment(point: LngLat, from: LngLat, to: LngLat): LngLat {
  const lngScale = getLngScale(point[1]);
  const deltaX = (to[0] - from[0]) * lngScale;
  const deltaY = to[1] - from[1];
  const dotProduct = (point[0] - from[0]) * lngScale * deltaX + (point[1] - from[1]) * deltaY;
  const fraction = dotProduct <= 0 ? 0 : Math.min(dotProduct / (deltaX * deltaX + deltaY * deltaY), 1);
  return interpolatePosition(from, to, fraction);
}

const POSITION_KEY_MODULUS = 2 ** 26;

/** Equal for positions that agree to 7 decimals, and unique within 6 degrees. */
export function getPositionKey([lng, lat]: LngLat): number {
  const x = Math.round((lng + 180) * 1e7) % POSITION_KEY_MODULUS;
  const y = Math.round((lat + 90) * 1e7) % POSITION_KEY_MODULUS;
  return x * POSITION_KEY_MODULUS + y;
}
