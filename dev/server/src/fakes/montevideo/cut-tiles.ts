import { MAX_TILE_ZOOM } from '@business-travel/domain/base-map';
import {
  listElementPoints,
  type OsmExtract,
  type OsmPoint,
  type OsmWay,
  type Tags,
} from '@business-travel/routing/osm';
import type { TileStore } from '@business-travel/server/src/ports/tile-store';
import { groupBy, mapValues } from 'es-toolkit';
import type { Feature, Geometry } from 'geojson';
import GeoJsonVt from 'geojson-vt';
import vtPbf from 'vt-pbf';

const ROAD_CLASSES = [
  { pattern: /^motorway/, kind: 'highway', minZoom: 0 },
  { pattern: /^(trunk|primary|secondary|tertiary)/, kind: 'major_road', minZoom: 0 },
  {
    pattern: /^(residential|unclassified|living_street|service|pedestrian)$/,
    kind: 'minor_road',
    minZoom: 12,
  },
  { pattern: /^(footway|path|steps|cycleway|track)$/, kind: 'path', minZoom: 15 },
];
const PARK_VALUES = ['park', 'garden', 'golf_course', 'grass', 'forest', 'cemetery', 'recreation_ground'];
const PLACE_KINDS: Tags = { city: 'locality', suburb: 'neighbourhood', neighbourhood: 'neighbourhood' };

function createFeature(geometry: Geometry, layer: string, minZoom: number, properties: Tags): Feature {
  const definedProperties = Object.entries(properties).filter(([, value]) => value !== undefined);
  return {
    type: 'Feature',
    geometry,
    properties: { layer, min_zoom: minZoom, ...Object.fromEntries(definedProperties) },
  };
}

function convertWay({ tags, positions }: OsmWay): Feature[] {
  const line: Geometry = { type: 'LineString', coordinates: positions };
  const polygon: Geometry = { type: 'Polygon', coordinates: [positions] };
  const { name, highway, oneway } = tags;
  const road = ROAD_CLASSES.find(({ pattern }) => pattern.test(highway ?? ''));
  if (road)
    return [
      createFeature(line, 'roads', road.minZoom, { kind: road.kind, kind_detail: highway, name, oneway }),
    ];
  if (tags.aeroway === 'runway') return [createFeature(line, 'roads', 0, { kind_detail: 'runway' })];
  if (tags.building) return [createFeature(polygon, 'buildings', 13, { kind: 'building' })];
  if (tags.natural === 'water') return [createFeature(polygon, 'water', 0, {})];
  return PARK_VALUES.includes(tags.leisure ?? tags.landuse ?? '')
    ? [createFeature(polygon, 'landuse', 0, { kind: 'park' })]
    : [];
}

function convertPoint({ tags, position }: OsmPoint): Feature[] {
  const point: Geometry = { type: 'Point', coordinates: position };
  const placeKind = PLACE_KINDS[tags.place ?? ''];
  if (placeKind)
    return [
      createFeature(point, 'places', placeKind === 'locality' ? 5 : 12, { kind: placeKind, name: tags.name }),
    ];
  const kind = tags.tourism ?? tags.amenity ?? tags.shop ?? tags.railway;
  return kind ? [createFeature(point, 'pois', 14, { kind, name: tags.name })] : [];
}

/** Cuts `extract` into tiles with the main layers of the Protomaps schema. It holds everything in memory. */
export function createExtractTileStore(extract: OsmExtract): TileStore {
  const namedPoints = listElementPoints(extract, ({ name }) => name !== undefined);
  const features = [...extract.ways.flatMap(convertWay), ...namedPoints.flatMap(convertPoint)];
  const index = new GeoJsonVt({ type: 'FeatureCollection', features }, { maxZoom: MAX_TILE_ZOOM });
  return {
    readTile(zoom, x, y) {
      const visibleFeatures =
        index.getTile(zoom, x, y)?.features.filter(({ tags }) => Number(tags?.min_zoom) <= zoom) ?? [];
      const layers = mapValues(
        groupBy(visibleFeatures, ({ tags }) => String(tags?.layer)),
        (layerFeatures) => ({ features: layerFeatures }),
      );
      return Promise.resolve(
        visibleFeatures.length > 0 ? new Uint8Array(vtPbf.fromGeojsonVt(layers, { version: 2 })) : null,
      );
    },
  };
}
