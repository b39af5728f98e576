import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setUpTestServer } from '@business-travel/test/server';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { describe, expect, it } from 'vitest';
import { extractTileArchive } from '.';
import { createPmtilesTileStore } from '../../adapters/pmtiles-tile-store';

const server = await setUpTestServer({ adapters: { tileStore: null } });
const { anonymousApi } = server;

describe('map assets', () => {
  it.each(['light', 'dark'])('serves a valid %s style', async (scheme) => {
    expect(validateStyleMin(await anonymousApi.get(`map/styles/${scheme}`).json())).toEqual([]);
  });

  it('serves every icon that the style uses', async () => {
    const style = await anonymousApi.get('map/styles/light').json();

    const spriteIndex = await (await fetch(`${style.sprite}@2x.json`)).json();

    expect(Object.keys(spriteIndex)).toEqual(
      expect.arrayContaining(style.layers.flatMap(({ layout }) => layout?.['icon-image'] ?? [])),
    );
  });

  it.each([
    ['glyphs/noto-sans/0-255.pbf', 200],
    ['glyphs/noto-sans/1-2.pbf', 404],
    ['sprites/..%2Froutes.ts', 404],
    ['tiles/1/2/0', 400],
    ['tiles/1/1/0', 503],
    ['status', 503],
  ])('answers /map/%s without a tile store with status %i', async (resource, expectedStatus) => {
    expect((await anonymousApi.get(`map/${resource}`)).status).toBe(expectedStatus);
  });
});

describe('extractTileArchive', async () => {
  const sourceStore = { readTile: async (...address) => new TextEncoder().encode(address.join('/')) };
  const archivePath = path.join(server.context.config.BLOB_DIRECTORY, 'test.pmtiles');
  await writeFile(
    archivePath,
    await extractTileArchive(sourceStore, {
      bounds: [0.001, 0.001, 0.05, 0.05],
      outerBounds: [-1, -1, 1, 1],
    }),
  );
  const archiveStore = createPmtilesTileStore(archivePath);

  it.each(['0/0/0', '12/2040/2040', '15/16386/16381'])(
    'writes tile %s so that pmtiles reads it',
    async (address) => {
      const bytes = await archiveStore.readTile(...address.split('/').map(Number));

      expect(new TextDecoder().decode(bytes)).toBe(address);
    },
  );

  it('omits detailed tiles outside the inner bounds', async () => {
    expect(await archiveStore.readTile(13, 4080, 4080)).toBeNull();
  });
});
