import { readFile, stat } from 'node:fs/promises';
import { OperatorError } from '../operator-error';
import { MAX_OSM_DOCUMENT_BYTES, type OsmDocument, type OsmSource } from '../ports/osm-source';

export async function readOsmFile(path: string): Promise<OsmDocument> {
  const format = path.toLowerCase().endsWith('.pbf') ? 'pbf' : 'overpass';
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) throw new OperatorError(`path (${path}) is not a readable file`);
  if (stats.size > MAX_OSM_DOCUMENT_BYTES[format]) {
    throw new OperatorError(
      `${path} has ${stats.size} bytes, and the limit is ${MAX_OSM_DOCUMENT_BYTES[format]}. Cut it to one city, for example with "osmium extract".`,
    );
  }
  return { format, bytes: await readFile(path) };
}

/** Answers every request with the whole `.osm.pbf` or Overpass JSON file at `path`. */
export function createFileOsmSource(path: string): OsmSource {
  return { fetchRegion: () => readOsmFile(path), fetchAirport: () => readOsmFile(path) };
}
