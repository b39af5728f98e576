import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import type { Bounds } from '@business-travel/domain/base-map';
import { clipExtract } from '@business-travel/routing/osm';
import { extractTileArchive } from '@business-travel/server/src/features/base-map/tile-archive';
import { toOverpassJson } from '../../builders/osm';
import { CACHE_DIRECTORY, DATA_BOUNDS } from './coverage';
import { createExtractTileStore } from './cut-tiles';
import { estimateSea } from './estimate-sea';
import { readMontevideoExtract } from './read-extract';

/** Addresses and places are limited to the centre, which keeps the first build of the region short. */
const CENTER_BOUNDS: Bounds = [-56.23, -34.94, -56.12, -34.885];
const AIRPORT_BOUNDS: Bounds = [-56.04, -34.85, -56, -34.82];

export default async function buildCache(): Promise<void> {
  const extract = readMontevideoExtract();
  const tileStore = createExtractTileStore({
    ...extract,
    ways: [...extract.ways, ...estimateSea(extract.ways)],
  });
  const tiles = await extractTileArchive(tileStore, { bounds: DATA_BOUNDS, outerBounds: DATA_BOUNDS });
  const temporaryDirectory = `${CACHE_DIRECTORY}.${crypto.randomUUID()}`;
  await mkdir(temporaryDirectory, { recursive: true });
  await writeFile(`${temporaryDirectory}/tiles.pmtiles`, tiles ?? '');
  await writeFile(
    `${temporaryDirectory}/city.json`,
    toOverpassJson({ ...extract, points: clipExtract(extract, CENTER_BOUNDS).points }),
  );
  await writeFile(`${temporaryDirectory}/airport.json`, toOverpassJson(clipExtract(extract, AIRPORT_BOUNDS)));
  // Renaming fails when another process has built the cache in the meantime.
  await rename(temporaryDirectory, CACHE_DIRECTORY).catch(() => rm(temporaryDirectory, { recursive: true }));
}
