import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { DAY_MS, getUtcDate } from '@business-travel/domain/time';
import { trackFlights } from '@business-travel/server/src/features/flights';
import { pollFlightJob } from '@business-travel/server/src/features/flights/poll-flight';
import { enqueueJobs } from '@business-travel/server/src/jobs';
import { serve } from '@hono/node-server';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { setUpTestServer } from '../support/server';
import { startServerProcess } from '../support/server-process';

const TRAVELLER_COUNT = 200;
/** More than one process runs at a time, so both processes take some. */
const COMPETING_JOB_COUNT = 16;

const server = await setUpTestServer();
const date = getUtcDate(Date.now() + 5 * DAY_MS);
const provider = { gate: 'B2', callCount: 0 };
const tokens = [];
let serverProcesses;

const providerServer = serve({
  hostname: '127.0.0.1',
  port: 0,
  overrideGlobalObjects: false,
  fetch() {
    provider.callCount += 1;
    const scheduledTime = { utc: `${date} 12:00Z`, local: `${date} 12:00+00:00` };
    return Response.json([
      {
        status: 'Expected',
        departure: { airport: { iata: 'KEF' }, scheduledTime, gate: provider.gate },
        arrival: { airport: { iata: 'FRA' } },
      },
    ]);
  },
});
afterAll(() => providerServer.close());

async function addTraveller() {
  const user = await server.createUser();
  const trip = buildTrip({ startDate: date, endDate: date });
  tokens.push(await server.registerPushToken(user));
  await server.seedTrip(user, trip, [
    buildFlight(trip, { from: `KEF ${date} 12:00`, to: `FRA ${date} 17:00` }),
  ]);
  await trackFlights(server.context, user.userId);
}

function listPushMessages() {
  return serverProcesses.flatMap(({ logEntries }) =>
    logEntries.flatMap(({ pushMessages }) => pushMessages ?? []),
  );
}

describe('a gate change for 200 travellers, with two server processes', () => {
  beforeAll(async () => {
    await Promise.all(range(TRAVELLER_COUNT).map(addTraveller));
    server.adapters.flightStatusSource.changeFlight(
      { carrierCode: 'LH', flightNumber: '401' },
      { gate: 'B2' },
    );
    await server.runJobs();
    const settings = {
      DATABASE_URL: server.context.config.DATABASE_URL,
      AERODATABOX_KEY: 'test-key',
      AERODATABOX_URL: `http://127.0.0.1:${providerServer.address().port}`,
    };
    serverProcesses = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);

    provider.gate = 'B4';
    const { flightKey } = await server.database
      .updateTable('trackedFlights')
      .set({ nextPollAt: 0 })
      .returning('flightKey')
      .executeTakeFirst();
    await enqueueJobs(
      server.database,
      pollFlightJob,
      range(COMPETING_JOB_COUNT).map(() => ({ payload: { flightKey } })),
    );
    await vi.waitUntil(() => listPushMessages().length >= TRAVELLER_COUNT, { timeout: 20_000 });
    await Promise.all(serverProcesses.map(({ sendSignal }) => sendSignal('SIGTERM')));
  });

  it('costs one provider call', () => {
    expect(provider.callCount).toBe(1);
  });

  it('sends each traveller one push message', () => {
    expect(
      listPushMessages()
        .map(({ token }) => token)
        .sort(),
    ).toEqual(tokens.sort());
  });
});
