import type { TileStore } from './tile-store';

export interface MapProviders {
  tileStore: TileStore | null;
}
