import { range, sumBy } from 'es-toolkit';
import * as v from 'valibot';
import { CoordinatesSchema, CountryCodeSchema, EARTH_RADIUS_M, toDegrees, toRadians } from '../places';

const MIN_RADIUS_M = 1000;
const MAX_RADIUS_M = 1_000_000;
const MAX_COUNTRY_COUNT = 260;
const CIRCLE_VERTEX_COUNT = 72;
const DISPLAY_VERTEX_COUNT = 800;
const MIN_RING_VERTEX_COUNT = 8;

const RingSchema = v.array(v.tuple([v.number(), v.number()]));
/** The outer boundary of a polygon, as `[lng, lat]` vertices. */
export type Ring = v.InferOutput<typeof RingSchema>;

export const CircleAreaSchema = v.object({
  type: v.literal('circle'),
  center: CoordinatesSchema,
  radiusM: v.pipe(v.number(), v.minValue(MIN_RADIUS_M), v.maxValue(MAX_RADIUS_M)),
});
export type CircleArea = v.InferOutput<typeof CircleAreaSchema>;

export const CountriesAreaSchema = v.object({
  type: v.literal('countries'),
  countryCodes: v.pipe(v.array(CountryCodeSchema), v.nonEmpty(), v.maxLength(MAX_COUNTRY_COUNT)),
});

export const AreaSchema = v.variant('type', [
  CircleAreaSchema,
  CountriesAreaSchema,
  v.object({ type: v.literal('polygons'), rings: v.array(RingSchema) }),
]);
export type Area = v.InferOutput<typeof AreaSchema>;

/** The longitude equivalent to `lng` that is within 180° of `referenceLng`. */
export function unwrapLongitude(lng: number, referenceLng: number): number {
  return lng - 360 * Math.round((lng - referenceLng) / 360);
}

function unwrapRing(ring: Ring): Ring {
  let previousLng = ring[0]?.[0] ?? 0;
  return ring.map(([lng, lat]) => {
    previousLng = unwrapLongitude(lng, previousLng);
    return [previousLng, lat];
  });
}

function buildCircleRing({ center, radiusM }: CircleArea): Ring {
  const { sin, cos, asin, atan2 } = Math;
  const centerLat = toRadians(center.lat);
  const angle = radiusM / EARTH_RADIUS_M;
  return range(CIRCLE_VERTEX_COUNT + 1).map((index) => {
    const bearing = (2 * Math.PI * (index % CIRCLE_VERTEX_COUNT)) / CIRCLE_VERTEX_COUNT;
    const lat = asin(sin(centerLat) * cos(angle) + cos(centerLat) * sin(angle) * cos(bearing));
    const lngOffset = atan2(
      sin(bearing) * sin(angle) * cos(centerLat),
      cos(angle) - sin(centerLat) * sin(lat),
    );
    return [center.lng + toDegrees(lngOffset), toDegrees(lat)];
  });
}

/** Planar rings: one that crosses 180° continues beyond it instead of jumping. Countries have none. */
export function listAreaRings(area: Area): Ring[] {
  if (area.type === 'countries') return [];
  return area.type === 'circle' ? [buildCircleRing(area)] : area.rings.map(unwrapRing);
}

/** The rings to test a position against. A ring that crosses 180° gets a copy on the other side. */
export function listMatchRings(area: Area): Ring[] {
  return listAreaRings(area).flatMap((ring) =>
    [0, -360, 360]
      .map((offset): Ring => ring.map(([lng, lat]) => [lng + offset, lat]))
      .filter((copy) => copy.some(([lng]) => Math.abs(lng) <= 180)),
  );
}

/** Drops vertices evenly, so that an outline of several megabytes is small enough to send to a phone. */
export function simplifyArea(area: Area): Area {
  if (area.type !== 'polygons') return area;
  const overallStep = Math.ceil(sumBy(area.rings, (ring) => ring.length) / DISPLAY_VERTEX_COUNT);
  const rings = area.rings.map((ring) => {
    const step = Math.min(overallStep, Math.ceil(ring.length / MIN_RING_VERTEX_COUNT));
    return ring.filter((_vertex, index) => index % step === 0 || index === ring.length - 1);
  });
  return { type: 'polygons', rings };
}
