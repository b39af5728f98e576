import type { Config } from '../config';
import type { MapProviders } from '../ports/map-providers';
import { createOverpassOsmSource } from './overpass-osm-source';
import { createPmtilesTileStore } from './pmtiles-tile-store';

export function createMapProviders({ TILE_ARCHIVE, OVERPASS_URL, OPERATOR_CONTACT }: Config): MapProviders {
  return {
    tileStore: TILE_ARCHIVE ? createPmtilesTileStore(TILE_ARCHIVE) : null,
    osmSource: OVERPASS_URL ? createOverpassOsmSource(OVERPASS_URL, OPERATOR_CONTACT) : null,
  };
}
