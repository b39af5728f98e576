import type { OsmSource } from './osm-source';
import type { TileStore } from './tile-store';

export interface MapProviders {
  tileStore: TileStore | null;
  osmSource: OsmSource | null;
}
