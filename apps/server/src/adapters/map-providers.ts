import type { Config } from '../config';
import type { MapProviders } from '../ports/map-providers';
import { createPmtilesTileStore } from './pmtiles-tile-store';

export function createMapProviders({ TILE_ARCHIVE }: Config): MapProviders {
  return { tileStore: TILE_ARCHIVE ? createPmtilesTileStore(TILE_ARCHIVE) : null };
}
