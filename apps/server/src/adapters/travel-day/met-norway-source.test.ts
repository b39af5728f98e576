import { startLoopbackServer } from '@business-travel/test/loopback-server';
import { describe, expect, it } from 'vitest';
import { createMetNorwaySource } from './met-norway-source';

const EXPIRES = 'Mon, 15 Mar 2027 12:30:00 GMT';

function createForecastResponse(symbolCode = 'cloudy') {
  const instant = { details: { air_temperature: 4 } };
  const outlook = {
    summary: { symbol_code: symbolCode },
    details: { air_temperature_min: 2, air_temperature_max: 7 },
  };
  const timeseries = [
    { time: '2027-03-15T12:00:00Z', data: { instant, next_6_hours: outlook } },
    { time: '2027-03-15T18:00:00Z', data: { instant } },
  ];
  return Response.json({ properties: { timeseries } }, { headers: { Expires: EXPIRES } });
}

async function fetchForecast(handleRequest, cachedForecast = null) {
  const { url, requests } = await startLoopbackServer(handleRequest);
  const source = createMetNorwaySource({
    baseUrl: url,
    operatorContact: 'operator@example.com',
    clock: Date,
  });
  return {
    requests,
    forecast: await source.fetchForecast({ lat: 59.912731, lng: 10.746092 }, cachedForecast),
  };
}

describe('MET Norway', () => {
  it('reads a six-hour period', async () => {
    const { forecast } = await fetchForecast(() => createForecastResponse());

    expect(forecast.periods).toMatchObject([{ durationHours: 6, tempC: 4, minC: 2, maxC: 7 }]);
  });

  it.each([
    ['fair_night', 'clear'],
    ['partlycloudy_day', 'partlyCloudy'],
    ['lightssleetshowersandthunder_day', 'thunder'],
  ])('reads %s as %s', async (symbolCode, expected) => {
    const { forecast } = await fetchForecast(() => createForecastResponse(symbolCode));

    expect(forecast.periods[0].condition).toBe(expected);
  });

  it('sends at most four decimals', async () => {
    const { requests } = await fetchForecast(() => createForecastResponse());

    expect(new URL(requests[0].url).search).toBe('?lat=59.9127&lon=10.7461');
  });

  it('extends a cached forecast that has not been modified', async () => {
    const cachedForecast = { periods: [{ tempC: 9 }], lastModified: 'Mon, 15 Mar 2027 11:00:00 GMT' };
    const handleRequest = ({ headers }) =>
      new Response(null, {
        status: headers.get('If-Modified-Since') === cachedForecast.lastModified ? 304 : 500,
        headers: { Expires: EXPIRES },
      });

    const { forecast } = await fetchForecast(handleRequest, cachedForecast);

    expect(forecast).toEqual({ ...cachedForecast, expiresAt: Date.parse(EXPIRES) });
  });
});
