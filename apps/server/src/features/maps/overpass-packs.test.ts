import { hash } from 'node:crypto';
import {
  buildExtract,
  createOsmBuilders,
  toOverpassJson,
} from '@business-travel/dev-server/src/builders/osm';
import { buildHotel, buildTrip, getCity } from '@business-travel/dev-server/src/builders/trips';
import { segmentsTable } from '@business-travel/domain/trips';
import { startLoopbackServer } from '@business-travel/test/loopback-server';
import { setUpTestServer } from '@business-travel/test/server';
import { beforeEach, describe, expect, it } from 'vitest';
import { saveListedPlaces } from '.';
import { createOverpassOsmSource } from '../../adapters/overpass-osm-source';

const server = await setUpTestServer();
const { lat, lng } = getCity('Frankfurt');
const { getCoordinates, buildPoint, buildWay } = createOsmBuilders({ lat, lng });
const CITY_JSON = toOverpassJson(
  buildExtract({
    ways: [buildWay('0,0 500,0', { highway: 'residential' })],
    points: [buildPoint('400,10', { tourism: 'hotel', name: 'Hotel am Mainufer' })],
  }),
);

let user;

beforeEach(async () => {
  server.adapters.clock.setTime('2020-03-01T12:00Z');
  await server.database.deleteFrom('mapPacks').execute();
  user = await server.createUser();
});

async function startOverpass(body = CITY_JSON) {
  const overpass = await startLoopbackServer((request) => request.text().then(() => new Response(body)));
  server.adapters.osmSource = createOverpassOsmSource(overpass.url, 'operator@example.com');
  return overpass;
}

function fetchRegion() {
  return user.api.get('map/region', { searchParams: { lat, lng } }).json();
}

async function buildRegion() {
  await fetchRegion();
  await server.runJobs();
  return fetchRegion();
}

describe('GET /map/region', () => {
  it('answers before the build has run', async () => {
    await startOverpass();

    expect(await fetchRegion()).toEqual({ pack: null, isPreparing: true });
  });

  it('queries Overpass once for concurrent requests', async () => {
    const { requests } = await startOverpass();

    await Promise.all([buildRegion(), buildRegion(), buildRegion()]);

    expect(requests).toHaveLength(1);
  });

  it('sends the box as south, west, north, east', async () => {
    const { requests } = await startOverpass();

    await buildRegion();

    expect((await requests[0].formData()).get('data')).toMatch(
      /way\[highway\]\(50\.0\d+,8\.5\d+,50\.1\d+,8\.7\d+\)/,
    );
  });

  it('lists files that download with their checksum', async () => {
    await startOverpass();
    const { pack } = await buildRegion();

    const bytes = await user.api.get(`map/packs/${pack.id}/${pack.files.foot.sha256}`).arrayBuffer();

    expect(hash('sha256', new Uint8Array(bytes))).toBe(pack.files.foot.sha256);
  });

  it('stops preparing a region without streets', async () => {
    await startOverpass('{"elements":[]}');

    expect(await buildRegion()).toEqual({ pack: null, isPreparing: false });
  });

  it('prepares nothing without a source', async () => {
    server.adapters.osmSource = null;

    expect(await fetchRegion()).toEqual({ pack: null, isPreparing: false });
  });

  it.each([
    ['a complete answer', CITY_JSON, 2],
    ['a timed-out answer', CITY_JSON.replace('{', '{"remark":"runtime error: Query timed out",'), 1],
  ])('refreshes a month-old pack from %s', async (_description, body, expectedVersion) => {
    await startOverpass();
    await buildRegion();
    await startOverpass(body);
    server.adapters.clock.setTime('2020-04-01T12:00Z');

    expect((await buildRegion()).pack.version).toBe(expectedVersion);
  });
});

describe('GET /map/places', () => {
  it.each([
    ['mainufer', 'hotel'],
    ['FRA', 'airport'],
    ['romer', 'guide'],
  ])('finds "%s" as a place of kind %s', async (q, expectedKind) => {
    await startOverpass();
    await buildRegion();
    await saveListedPlaces(server.database, 'frankfurt', [
      { kind: 'guide', name: 'Römer', address: null, lat, lng },
    ]);

    const [place] = await user.api.get('map/places', { searchParams: { q, lat, lng } }).json();

    expect(place.kind).toBe(expectedKind);
  });
});

describe('a pushed hotel', () => {
  async function pushHotel(options) {
    await startOverpass();
    await buildRegion();
    const trip = buildTrip();
    const changes = {
      trips: { updated: [trip], deleted: [] },
      segments: { updated: [buildHotel(trip, options)], deleted: [] },
    };
    await user.api.post('sync', { json: { changes } });
    await server.runJobs();
    const [hotel] = await server.pullRecords(user, segmentsTable);
    return hotel.startLocation.coordinates;
  }

  it('gets the coordinates of the mapped hotel', async () => {
    expect((await pushHotel()).lng).toBeCloseTo(getCoordinates('400,10').lng, 5);
  });

  it('stays without coordinates when it is not mapped', async () => {
    expect(await pushHotel({ title: 'Pension Unbekannt' })).toBeNull();
  });

  it('keeps a dropped pin', async () => {
    expect(await pushHotel({ start: { coordinates: { lat: 50.1, lng: 8.7 } } })).toEqual({
      lat: 50.1,
      lng: 8.7,
    });
  });
});
