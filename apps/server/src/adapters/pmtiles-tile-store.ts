import { createReadStream } from 'node:fs';
import { arrayBuffer } from 'node:stream/consumers';
import { SECOND_MS } from '@business-travel/domain/time';
import { PMTiles, ResolvedValueCache, type Source } from 'pmtiles';
import type { TileStore } from '../ports/tile-store';

const READ_TIMEOUT_MS = 10 * SECOND_MS;

function createFileSource(path: string): Source {
  return {
    getKey: () => path,
    getBytes: async (offset, length) => ({
      data: await arrayBuffer(createReadStream(path, { start: offset, end: offset + length - 1 })),
    }),
  };
}

/** `location` is the path of an archive, or its URL on a server that supports range requests. */
export function createPmtilesTileStore(location: string): TileStore {
  // The default cache would keep a failed header request for ever.
  const archive = new PMTiles(
    /^https?:/.test(location) ? location : createFileSource(location),
    new ResolvedValueCache(),
  );
  return {
    async readTile(zoom, x, y) {
      const tile = await archive.getZxy(zoom, x, y, AbortSignal.timeout(READ_TIMEOUT_MS));
      return tile ? new Uint8Array(tile.data) : null;
    },
  };
}
