import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { tripWeatherTable } from '@business-travel/domain/weather';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { startDatabaseProxy } from '../support/database-proxy';
import { BLOCKED_CONNECTIONS, interruptWork } from '../support/interrupt-work';
import { setUpTestServer } from '../support/server';
import { startServerProcess } from '../support/server-process';

const server = await setUpTestServer();

function pushTrip(user, prefixUrl = server.url) {
  return server.pushChanges(
    user,
    { trips: { updated: [buildTrip({ endDate: '2099-01-01' })] } },
    { prefixUrl },
  );
}

describe('a dropped database connection', () => {
  function dropConnectionDuringPush(user) {
    return interruptWork(
      server,
      user,
      () => pushTrip(user),
      () => server.context.pool.query(`select pg_terminate_backend(pid) from ${BLOCKED_CONNECTIONS}`),
    );
  }

  it('answers the interrupted request with 503', async () => {
    expect((await dropConnectionDuringPush(await server.createUser())).status).toBe(503);
  });

  it('serves the next request', async () => {
    const user = await server.createUser();
    await dropConnectionDuringPush(user);

    expect((await pushTrip(user)).status).toBe(200);
  });
});

describe('a database outage that begins during a job', () => {
  let serverProcess, outageResponses;

  beforeAll(async () => {
    const proxy = await startDatabaseProxy(server.context.config.DATABASE_URL);
    const user = await server.createUser();
    await pushTrip(user);
    await interruptWork(
      server,
      user,
      () => startServerProcess({ DATABASE_URL: proxy.url }),
      async (startingProcess) => {
        serverProcess = await startingProcess;
        proxy.stop();
      },
    );
    await vi.waitUntil(
      () => serverProcess.logEntries.some(({ msg }) => msg === 'Restarting the job runner failed'),
      20_000,
    );
    outageResponses = {
      push: await pushTrip(user, serverProcess.url),
      readiness: await fetch(`${serverProcess.url}/ready`),
    };
    await proxy.restart();
    return proxy.stop;
  });

  it('answers a request with 503 while it lasts', () => {
    expect(outageResponses.push.status).toBe(503);
  });

  it('fails the readiness check while it lasts', () => {
    expect(outageResponses.readiness.status).toBe(503);
  });

  it('serves requests afterwards', async () => {
    expect((await pushTrip(await server.createUser(), serverProcess.url)).status).toBe(200);
  });

  it('runs jobs afterwards', async () => {
    const user = await server.createUser();

    await pushTrip(user);

    await expect.poll(() => server.pullRecords(user, tripWeatherTable), { timeout: 20_000 }).toHaveLength(1);
  });
});
