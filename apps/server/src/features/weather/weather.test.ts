import { buildMeeting, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { HOUR_MS, MINUTE_MS } from '@business-travel/domain/time';
import { tripWeatherTable } from '@business-travel/domain/weather';
import { setUpTestServer } from '@business-travel/test/server';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { refreshTripWeather } from './trip-weather';

const server = await setUpTestServer();
const { clock, weatherSource } = server.adapters;
const NOW = Date.parse('2027-03-14T12:00Z');

beforeEach(() => clock.setTime(NOW));

async function pushTrip(trip, segments = []) {
  const user = await server.createUser();
  await server.pushChanges(user, { trips: { updated: [trip] }, segments: { updated: segments } });
  await server.runJobs();
  return { user, pullCities: async () => (await server.pullRecords(user, tripWeatherTable))[0].cities };
}

describe('trip weather', () => {
  it('covers every stop of a new trip', async () => {
    const trip = buildTrip({ cityName: 'Vienna' });

    const { pullCities } = await pushTrip(trip, [buildMeeting(trip, { cityName: 'Prague' })]);

    expect((await pullCities()).map(({ city }) => city.name).sort()).toEqual(['Prague', 'Vienna']);
  });

  it("reuses another traveller's forecast until it expires", async () => {
    await pushTrip(buildTrip({ cityName: 'Oslo' }));
    clock.advanceTime(10 * MINUTE_MS);

    const { pullCities } = await pushTrip(buildTrip({ cityName: 'Oslo' }));

    expect(await pullCities()).toMatchObject([{ fetchedAt: NOW }]);
  });

  it('keeps the last forecast with its age when the source fails', async () => {
    const trip = buildTrip({ cityName: 'Rome' });
    const { user, pullCities } = await pushTrip(trip);
    const [{ forecast }] = await pullCities();
    vi.spyOn(weatherSource, 'fetchForecast').mockRejectedValueOnce(new Error('status 500'));
    clock.advanceTime(HOUR_MS);

    await refreshTripWeather(server.context, user.userId, trip.id);

    expect(await pullCities()).toMatchObject([{ forecast, fetchedAt: NOW, isUnavailable: true }]);
  });
});
