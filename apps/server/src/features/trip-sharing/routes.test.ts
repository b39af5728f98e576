import { buildStatusRecord } from '@business-travel/dev-server/src/builders/flights';
import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { flightStatusesTable } from '@business-travel/domain/flights';
import { setUpTestServer } from '@business-travel/test/server';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();

beforeEach(() => server.adapters.clock.setTime('2027-03-01T12:00Z'));

async function createFeed(trip = buildTrip(), segments = []) {
  const user = await server.createUser();
  await server.seedTrip(user, trip, segments);
  const { path } = await user.api.put('calendar-feed').json();
  return { user, path, fetchFeed: () => server.anonymousApi.get(path) };
}

describe('the calendar feed', () => {
  it('shows a delayed flight at its expected time', async () => {
    const trip = buildTrip();
    const flight = buildFlight(trip, { from: 'JFK 2027-03-15 15:50' });
    const { user, fetchFeed } = await createFeed(trip, [flight]);
    await server.seedRecords(user, flightStatusesTable, [buildStatusRecord(flight, { delayMin: 25 })]);

    expect(await fetchFeed().text()).toContain('DTSTART:20270315T201500Z');
  });

  it("omits other users' trips", async () => {
    await createFeed(buildTrip({ title: 'Merger talks' }));
    const { fetchFeed } = await createFeed(buildTrip({ title: 'Trade fair' }));

    expect((await fetchFeed().text()).match(/SUMMARY:.*/g)).toEqual(['SUMMARY:Trade fair']);
  });

  it('keeps its link when it is turned on twice', async () => {
    const { user, path } = await createFeed();

    await user.api.put('calendar-feed');

    expect(await user.api.get('calendar-feed').json()).toEqual({ path });
  });

  it('keeps a revoked link dead after a new one is created', async () => {
    const { user, fetchFeed } = await createFeed();

    await user.api.delete('calendar-feed');
    await user.api.put('calendar-feed');

    expect((await fetchFeed()).status).toBe(404);
  });
});
