import { namedFlavor, type Flavor } from '@protomaps/basemaps';
import * as v from 'valibot';

export const MapSchemeSchema = v.picklist(['light', 'dark']);
export type MapScheme = v.InferOutput<typeof MapSchemeSchema>;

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

/** Maps each group of Protomaps colour keys to a palette colour. The first matching pattern wins. */
const PALETTE_ROLES: [RegExp, keyof typeof MAP_PALETTES.light][] = [
  [/_halo$|^(background|earth|hospital|industrial|school|pedestrian|aerodrome|military|pier)$/, 'land'],
  [/_label/, 'labels'],
  [/^(park|wood|scrub|zoo)/, 'parks'],
  [/^water$/, 'water'],
  [/^(buildings|runway)$|^tunnel_|casing/, 'buildings'],
  [/^(other|minor|link|major|highway|bridges_)/, 'streets'],
];

export function buildFlavor(scheme: MapScheme): Flavor {
  const baseFlavor = namedFlavor(scheme);
  const colorEntries = Object.keys(baseFlavor).flatMap((key) => {
    const role = PALETTE_ROLES.find(([pattern]) => pattern.test(key))?.[1];
    return role ? [[key, MAP_PALETTES[scheme][role]] as const] : [];
  });
  return { ...baseFlavor, ...Object.fromEntries(colorEntries), pois: undefined, landcover: undefined };
}
