import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { readDevConfig } from '@business-travel/dev-server/src/dev-config';
import { findBookedFlight } from '@business-travel/domain/flights';
import { startLoopbackServer } from '@business-travel/test/loopback-server';
import { describe, expect, it } from 'vitest';
import { createFlightStatusSource } from '.';
import { ProviderError } from '../provider-client';
import { createAeroApiSource } from './aeroapi-source';
import { createAeroDataBoxSource } from './aerodatabox-source';
import { createMetNorwaySource } from './met-norway-source';
import { createSwedaviaSource } from './swedavia-source';
import { createTsaWaitTimesSource } from './tsa-wait-times-source';

const booking = findBookedFlight(buildFlight(buildTrip()));

const CALLS = {
  AeroAPI: (options) => createAeroApiSource(options, 'test-key').fetchFlight(booking),
  AeroDataBox: (options) => createAeroDataBoxSource(options, 'test-key').fetchFlight(booking),
  'MET Norway': (options) => createMetNorwaySource(options).fetchForecast({ lat: 50, lng: 8 }, null),
  Swedavia: (options) => createSwedaviaSource(options, 'test-key').fetchWaits('ARN'),
  TSAWaitTimes: (options) => createTsaWaitTimesSource(options, 'test-key').fetchWaits('JFK'),
};

async function callSource(name, handleRequest, timeoutMs) {
  const { url } = await startLoopbackServer(handleRequest);
  return CALLS[name]({
    baseUrl: url,
    operatorContact: 'operator@example.com',
    timeoutMs,
    clock: { now: () => booking.departureAt },
  });
}

describe.each(Object.keys(CALLS))('%s', (name) => {
  it('rejects after the timeout', async () => {
    await expect(callSource(name, () => new Promise(() => undefined), 30)).rejects.toThrow('timeoutMs (30)');
  });

  it.each([429, 503])('rejects status %d without naming the URL', async (status) => {
    await expect(callSource(name, () => new Response('{}', { status }))).rejects.toMatchObject({
      message: `${name} returned status ${status}`,
    });
  });

  it('rejects an HTML page', async () => {
    await expect(callSource(name, () => new Response('<html>Maintenance</html>'))).rejects.toThrow(
      ProviderError,
    );
  });
});

describe('an empty reply', () => {
  const createEmptyResponse = () => new Response(null, { status: 204 });

  it.each(['AeroAPI', 'MET Norway', 'Swedavia', 'TSAWaitTimes'])('is a failure of %s', async (name) => {
    await expect(callSource(name, createEmptyResponse)).rejects.toThrow(ProviderError);
  });

  it('means no match on AeroDataBox', async () => {
    expect(await callSource('AeroDataBox', createEmptyResponse)).toBeNull();
  });
});

describe('createFlightStatusSource', () => {
  it('refuses two flight sources', () => {
    expect(() => createFlightStatusSource(readDevConfig({ AEROAPI_KEY: 'a', AERODATABOX_KEY: 'b' }))).toThrow(
      'not both',
    );
  });
});
