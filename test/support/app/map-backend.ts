import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { getSquareBounds, MAP_FONT_NAME } from '@business-travel/domain/base-map';
import { buildAirportMap } from '@business-travel/routing/airport-builder';
import { encodeGraph } from '@business-travel/routing/graph';
import { buildGraph } from '@business-travel/routing/graph-builder';
import { buildPlaceIndex } from '@business-travel/routing/place-index';
import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { createBackendResponse } from './test-adapters';

function readDirectory(directory, prefix) {
  return readdirSync(directory).map((name) => [
    `${prefix}/${name}`,
    new Uint8Array(readFileSync(`${directory}/${name}`)),
  ]);
}

const ASSET_ARCHIVE = zipSync(
  Object.fromEntries([
    ...readDirectory('node_modules/tileserver-gl-styles/fonts/Noto Sans Regular', `glyphs/${MAP_FONT_NAME}`),
    ...readDirectory('apps/server/src/features/base-map/sprites', 'sprites'),
  ]),
  { level: 0 },
);

function describeFile(bytes) {
  return { sha256: hash('sha256', bytes), sizeBytes: bytes.length };
}

/** Answers the map routes for a region and an airport that are built from `extract`. A test can edit `resources`. */
export function createMapBackend(center, extract) {
  const bounds = getSquareBounds(center, 6000);
  const files = {
    foot: encodeGraph(buildGraph(extract, 'foot')),
    car: encodeGraph(buildGraph(extract, 'car')),
    places: buildPlaceIndex(extract),
    tiles: strToU8('The native view does not run under Jest, so nothing reads these tiles.'),
  };
  const geojson = strToU8(JSON.stringify(buildAirportMap(extract, bounds)));
  const pack = { id: 'test', version: 1, bounds, outerBounds: bounds, files: mapValues(files, describeFile) };
  const airportPack = { id: 'test', version: 1, files: { geojson: describeFile(geojson) } };
  const getFilePath = (bytes) => `/map/packs/test/${hash('sha256', bytes)}`;
  const resources = new Map([
    ['/map/status', {}],
    ['/map/assets', describeFile(ASSET_ARCHIVE)],
    ['/map/assets/archive', ASSET_ARCHIVE],
    ['/map/region', { pack, isPreparing: false }],
    [`/map/airports/${center.iataCode}`, { pack: airportPack, isPreparing: false }],
    ...[...Object.values(files), geojson].map((bytes) => [getFilePath(bytes), bytes]),
  ]);
  const requestedPaths = [];

  function handleRequest(request) {
    const { pathname } = new URL(request.url);
    const resource = resources.get(pathname);
    requestedPaths.push(pathname);
    if (typeof resource === 'function') return resource(request);
    return resource instanceof Uint8Array
      ? new Response(resource)
      : resource && createBackendResponse(resource);
  }

  return { pack, filePaths: mapValues(files, getFilePath), resources, requestedPaths, handleRequest };
}
