import { truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  buildExtract,
  createOsmBuilders,
  toOverpassJson,
} from '@business-travel/dev-server/src/builders/osm';
import { findAirport } from '@business-travel/reference-data/airports';
import { setUpTestServer } from '@business-travel/test/server';
import { noop } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { importAdditions, importAirport, importRegion, parseOsmDocument } from '.';
import { createFileOsmSource } from '../../adapters/file-osm-source';

const server = await setUpTestServer();
const { context } = server;
const { api } = await server.createUser();
const { lat, lng } = findAirport('FRA');
const { buildWay } = createOsmBuilders({ lat, lng });
const EXTRACT_JSON = toOverpassJson(
  buildExtract({
    ways: [
      buildWay('-500,-500 500,500', { highway: 'primary' }),
      buildWay('0,0 90,0 90,90 0,0', { aeroway: 'terminal' }),
    ],
  }),
);

async function createSource(fileName, content, sizeBytes = content.length) {
  const filePath = path.join(context.config.BLOB_DIRECTORY, fileName);
  await writeFile(filePath, content);
  await truncate(filePath, sizeBytes);
  return createFileOsmSource(filePath);
}

describe('importRegion', () => {
  async function importFile(...file) {
    return importRegion(context, await createSource(...file), 'Frankfurt', noop);
  }

  async function fetchPack() {
    return (await api.get('map/region', { searchParams: { lat, lng } }).json()).pack;
  }

  it('serves the region for a point inside the extract', async () => {
    await importFile('city.json', EXTRACT_JSON);

    expect((await fetchPack()).id).toBe('city_frankfurt');
  });

  it.each([
    ['truncated JSON', ['city.json', EXTRACT_JSON.slice(0, 90)], /not a complete, valid overpass/],
    ['a web page named .pbf', ['city.osm.pbf', '<html>Not found</html>'], /not a complete, valid pbf/],
    ['a PBF with a damaged block', ['city.osm.pbf', '\0\0\0\x04garbage!'], /not a complete, valid pbf/],
    ['an empty file', ['city.osm.pbf', ''], /has 0 bytes/],
    ['an oversized file', ['city.osm.pbf', '', 64_000_001], /the limit is 64000000/],
    ['an extract without streets', ['city.json', '{"elements":[]}'], /no streets/],
  ])('refuses %s', async (_description, file, expectedMessage) => {
    await expect(importFile(...file)).rejects.toThrow(expectedMessage);
  });

  it('keeps the existing files after a failed import', async () => {
    await importFile('city.json', EXTRACT_JSON);

    await importFile('city.json', '{').catch(noop);

    const { id, files } = await fetchPack();
    expect((await api.get(`map/packs/${id}/${files.car.sha256}`)).status).toBe(200);
  });
});

describe('importAdditions', () => {
  function addLounge(name, coordinates = [lng, lat]) {
    const features = [
      { geometry: { type: 'Point', coordinates }, properties: { kind: 'lounge', name, level: 2 } },
    ];
    return importAdditions(context, 'FRA', JSON.stringify({ features }));
  }

  async function importFrankfurtAirport() {
    await importAirport(context, await createSource('airport.json', EXTRACT_JSON), 'FRA', noop);
  }

  async function fetchPlaceNames() {
    const { pack } = await api.get('map/airports/FRA').json();
    const { places } = await api.get(`map/packs/${pack.id}/${pack.files.geojson.sha256}`).json();
    return places.map(({ properties }) => properties.name);
  }

  it('replaces the earlier additions in the published pack', async () => {
    await importFrankfurtAirport();
    await addLounge('Old lounge');

    await addLounge('New lounge');

    expect(await fetchPlaceNames()).toEqual(['New lounge']);
  });

  it('applies the additions to a later import', async () => {
    await addLounge('Sky lounge');

    await importFrankfurtAirport();

    expect(await fetchPlaceNames()).toEqual(['Sky lounge']);
  });

  it('refuses swapped coordinates', async () => {
    await expect(addLounge('Lounge', [lat, lng])).rejects.toThrow(/longitude comes first/);
  });
});

describe('parseOsmDocument', () => {
  const nodes = [1, 2, 4, 5].map((id) => ({ type: 'node', id, lat: 50, lon: id }));

  function parseElements(elements) {
    return parseOsmDocument({ format: 'overpass', bytes: Buffer.from(JSON.stringify({ elements })) });
  }

  it('splits a way at a missing node', async () => {
    const { ways } = await parseElements([
      { type: 'way', id: 9, nodes: [1, 2, 3, 4, 5], tags: { highway: 'path' } },
      ...nodes,
    ]);

    expect(ways.map(({ positions }) => positions.map(([longitude]) => longitude))).toEqual([
      [1, 2],
      [4, 5],
    ]);
  });

  it('reads a restriction whose via node has inline geometry', async () => {
    const members = [
      { type: 'way', ref: 8, role: 'to' },
      { type: 'node', ref: 3, role: 'via', lat: 50, lon: 3 },
      { type: 'way', ref: 7, role: 'from' },
    ];

    const { restrictions } = await parseElements([
      { type: 'relation', id: 1, members, tags: { type: 'restriction' } },
    ]);

    expect(restrictions).toMatchObject([{ wayIds: [7, 8], viaPosition: [3, 50] }]);
  });
});
