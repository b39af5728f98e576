import { gzipSync } from 'node:zlib';
import { getCenter, MAX_TILE_ZOOM, toLngLat, type Bounds } from '@business-travel/domain/base-map';
import { sortBy, sumBy } from 'es-toolkit';
import { Compression, TileType } from 'pmtiles';

// The `pmtiles` package reads this format, but has no writer.

export interface ArchiveTile {
  tileId: number;
  gzippedBytes: Uint8Array;
}

const HEADER_SIZE = 127;
const SPECIFICATION_VERSION = 3;

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

/** The entries are contiguous. A `runLength` of 0 marks an entry that points to a leaf directory. */
function encodeDirectory(entries: { tileId: number; length: number }[], runLength: number): Uint8Array {
  const values = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(() => runLength),
    ...entries.map(({ length }) => length),
    ...entries.map((_entry, index) => (index === 0 ? 1 : 0)),
  ];
  return gzipSync(Uint8Array.from(values.flatMap(encodeVarint)));
}

function encodeHeader(sectionSizes: number[], tileCount: number, bounds: Bounds): Uint8Array {
  const header = Buffer.alloc(HEADER_SIZE);
  let offset = header.writeUInt8(SPECIFICATION_VERSION, header.write('PMTiles'));
  let sectionOffset = HEADER_SIZE;
  for (const size of sectionSizes) {
    offset = header.writeBigUInt64LE(BigInt(sectionOffset), offset);
    offset = header.writeBigUInt64LE(BigInt(size), offset);
    sectionOffset += size;
  }
  // The counts of addressed tiles, entries and distinct contents.
  for (const count of [tileCount, tileCount, tileCount])
    offset = header.writeBigUInt64LE(BigInt(count), offset);
  const isClustered = 1;
  for (const byte of [isClustered, Compression.Gzip, Compression.Gzip, TileType.Mvt, 0, MAX_TILE_ZOOM]) {
    offset = header.writeUInt8(byte, offset);
  }
  for (const degrees of bounds) offset = header.writeInt32LE(Math.round(degrees * 1e7), offset);
  offset = header.writeUInt8(MAX_TILE_ZOOM, offset);
  for (const degrees of toLngLat(getCenter(bounds)))
    offset = header.writeInt32LE(Math.round(degrees * 1e7), offset);
  return header;
}

/** One leaf directory lists every tile, because the root directory is limited to 16 KiB. */
export function writePmtiles(tiles: ArchiveTile[], bounds: Bounds): Uint8Array {
  const sortedTiles = sortBy(tiles, ['tileId']);
  const entries = sortedTiles.map(({ tileId, gzippedBytes }) => ({ tileId, length: gzippedBytes.length }));
  const leafDirectory = encodeDirectory(entries, 1);
  const rootDirectory = encodeDirectory(
    [{ tileId: entries[0]?.tileId ?? 0, length: leafDirectory.length }],
    0,
  );
  const sections = [rootDirectory, gzipSync('{"vector_layers":[]}'), leafDirectory];
  const sectionSizes = [...sections.map(({ length }) => length), sumBy(entries, ({ length }) => length)];
  return Buffer.concat([
    encodeHeader(sectionSizes, tiles.length, bounds),
    ...sections,
    ...sortedTiles.map(({ gzippedBytes }) => gzippedBytes),
  ]);
}
