import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { MAP_FONT_NAME, MAX_TILE_ZOOM } from '@business-travel/domain/base-map';
import { range } from 'es-toolkit';
import * as v from 'valibot';
import { ApiError, definePublicRoute, type Route } from '../../http';

const STYLES_PACKAGE_PATH = createRequire(import.meta.url).resolve('tileserver-gl-styles/package.json');
const GLYPH_DIRECTORY = path.join(path.dirname(STYLES_PACKAGE_PATH), 'fonts', MAP_FONT_NAME);
const GLYPH_RANGES = range(0, 65_536, 256).map((start) => `${start}-${start + 255}`);
const PROTOBUF_HEADERS = {
  'Content-Type': 'application/x-protobuf',
  'Cache-Control': 'public, max-age=86400',
};

const TileIndexSchema = v.pipe(v.string(), v.digits(), v.transform(Number));
const TileAddressSchema = v.pipe(
  v.object({ z: v.pipe(TileIndexSchema, v.maxValue(MAX_TILE_ZOOM)), x: TileIndexSchema, y: TileIndexSchema }),
  v.check(({ z, x, y }) => Math.max(x, y) < 2 ** z, 'x and y must be less than 2 ** z'),
);

export const baseMapRoutes: Route[] = [
  definePublicRoute(
    { method: 'GET', path: '/map/tiles/:z/:x/:y', summary: 'Get a vector tile', params: TileAddressSchema },
    async ({ context, params: { z, x, y } }) => {
      const { tileStore } = context.adapters;
      if (!tileStore) throw new ApiError(503, 'unavailable', 'TILE_ARCHIVE is not set');
      const tile = await tileStore.readTile(z, x, y);
      return new Response(tile, { status: tile ? 200 : 204, headers: PROTOBUF_HEADERS });
    },
  ),
  definePublicRoute(
    {
      method: 'GET',
      path: '/map/glyphs/:fontName/:range',
      summary: 'Get 256 glyphs of the map font',
      params: v.object({ fontName: v.string(), range: v.picklist(GLYPH_RANGES) }),
    },
    async ({ params }) =>
      new Response(await readFile(path.join(GLYPH_DIRECTORY, `${params.range}.pbf`)), {
        headers: PROTOBUF_HEADERS,
      }),
  ),
];
