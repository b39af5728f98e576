import {
  buildMapStyle,
  MapFileSchema,
  MapSchemeSchema,
  MAX_TILE_ZOOM,
} from '@business-travel/domain/base-map';
import { getMimeType } from 'hono/utils/mime';
import * as v from 'valibot';
import { ApiError, definePublicRoute, type Route } from '../../http';
import { getAssetArchive, loadMapAssets } from './map-assets';

const PROTOBUF_TYPE = 'application/x-protobuf';

const TileIndexSchema = v.pipe(v.string(), v.digits(), v.transform(Number));
const TileAddressSchema = v.pipe(
  v.object({ z: v.pipe(TileIndexSchema, v.maxValue(MAX_TILE_ZOOM)), x: TileIndexSchema, y: TileIndexSchema }),
  v.check(({ z, x, y }) => Math.max(x, y) < 2 ** z, 'x and y must be less than 2 ** z'),
);

function createCacheableResponse(bytes: Uint8Array<ArrayBuffer> | null, contentType: string): Response {
  const headers = { 'Content-Type': contentType, 'Cache-Control': 'public, max-age=86400' };
  return new Response(bytes, { status: bytes ? 200 : 204, headers });
}

async function createAssetResponse(assetPath: string): Promise<Response> {
  const bytes = (await loadMapAssets())[assetPath];
  if (!bytes) throw new ApiError(404, 'not_found', `${assetPath} is not a map asset`);
  return createCacheableResponse(bytes, getMimeType(assetPath) ?? PROTOBUF_TYPE);
}

function throwNoTileStore(): never {
  throw new ApiError(503, 'unavailable', 'TILE_ARCHIVE is not set');
}

export const baseMapRoutes: Route[] = [
  definePublicRoute(
    {
      method: 'GET',
      path: '/map/styles/:scheme',
      summary: 'Get the MapLibre style of the street map',
      params: v.object({ scheme: MapSchemeSchema }),
      response: v.unknown(),
    },
    ({ request, params: { scheme } }) => {
      const mapUrl = new URL('/map', request.url);
      if (request.headers.get('X-Forwarded-Proto') === 'https') mapUrl.protocol = 'https:';
      return buildMapStyle({
        scheme,
        source: { tiles: [`${mapUrl.href}/tiles/{z}/{x}/{y}`] },
        assetsUrl: mapUrl.href,
      });
    },
  ),
  definePublicRoute(
    { method: 'GET', path: '/map/tiles/:z/:x/:y', summary: 'Get a vector tile', params: TileAddressSchema },
    async ({ context, params: { z, x, y } }) => {
      const tileStore = context.adapters.tileStore ?? throwNoTileStore();
      return createCacheableResponse(await tileStore.readTile(z, x, y), PROTOBUF_TYPE);
    },
  ),
  definePublicRoute(
    { method: 'GET', path: '/map/status', summary: 'Check that the tile store answers' },
    async ({ context }) => {
      await (context.adapters.tileStore ?? throwNoTileStore()).readTile(0, 0, 0);
    },
  ),
  definePublicRoute(
    {
      method: 'GET',
      path: '/map/glyphs/:fontName/:fileName',
      summary: 'Get 256 glyphs of the map font',
      params: v.object({ fontName: v.string(), fileName: v.string() }),
    },
    ({ params }) => createAssetResponse(`glyphs/${params.fontName}/${params.fileName}`),
  ),
  definePublicRoute(
    {
      method: 'GET',
      path: '/map/sprites/:fileName',
      summary: 'Get a sprite sheet or its index',
      params: v.object({ fileName: v.string() }),
    },
    ({ params }) => createAssetResponse(`sprites/${params.fileName}`),
  ),
  definePublicRoute(
    {
      method: 'GET',
      path: '/map/assets',
      summary: 'Get the size and checksum of the asset archive',
      response: MapFileSchema,
    },
    async () => (await getAssetArchive()).file,
  ),
  definePublicRoute(
    { method: 'GET', path: '/map/assets/archive', summary: 'Download all glyphs and sprites as a ZIP file' },
    async () =>
      new Response((await getAssetArchive()).bytes, { headers: { 'Content-Type': 'application/zip' } }),
  ),
];
