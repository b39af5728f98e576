import { fileURLToPath } from 'node:url';
import type { Bounds } from '@business-travel/domain/base-map';

/** Rename it when the conversion changes. */
export const CACHE_DIRECTORY = fileURLToPath(new URL('../../../../../.cache/montevideo-1', import.meta.url));

export const SOURCE_ZOOM = 12;
export const SOURCE_TILES = [1407, 1408, 1409, 1410].flatMap((x) => [2471, 2472].map((y) => ({ x, y })));
export const DATA_BOUNDS: Bounds = [-56.3378, -34.9579, -55.9864, -34.8139];

export const MIN_TILE_ZOOM = 9;

export function hasTileData(zoom: number, x: number, y: number): boolean {
  const requestShift = Math.max(zoom - SOURCE_ZOOM, 0);
  const sourceShift = Math.max(SOURCE_ZOOM - zoom, 0);
  return (
    zoom >= MIN_TILE_ZOOM &&
    SOURCE_TILES.some(
      (tile) => tile.x >> sourceShift === x >> requestShift && tile.y >> sourceShift === y >> requestShift,
    )
  );
}
