import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { layers } from '@protomaps/basemaps';
import { omit } from 'es-toolkit';
import { getAssetUrls, MAP_FONT_NAME } from './map-assets';
import { buildFlavor, MAP_PALETTES, type MapScheme } from './palettes';
import { POI_KINDS, POI_TAG_VALUES, type PoiKind } from './place-kinds';

export const MAX_TILE_ZOOM = 15;
const SOURCE_ID = 'streets';
const STREET_LAYER_ID = /^roads_(?:bridges_)?(minor|major|highway)(_casing|_casing_late)?$/;

const POI_MIN_ZOOMS: Record<PoiKind, number> = {
  station: 13,
  sight: 15,
  hotel: 16,
  food: 16,
  health: 16,
  money: 17,
  shop: 17,
};

/** The local name, as on street signs, unless the font lacks its script. */
const LABEL_TEXT: ExpressionSpecification = [
  'match',
  ['coalesce', ['get', 'script'], 'Latin'],
  ['Latin', 'Cyrillic', 'Greek'],
  ['get', 'name'],
  ['coalesce', ['get', 'name:en'], ['get', 'name']],
];

interface MapStyleOptions {
  scheme: MapScheme;
  /** A tile URL template, or the `pmtiles://` URL of an archive. */
  source: { tiles: string[] } | { url: string };
  /** The URL of the directory that has the glyphs and sprites. */
  assetsUrl: string;
  maxTileZoom?: number;
}

/** Removes the references of a Protomaps label to fonts and sprites that the app does not have. */
function adaptLabelLayer(layer: LayerSpecification): LayerSpecification {
  if (layer.type !== 'symbol' || !layer.layout?.['text-field']) return layer;
  const text = layer.id === 'address_label' ? layer.layout['text-field'] : LABEL_TEXT;
  return {
    ...layer,
    layout: {
      ...omit(layer.layout, ['icon-image']),
      'text-field': text,
      'text-font': [MAP_FONT_NAME],
      ...(layer['source-layer'] === 'roads' && { 'text-size': 10.5 }),
    },
  };
}

function createStreetWidth(scale: number): ExpressionSpecification {
  return [
    'interpolate',
    ['exponential', 1.5],
    ['zoom'],
    10,
    scale - 1,
    13,
    1.3 * scale,
    15,
    5 * scale,
    18,
    18 * scale,
  ];
}

/** The palette has little contrast, so streets are wider and buildings more solid than in Protomaps. */
function emphasizeLayer(layer: LayerSpecification): LayerSpecification {
  if (layer.type === 'fill' && layer.id === 'buildings')
    return { ...layer, paint: { ...layer.paint, 'fill-opacity': 1 } };
  if (layer.id === 'roads_labels_minor') return { ...layer, minzoom: 14 };
  const [, roadClass, casing] = STREET_LAYER_ID.exec(layer.id) ?? [];
  if (layer.type !== 'line' || !roadClass) return layer;
  const width = createStreetWidth(roadClass === 'minor' ? 1 : 1.6);
  return { ...layer, paint: { ...layer.paint, [casing ? 'line-gap-width' : 'line-width']: width } };
}

function buildPoiLayer(kind: PoiKind, scheme: MapScheme): LayerSpecification {
  const { labels, land } = MAP_PALETTES[scheme];
  return {
    id: `pois-${kind}`,
    type: 'symbol',
    source: SOURCE_ID,
    'source-layer': 'pois',
    minzoom: POI_MIN_ZOOMS[kind],
    filter: ['in', ['get', 'kind'], ['literal', POI_TAG_VALUES[kind]]],
    layout: {
      'icon-image': kind,
      'icon-size': 0.8,
      'icon-padding': 12,
      'text-field': LABEL_TEXT,
      'text-font': [MAP_FONT_NAME],
      'text-size': 11,
      'text-anchor': 'top',
      'text-offset': [0, 1],
      'text-max-width': 8,
    },
    paint: { 'text-color': labels, 'text-halo-color': land, 'text-halo-width': 1.5 },
  };
}

/** A street map in the app's palette, for tiles in the Protomaps schema. */
export function buildMapStyle({
  scheme,
  source,
  assetsUrl,
  maxTileZoom = MAX_TILE_ZOOM,
}: MapStyleOptions): StyleSpecification {
  const streetLayers = layers(SOURCE_ID, buildFlavor(scheme), { lang: 'en' })
    .filter(({ id }) => id !== 'roads_shields')
    .map(adaptLabelLayer)
    .map(emphasizeLayer);
  return {
    version: 8,
    ...getAssetUrls(assetsUrl),
    sources: { [SOURCE_ID]: { type: 'vector', maxzoom: maxTileZoom, ...source } },
    layers: [...streetLayers, ...POI_KINDS.map((kind) => buildPoiLayer(kind, scheme))],
  };
}
