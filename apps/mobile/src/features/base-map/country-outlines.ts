import { MAP_PALETTES, type MapScheme } from '@business-travel/domain/base-map';
import { COUNTRY_OUTLINES, unwrapRing } from '@business-travel/reference-data/outlines';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { once } from 'es-toolkit';
import type { MultiPolygon } from 'geojson';

/** The outlines are too coarse beyond this zoom level. */
const MAX_OUTLINE_ZOOM = 9;

const getPlanarOutlines = once((): MultiPolygon => ({
  type: 'MultiPolygon',
  coordinates: COUNTRY_OUTLINES.coordinates.map((rings) => rings.map(unwrapRing)),
}));

/** Bundled country outlines lie under the tiles, so an overview has land and sea without a connection. */
export function addCountryOutlines(streetStyle: StyleSpecification, scheme: MapScheme): StyleSpecification {
  const { land, water } = MAP_PALETTES[scheme];
  return {
    ...streetStyle,
    sources: {
      ...streetStyle.sources,
      outlines: { type: 'geojson', data: getPlanarOutlines() },
    },
    layers: [
      ...streetStyle.layers.slice(0, 1),
      {
        id: 'outline-sea',
        type: 'background',
        maxzoom: MAX_OUTLINE_ZOOM,
        paint: { 'background-color': water },
      },
      {
        id: 'outline-land',
        type: 'fill',
        source: 'outlines',
        maxzoom: MAX_OUTLINE_ZOOM,
        paint: { 'fill-color': land },
      },
      ...streetStyle.layers.slice(1),
    ],
  };
}
