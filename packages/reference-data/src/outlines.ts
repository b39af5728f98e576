import { unwrapLongitude } from '@business-travel/domain/alerts';
import type { MultiPolygon, Position } from 'geojson';
import packedPolygons from '../data/outlines.json' with { type: 'json' };
import { unpackRing } from './packed-ring';

/** Simplified country outlines for drawing a globe. Rings use d3-geo's winding order. */
export const COUNTRY_OUTLINES: MultiPolygon = {
  type: 'MultiPolygon',
  coordinates: packedPolygons.map((packedRings) => packedRings.map(unpackRing)),
};

/** Continues a ring past ±180°, because a planar renderer would draw the jump as a band around the world. */
export function unwrapRing(ring: Position[]): Position[] {
  let previousLng = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previousLng = unwrapLongitude(lng, previousLng);
    return [previousLng, lat];
  });
}
