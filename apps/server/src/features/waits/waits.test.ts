import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { MINUTE_MS } from '@business-travel/domain/time';
import { airportWaitsTable } from '@business-travel/domain/waits';
import { setUpTestServer } from '@business-travel/test/server';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { refreshAllWaitsJob } from './jobs';

const server = await setUpTestServer();
const { clock, waitTimeSources } = server.adapters;
const NOW = Date.parse('2027-03-15T12:00Z');

beforeEach(() => clock.setTime(NOW));

async function addDeparture(from) {
  const user = await server.createUser();
  const trip = buildTrip();
  const segment = buildFlight(trip, { from, to: 'JFK' });
  await server.seedTrip(user, trip, [segment]);
  return {
    segment,
    reportWait: (minutes, segmentId = segment.id) =>
      user.api.put('wait-report', { json: { segmentId, minutes } }),
    pullRecord: async () => (await server.pullRecords(user, airportWaitsTable))[0],
  };
}

async function runScheduledRefresh() {
  await refreshAllWaitsJob.runJob(server.context);
  await server.runJobs();
}

describe('wait times from a source', () => {
  it('reach a traveller who departs within a day', async () => {
    const traveller = await addDeparture('ARN 2027-03-15 16:00');

    await runScheduledRefresh();

    expect((await traveller.pullRecord()).waits[0]).toMatchObject({ kind: 'measured', minutes: 22 });
  });

  it('keep their age when the source fails', async () => {
    const traveller = await addDeparture('HEL 2027-03-15 16:00');
    await runScheduledRefresh();
    const { waits } = await traveller.pullRecord();
    const fetchWaits = vi.spyOn(waitTimeSources[0], 'fetchWaits').mockRejectedValue(new Error('status 429'));
    onTestFinished(() => fetchWaits.mockRestore());
    clock.advanceTime(15 * MINUTE_MS);

    await runScheduledRefresh();

    expect(await traveller.pullRecord()).toMatchObject({ waits, isUnavailable: true });
  });
});

describe('PUT /wait-report', () => {
  it('shows others only the median', async () => {
    const observer = await addDeparture('LIS 2027-03-15 18:00');

    for (const minutes of [10, 15, 90])
      await (await addDeparture('LIS 2027-03-15 14:00')).reportWait(minutes);

    expect((await observer.pullRecord()).waits).toMatchObject([{ kind: 'reported', minutes: 15 }]);
  });

  it('counts each traveller once', async () => {
    const traveller = await addDeparture('OPO 2027-03-15 14:00');

    for (const minutes of [90, 90, 5]) await traveller.reportWait(minutes);

    expect((await traveller.pullRecord()).waits).toMatchObject([{ minutes: 5 }]);
  });

  it('refuses a flight on another day', async () => {
    const traveller = await addDeparture('LIS 2027-03-17 14:00');

    expect((await traveller.reportWait(10)).status).toBe(409);
  });

  it("refuses another user's flight", async () => {
    const [traveller, other] = [
      await addDeparture('DUB 2027-03-15 14:00'),
      await addDeparture('DUB 2027-03-15 14:00'),
    ];

    expect((await traveller.reportWait(10, other.segment.id)).status).toBe(404);
  });
});
