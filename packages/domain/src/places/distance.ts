import type { City, Coordinates } from './schemas';

export const EARTH_RADIUS_M = 6_371_000;
const METROPOLITAN_RADIUS_M = 30_000;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

export function isSameMetropolitanArea(first: City, second: City): boolean {
  return first.countryCode === second.countryCode && getDistanceM(first, second) <= METROPOLITAN_RADIUS_M;
}
