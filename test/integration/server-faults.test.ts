import { buildParsedImport } from '@business-travel/dev-server/src/builders/imports';
import { buildIncidentRequest } from '@business-travel/dev-server/src/builders/incidents';
import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { alertsTable } from '@business-travel/domain/alerts';
import { flightStatusesTable } from '@business-travel/domain/flights';
import { parsedImportsTable } from '@business-travel/domain/imports';
import { DAY_MS, getUtcDate, MINUTE_MS } from '@business-travel/domain/time';
import { tripsTable } from '@business-travel/domain/trips';
import { trackFlights } from '@business-travel/server/src/features/flights';
import { releaseAbandonedJobs } from '@business-travel/server/src/jobs/heartbeat';
import { noop } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createTestCompany } from '../support/companies';
import { interruptWork } from '../support/interrupt-work';
import { setUpTestServer } from '../support/server';
import { startServerProcess } from '../support/server-process';

/** The process that survives. */
const server = await setUpTestServer();
const { DATABASE_URL } = server.context.config;

async function killDuringRequest(user, sendRequest) {
  const { url, sendSignal } = await startServerProcess({ DATABASE_URL });
  await interruptWork(
    server,
    user,
    () => sendRequest(url).catch(noop),
    () => sendSignal('SIGKILL'),
  );
}

/** Kills a process in the user's waiting job, and runs the surviving one as it would three minutes later. */
async function killDuringJob(user) {
  await interruptWork(
    server,
    user,
    () => startServerProcess({ DATABASE_URL }),
    async (serverProcess) => (await serverProcess).sendSignal('SIGKILL'),
  );
  await server.context.pool.query(`update job_runners set heartbeat_at = now() - interval '3 minutes'`);
  server.adapters.clock.advanceTime(3 * MINUTE_MS);
  await releaseAbandonedJobs(server.database);
  await server.runJobs();
}

function pushRecord(user, table, record, prefixUrl = server.url) {
  return server.pushChanges(user, { [table.name]: { updated: [record] } }, { prefixUrl });
}

describe('a killed server process', () => {
  it('leaves one record when the push is retried on another process', async () => {
    const [user, trip] = [await server.createUser(), buildTrip()];
    await killDuringRequest(user, (url) => pushRecord(user, tripsTable, trip, url));

    await pushRecord(user, tripsTable, trip);

    expect(await server.pullRecords(user, tripsTable)).toEqual([trip]);
  });

  it('has its import finished by another process', async () => {
    const user = await server.createUser();
    await pushRecord(
      user,
      parsedImportsTable,
      buildParsedImport([], { state: 'pending', originalText: 'Hello' }),
    );

    await killDuringJob(user);

    expect(await server.pullRecords(user, parsedImportsTable)).toMatchObject([
      { failureReason: 'no_booking' },
    ]);
  });

  it('has its flight poll finished by another process', async () => {
    const user = await server.createUser();
    const date = getUtcDate(Date.now() + DAY_MS);
    const trip = buildTrip({ startDate: date, endDate: date });
    await server.seedTrip(user, trip, [
      buildFlight(trip, { from: `KEF ${date} 12:00`, to: `FRA ${date} 17:00` }),
    ]);
    await trackFlights(server.context, user.userId);

    await killDuringJob(user);

    expect(await server.pullRecords(user, flightStatusesTable)).toMatchObject([
      { fetchedAt: expect.any(Number) },
    ]);
  });

  it('leaves one feed entry when the alert is sent again through another process', async () => {
    const company = await createTestCompany(server);
    const [traveller, id] = [await company.createTraveller(), crypto.randomUUID()];
    await server.runJobs();
    await killDuringRequest(traveller, (prefixUrl) =>
      company.manager.api.put(`incidents/${id}`, { prefixUrl, json: buildIncidentRequest() }),
    );

    await company.issueAlert({ id });

    expect(await server.pullRecords(traveller, alertsTable)).toMatchObject([{ id }]);
  });

  it('loses no push that it acknowledged', async () => {
    const [user, trip] = [await server.createUser(), buildTrip()];
    const { url, sendSignal } = await startServerProcess({ DATABASE_URL });
    await pushRecord(user, tripsTable, trip, url);

    await sendSignal('SIGKILL');

    expect(await server.pullRecords(user, tripsTable)).toEqual([trip]);
  });

  it('loses no safety reply that it acknowledged', async () => {
    const company = await createTestCompany(server);
    const traveller = await company.createTraveller();
    const alertId = await company.issueAlert();
    const { url, sendSignal } = await startServerProcess({ DATABASE_URL });
    const reply = { id: crypto.randomUUID(), alertId, state: 'help', note: null, repliedAt: Date.now() };
    await traveller.api.post('safety-replies', { prefixUrl: url, json: reply, throwHttpErrors: true });

    await sendSignal('SIGKILL');

    expect(await company.listRecipients(alertId)).toMatchObject([{ status: 'help' }]);
  });
});
