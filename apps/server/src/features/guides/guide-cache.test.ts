import { setUpTestServer } from '@business-travel/test/server';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const { clock, guideSource } = server.adapters;
const TAMPERE = { name: 'Tampere', lat: 61.4991, lng: 23.7871, locale: 'ja' };

beforeEach(async () => {
  clock.setTime('2027-03-01T12:00Z');
  guideSource.isFailing = false;
  await server.database.deleteFrom('cachedGuides').execute();
});

async function fetchJson(path, searchParams) {
  return (await server.createUser()).api.get(path, { searchParams }).json();
}

async function fetchAfterBuild(city = TAMPERE) {
  await fetchJson('guides', city);
  await server.runJobs();
  return fetchJson('guides', city);
}

describe('GET /guides', () => {
  it('returns preparing before the build', async () => {
    expect(await fetchJson('guides', TAMPERE)).toEqual({ state: 'preparing', guide: null });
  });

  it('returns the English guide for a locale without an edition', async () => {
    expect(await fetchAfterBuild()).toMatchObject({
      state: 'ready',
      guide: { city: 'Tampere', language: 'en' },
    });
  });

  it('returns not_found for a city without a page', async () => {
    expect(await fetchAfterBuild({ ...TAMPERE, name: 'Nowhere' })).toEqual({
      state: 'not_found',
      guide: null,
    });
  });

  it('returns failed when the source fails', async () => {
    guideSource.isFailing = true;

    expect(await fetchAfterBuild()).toEqual({ state: 'failed', guide: null });
  });

  it('keeps an expired guide when its refresh fails', async () => {
    await fetchAfterBuild();
    clock.setTime('2027-04-15T12:00Z');
    guideSource.isFailing = true;

    expect((await fetchAfterBuild()).guide.city).toBe('Tampere');
  });

  it('adds the places to the place search', async () => {
    await fetchAfterBuild();

    const places = await fetchJson('map/places', { lat: 61.5, lng: 23.79, q: 'vapri' });

    expect(places).toMatchObject([{ kind: 'guide', name: 'Vapriikki' }]);
  });
});
