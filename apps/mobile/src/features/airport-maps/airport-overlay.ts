import { MAP_FONT_NAME } from '@business-travel/domain/base-map';
import type { AirportMap, AirportPlaceKind } from '@business-travel/domain/maps';
import type { GeoJSONSourceSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';
import type { Theme } from '../../ui';
import type { MapOverlay } from '../base-map';

const PALETTES = {
  light: { apron: '#DFE4EE', terminal: '#FFFFFF', outline: '#B9C2D6', room: '#DDE6FB', passage: '#F1F4F9' },
  dark: { apron: '#0B111D', terminal: '#1D2739', outline: '#3B4A69', room: '#27365A', passage: '#182133' },
};

function createSource(features: Feature[]): GeoJSONSourceSpecification {
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}

function buildLayers({ scheme, colors }: Theme): LayerSpecification[] {
  const palette = PALETTES[scheme];
  const font = { 'text-font': [MAP_FONT_NAME] };
  const halo = { 'text-halo-color': palette.terminal, 'text-halo-width': 1.5 };
  return [
    { id: 'apron', type: 'background', paint: { 'background-color': palette.apron } },
    // Terminals cover their own walkways, so only the tunnels and bridges between them show.
    {
      id: 'passages',
      type: 'line',
      source: 'walkways',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.passage,
        'line-width': ['interpolate', ['linear'], ['zoom'], 14, 4, 15, 16, 18, 36],
      },
    },
    {
      id: 'outlines',
      type: 'line',
      source: 'terminals',
      paint: { 'line-color': palette.outline, 'line-width': 2.5 },
    },
    { id: 'terminals', type: 'fill', source: 'terminals', paint: { 'fill-color': palette.terminal } },
    {
      id: 'rooms',
      type: 'fill',
      source: 'rooms',
      paint: { 'fill-color': palette.room, 'fill-outline-color': palette.terminal },
    },
    {
      id: 'places',
      type: 'symbol',
      source: 'places',
      filter: ['!=', ['get', 'kind'], 'gate'],
      layout: {
        ...font,
        'icon-image': ['get', 'kind'],
        'icon-size': 0.85,
        'icon-padding': 5,
        'symbol-sort-key': ['match', ['get', 'kind'], 'security', 0, 'lounge', 1, 2],
        'text-field': ['step', ['zoom'], '', 17, ['coalesce', ['get', 'name'], '']],
        'text-optional': true,
        'text-size': 11,
        'text-anchor': 'top',
        'text-offset': [0, 1.1],
        'text-max-width': 8,
      },
      paint: { ...halo, 'text-color': colors.textSecondary },
    },
    {
      id: 'gates',
      type: 'symbol',
      source: 'places',
      minzoom: 14.3,
      filter: ['==', ['get', 'kind'], 'gate'],
      layout: { ...font, 'text-field': ['get', 'name'], 'text-size': 12, 'text-padding': 4 },
      paint: { ...halo, 'text-color': colors.text },
    },
    {
      id: 'terminal-names',
      type: 'symbol',
      source: 'terminals',
      maxzoom: 15,
      layout: {
        ...font,
        'text-field': ['coalesce', ['get', 'name'], ''],
        'text-size': 12,
        'text-max-width': 8,
        'text-padding': 8,
      },
      paint: { ...halo, 'text-color': colors.text },
    },
  ];
}

/** A feature without a mapped level shows on every level. */
export function buildAirportOverlay(
  airportMap: AirportMap,
  theme: Theme,
  kinds: AirportPlaceKind[],
  level: number,
): MapOverlay {
  const isOnLevel = ({ properties: { levels } }: { properties: { levels: number[] } }): boolean =>
    levels.length === 0 || levels.includes(level);
  return {
    sources: {
      terminals: createSource(airportMap.terminals),
      walkways: createSource(airportMap.walkways),
      rooms: createSource(airportMap.rooms.filter(isOnLevel)),
      places: createSource(
        airportMap.places.filter(isOnLevel).filter(({ properties }) => kinds.includes(properties.kind)),
      ),
    },
    layers: buildLayers(theme),
  };
}
