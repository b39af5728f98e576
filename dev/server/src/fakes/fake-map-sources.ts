import { existsSync } from 'node:fs';
import { containsPoint, getCenter, type Bounds } from '@business-travel/domain/base-map';
import { MINUTE_MS } from '@business-travel/domain/time';
import { readOsmFile } from '@business-travel/server/src/adapters/file-osm-source';
import { createPmtilesTileStore } from '@business-travel/server/src/adapters/pmtiles-tile-store';
import { defineWorkerTask } from '@business-travel/server/src/jobs';
import type { OsmDocument, OsmSource } from '@business-travel/server/src/ports/osm-source';
import type { TileStore } from '@business-travel/server/src/ports/tile-store';
import { once } from 'es-toolkit';
import { CACHE_DIRECTORY, DATA_BOUNDS, hasTileData, MIN_TILE_ZOOM } from './montevideo/coverage';
import { buildOverviewTile } from './overview-tiles';

const buildCacheInWorker = defineWorkerTask<void, void>({
  moduleUrl: new URL('montevideo/cache-worker.ts', import.meta.url),
  timeoutMs: 5 * MINUTE_MS,
  maxHeapMb: 2048,
});

/** The first request for Montevideo converts its data, once for each checkout. */
const ensureCache = once(async () => {
  if (!existsSync(CACHE_DIRECTORY)) await buildCacheInWorker();
});

async function readDocument(bounds: Bounds, fileName: string): Promise<OsmDocument | null> {
  if (!containsPoint(DATA_BOUNDS, getCenter(bounds))) return null;
  await ensureCache();
  return readOsmFile(`${CACHE_DIRECTORY}/${fileName}`);
}

/** Real OpenStreetMap tiles of Montevideo, and only coasts and city names elsewhere. */
export function createFakeTileStore(): TileStore {
  const archive = createPmtilesTileStore(`${CACHE_DIRECTORY}/tiles.pmtiles`);
  return {
    async readTile(zoom, x, y) {
      if (zoom < MIN_TILE_ZOOM) return buildOverviewTile(zoom, x, y);
      if (!hasTileData(zoom, x, y)) return null;
      await ensureCache();
      return archive.readTile(zoom, x, y);
    },
  };
}

/** Real OpenStreetMap data of Montevideo and its airport, and none elsewhere. */
export function createFakeOsmSource(): OsmSource {
  return {
    fetchRegion: ({ bounds }) => readDocument(bounds, 'city.json'),
    fetchAirport: (bounds) => readDocument(bounds, 'airport.json'),
  };
}
