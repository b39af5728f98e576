import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { LngLat } from '@business-travel/domain/base-map';
import type { OsmExtract } from '@business-travel/routing/osm';
import { VectorTile } from '@mapbox/vector-tile';
import { mapValues, omitBy, round } from 'es-toolkit';
import type { Geometry, Position } from 'geojson';
import Pbf from 'pbf';
import { SOURCE_TILES, SOURCE_ZOOM } from './coverage';

const require = createRequire(import.meta.url);

function roundPosition([lng = 0, lat = 0]: Position): LngLat {
  return [round(lng, 7), round(lat, 7)];
}

function listLines(geometry: Geometry): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates];
  if (geometry.type === 'MultiLineString' || geometry.type === 'Polygon') return geometry.coordinates;
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [];
}

/** Reads the fully tagged OSM QA tiles of `@mapbox/mvt-fixtures` (© OpenStreetMap contributors, ODbL). */
export function readMontevideoExtract(): OsmExtract {
  const extract: OsmExtract = { points: [], ways: [], multipolygons: [], restrictions: [] };
  for (const { x, y } of SOURCE_TILES) {
    const path = require.resolve(
      `@mapbox/mvt-fixtures/real-world/osm-qa-montevideo/${SOURCE_ZOOM}-${x}-${y}.mvt`,
    );
    const layer = new VectorTile(new Pbf(readFileSync(path))).layers.osm;
    for (let index = 0; layer && index < layer.length; index += 1) {
      const feature = layer.feature(index);
      const tags = mapValues(
        omitBy(feature.properties, (_value, key) => key.startsWith('@')),
        String,
      );
      const { geometry } = feature.toGeoJSON(x, y, SOURCE_ZOOM);
      if (geometry.type === 'Point')
        extract.points.push({ tags, position: roundPosition(geometry.coordinates) });
      for (const line of listLines(geometry)) {
        extract.ways.push({ id: extract.ways.length + 1, tags, positions: line.map(roundPosition) });
      }
    }
  }
  return extract;
}
