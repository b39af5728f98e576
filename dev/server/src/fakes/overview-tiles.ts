import { createRequire } from 'node:module';
import { listCities } from '@business-travel/reference-data/cities';
import { unwrapRing } from '@business-travel/reference-data/outlines';
import { once } from 'es-toolkit';
import type { Feature } from 'geojson';
import GeoJsonVt from 'geojson-vt';
import { merge } from 'topojson-client';
import type { MultiPolygon, Topology } from 'topojson-specification';
import vtPbf from 'vt-pbf';

type LandTopology = Topology & { objects: { land: { geometries: MultiPolygon[] } } };
type TileRing = number[][];

const LABELLED_CITY_COUNT = 1500;
/** Encloses a tile of extent 4096 together with its buffer. */
const TILE_RING: TileRing = [
  [-128, -128],
  [4224, -128],
  [4224, 4224],
  [-128, 4224],
  [-128, -128],
];

const getLandIndex = once(() => {
  const topology = createRequire(import.meta.url)('world-atlas/land-10m.json') as LandTopology;
  const { coordinates } = merge(topology, topology.objects.land.geometries);
  return new GeoJsonVt(
    { type: 'MultiPolygon', coordinates: coordinates.map((rings) => rings.slice(0, 1).map(unwrapRing)) },
    { indexMaxZoom: 0 },
  );
});

const getCityIndex = once(() => {
  const features = listCities()
    .slice(0, LABELLED_CITY_COUNT)
    .map(({ name, lat, lng }, rank): Feature => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { kind: 'locality', name, min_zoom: 5, sort_key: rank, population_rank: 7 },
    }));
  return new GeoJsonVt({ type: 'FeatureCollection', features });
});

/** The coasts and large cities of the whole world, which a production archive has at low zoom levels. */
export function buildOverviewTile(zoom: number, x: number, y: number): Uint8Array<ArrayBuffer> {
  const landRings = (getLandIndex().getTile(zoom, x, y)?.features ?? []).flatMap(
    ({ geometry }) => geometry as TileRing[],
  );
  const sea = { type: 3, tags: {}, geometry: [TILE_RING, ...landRings.map((ring) => ring.toReversed())] };
  const earth = { ...sea, geometry: [TILE_RING] };
  const layers = {
    earth: { features: [earth] },
    water: { features: [sea] },
    places: getCityIndex().getTile(zoom, x, y) ?? { features: [] },
  };
  return new Uint8Array(vtPbf.fromGeojsonVt(layers, { version: 2 }));
}
