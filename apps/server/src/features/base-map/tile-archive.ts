import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { MAX_TILE_ZOOM, type Bounds } from '@business-travel/domain/base-map';
import { MAX_OUTER_TILE_ZOOM } from '@business-travel/domain/maps';
import { toRadians } from '@business-travel/domain/places';
import { chunk, compact, range } from 'es-toolkit';
import { zxyToTileId } from 'pmtiles';
import type { RegionExtent } from '../../ports/osm-source';
import type { TileStore } from '../../ports/tile-store';
import { writePmtiles, type ArchiveTile } from './write-pmtiles';

type TileAddress = [zoom: number, x: number, y: number];

const READ_CONCURRENCY = 8;

function listTileAddresses([west, south, east, north]: Bounds, zoom: number): TileAddress[] {
  const toIndex = (fraction: number): number => Math.min(Math.floor(fraction * 2 ** zoom), 2 ** zoom - 1);
  const getColumn = (lng: number): number => toIndex((lng + 180) / 360);
  const getRow = (lat: number): number => toIndex((1 - Math.asinh(Math.tan(toRadians(lat))) / Math.PI) / 2);
  return range(getColumn(west), getColumn(east) + 1).flatMap((x) =>
    range(getRow(north), getRow(south) + 1).map((y): TileAddress => [zoom, x, y]),
  );
}

async function readArchiveTile(tileStore: TileStore, address: TileAddress): Promise<ArchiveTile | null> {
  const bytes = await tileStore.readTile(...address);
  return bytes && { tileId: zxyToTileId(...address), gzippedBytes: await promisify(gzip)(bytes) };
}

/** A PMTiles archive of one region, or null when `tileStore` has no tile for it. */
export async function extractTileArchive(
  tileStore: TileStore,
  { bounds, outerBounds }: RegionExtent,
): Promise<Uint8Array | null> {
  const addresses = range(MAX_TILE_ZOOM + 1).flatMap((zoom) =>
    listTileAddresses(zoom <= MAX_OUTER_TILE_ZOOM ? outerBounds : bounds, zoom),
  );
  const tiles: ArchiveTile[] = [];
  for (const batch of chunk(addresses, READ_CONCURRENCY)) {
    tiles.push(...compact(await Promise.all(batch.map((address) => readArchiveTile(tileStore, address)))));
  }
  return tiles.length > 0 ? writePmtiles(tiles, outerBounds) : null;
}
