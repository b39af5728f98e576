import { geoArea } from 'd3-geo';
import type { Position } from 'geojson';
import { feature } from 'topojson-client';
import { presimplify, simplify } from 'topojson-simplify';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { packRing, unpackRing } from '../src/packed-ring';
import { loadPackage } from './load-package';

const MIN_TRIANGLE_AREA_SQUARE_DEGREES = 0.08;
const MIN_POLYGON_AREA_STERADIANS = 0.00005;

/** Simplification can collapse a small ring, or reverse it so that it covers the rest of the sphere. */
function isDrawablePolygon(coordinates: Position[][]): boolean {
  const area = geoArea({ type: 'Polygon', coordinates });
  return area > MIN_POLYGON_AREA_STERADIANS && area < 2 * Math.PI;
}

/** The packed rings of each polygon. As bytecode, arrays of numbers would take six times the space. */
export function buildOutlines(): string[][] {
  const source = loadPackage<Topology<{ countries: GeometryCollection }>>('world-atlas/countries-110m.json');
  const topology = simplify(presimplify(source), MIN_TRIANGLE_AREA_SQUARE_DEGREES);
  const polygons = feature(topology, topology.objects.countries).features.flatMap(({ geometry }) => {
    if (geometry.type === 'Polygon') return [geometry.coordinates];
    return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
  });
  return polygons
    .map((rings) => rings.map(packRing))
    .filter((packedRings) => isDrawablePolygon(packedRings.map(unpackRing)));
}
