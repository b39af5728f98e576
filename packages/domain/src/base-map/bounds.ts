import { clamp } from 'es-toolkit';
import * as v from 'valibot';
import {
  EARTH_RADIUS_M,
  LatitudeSchema,
  LongitudeSchema,
  toDegrees,
  toRadians,
  type Coordinates,
} from '../places';

export type LngLat = [lng: number, lat: number];
export type Bounds = [west: number, south: number, east: number, north: number];

export const LngLatSchema = v.tuple([LongitudeSchema, LatitudeSchema]);
export const BoundsSchema = v.tuple([LongitudeSchema, LatitudeSchema, LongitudeSchema, LatitudeSchema]);

const MAX_MERCATOR_LATITUDE = 85;

export function toLngLat({ lng, lat }: Coordinates): LngLat {
  return [lng, lat];
}

export function toCoordinates([lng, lat]: LngLat): Coordinates {
  return { lat, lng };
}

/** The square that extends `radiusM` from `center`, clipped at the antimeridian. */
export function getSquareBounds({ lat, lng }: Coordinates, radiusM: number): Bounds {
  const latSpan = toDegrees(radiusM / EARTH_RADIUS_M);
  const lngSpan = latSpan / Math.cos(toRadians(lat));
  return [
    Math.max(lng - lngSpan, -180),
    clamp(lat - latSpan, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE),
    Math.min(lng + lngSpan, 180),
    clamp(lat + latSpan, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE),
  ];
}

export function getBounds(positions: LngLat[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of positions) {
    bounds[0] = Math.min(bounds[0], lng);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lng);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export function getCenter([west, south, east, north]: Bounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function containsPoint([west, south, east, north]: Bounds, { lat, lng }: Coordinates): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function containsBounds(outer: Bounds, [west, south, east, north]: Bounds): boolean {
  return containsPoint(outer, { lat: south, lng: west }) && containsPoint(outer, { lat: north, lng: east });
}
