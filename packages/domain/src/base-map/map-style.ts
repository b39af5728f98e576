import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { layers, namedFlavor, type Flavor } from '@protomaps/basemaps';
import * as v from 'valibot';

export const MapSchemeSchema = v.picklist(['light', 'dark']);
export type MapScheme = v.InferOutput<typeof MapSchemeSchema>;

export const MAP_FONT_NAME = 'Noto Sans Regular';
export const MAX_TILE_ZOOM = 15;
const SOURCE_ID = 'streets';

export const MAP_PALETTES = {
  light: {
    land: '#EEF1F6',
    buildings: '#DFE4EE',
    streets: '#FFFFFF',
    parks: '#CFEAD6',
    water: '#BCD7F5',
    labels: '#566178',
  },
  dark: {
    land: '#111827',
    buildings: '#1A2335',
    streets: '#2C3952',
    parks: '#14302A',
    water: '#0B1A3A',
    labels: '#9AA6BE',
  },
};

interface MapStyleOptions {
  scheme: MapScheme;
  /** A tile URL template, or the `pmtiles://` URL of an archive. */
  source: { tiles: string[] } | { url: string };
  /** A URL template with `{fontstack}` and `{range}`. */
  glyphsUrl: string;
}

/** Maps each group of Protomaps colour keys to a palette colour. The first matching pattern wins. */
const PALETTE_ROLES: [RegExp, keyof typeof MAP_PALETTES.light][] = [
  [
    /_halo$|casing|^(background|earth|hospital|industrial|school|pedestrian|aerodrome|military|pier)$/,
    'land',
  ],
  [/_label/, 'labels'],
  [/^(park|wood|scrub|zoo)/, 'parks'],
  [/^water$/, 'water'],
  [/^(buildings|runway)$|^tunnel_/, 'buildings'],
  [/^(other|minor|link|major|highway|bridges_)/, 'streets'],
];

function buildFlavor(scheme: MapScheme): Flavor {
  const baseFlavor = namedFlavor(scheme);
  const colorEntries = Object.keys(baseFlavor).flatMap((key) => {
    const role = PALETTE_ROLES.find(([pattern]) => pattern.test(key))?.[1];
    return role ? [[key, MAP_PALETTES[scheme][role]] as const] : [];
  });
  const fonts = { regular: MAP_FONT_NAME, bold: MAP_FONT_NAME, italic: MAP_FONT_NAME };
  return {
    ...baseFlavor,
    ...Object.fromEntries(colorEntries),
    ...fonts,
    pois: undefined,
    landcover: undefined,
  };
}

/** A street map in the app's palette, for tiles in the Protomaps schema. */
export function buildMapStyle({ scheme, source, glyphsUrl }: MapStyleOptions): StyleSpecification {
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: { [SOURCE_ID]: { type: 'vector', maxzoom: MAX_TILE_ZOOM, ...source } },
    layers: layers(SOURCE_ID, buildFlavor(scheme), { lang: 'en' }),
  };
}
