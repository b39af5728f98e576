import type { Ring } from '@business-travel/domain/alerts';
import * as v from 'valibot';

const PolygonSchema = v.array(v.array(v.tuple([v.number(), v.number()])));

/** The outer rings of a GeoJSON geometry. A traveller inside a hole counts as affected. */
export const OuterRingsSchema = v.pipe(
  v.variant('type', [
    v.object({ type: v.literal('Polygon'), coordinates: PolygonSchema }),
    v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(PolygonSchema) }),
    v.object({
      type: v.picklist(['Point', 'MultiPoint', 'LineString', 'MultiLineString', 'GeometryCollection']),
    }),
  ]),
  v.transform((geometry): Ring[] => {
    if (geometry.type === 'Polygon') return geometry.coordinates.slice(0, 1);
    return geometry.type === 'MultiPolygon' ? geometry.coordinates.flatMap((rings) => rings.slice(0, 1)) : [];
  }),
);
