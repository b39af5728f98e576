import { buildExpense } from '@business-travel/dev-server/src/builders/expenses';
import { buildConfirmationText, buildParsedImport } from '@business-travel/dev-server/src/builders/imports';
import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { getDatabaseUrl, runAdminStatement } from '@business-travel/dev-server/src/databases';
import { exchangeRatesTable } from '@business-travel/domain/expenses';
import { flightStatusesTable } from '@business-travel/domain/flights';
import { parsedImportsTable } from '@business-travel/domain/imports';
import { DAY_MS, getUtcDate } from '@business-travel/domain/time';
import { tripsTable } from '@business-travel/domain/trips';
import { tripWeatherTable } from '@business-travel/domain/weather';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { readErrorCode } from '../support/companies';
import { interruptWork } from '../support/interrupt-work';
import { setUpTestServer } from '../support/server';
import { PRODUCTION_ENTRY_PATH, startServerProcess } from '../support/server-process';

/** Creates users and reads records in the production process's database. It runs no jobs. */
const server = await setUpTestServer();

/** No provider is configured, and no test sends mail. */
function startProductionServer(DATABASE_URL) {
  const settings = {
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'no-reply@example.com',
    FORWARDING_DOMAIN: 'trips.example.com',
    BLOB_DIRECTORY: server.context.config.BLOB_DIRECTORY,
    OPERATOR_CONTACT: 'operator@example.com',
  };
  return startServerProcess({ ...settings, DATABASE_URL }, PRODUCTION_ENTRY_PATH);
}

describe('the production entry point', () => {
  it('migrates an empty database when two processes start at once', async () => {
    const databaseName = `${process.env.TEMPLATE_DATABASE_NAME}_empty`;
    await runAdminStatement(`create database ${databaseName}`);

    const servers = await Promise.all(
      [databaseName, databaseName].map(getDatabaseUrl).map(startProductionServer),
    );

    expect(await Promise.all(servers.map(async ({ url }) => (await fetch(`${url}/ready`)).status))).toEqual([
      200, 200,
    ]);
  });
});

describe('SIGTERM during a request', () => {
  let response, exit;

  beforeAll(async () => {
    const { url, sendSignal } = await startProductionServer(server.context.config.DATABASE_URL);
    const user = await server.createUser();
    const requestOptions = { prefixUrl: url, headers: { Connection: 'close' } };
    response = await interruptWork(
      server,
      user,
      () => server.pushChanges(user, { trips: { updated: [buildTrip()] } }, requestOptions),
      async () => {
        exit = sendSignal('SIGTERM');
        await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), 10_000);
      },
    );
  });

  it('lets the request finish', () => {
    expect(response.status).toBe(200);
  });

  it('exits with code 0', async () => {
    expect(await exit).toBe(0);
  });
});

describe('a production server without providers', () => {
  const date = getUtcDate(Date.now() + 5 * DAY_MS);
  const trip = buildTrip({ startDate: date, endDate: date });
  let api;

  function expectPulledRecords(table) {
    async function pullRecords() {
      return (await api.get('sync?since=0').json()).changes[table.name]?.updated;
    }
    return expect.poll(pullRecords, { timeout: 30_000 });
  }

  beforeAll(async () => {
    const { url: prefixUrl } = await startProductionServer(server.context.config.DATABASE_URL);
    const user = await server.createUser();
    api = user.api.extend({ prefixUrl });
    const pastedImport = buildParsedImport([], {
      state: 'pending',
      originalText: buildConfirmationText('2027-04-12'),
    });
    const changes = {
      trips: { updated: [trip] },
      segments: { updated: [buildFlight(trip, { from: `KEF ${date} 12:00`, to: `FRA ${date} 17:00` })] },
      expenses: { updated: [buildExpense(trip, { date: '2026-12-01' })] },
      parsedImports: { updated: [pastedImport] },
    };
    await server.pushChanges(user, changes, { prefixUrl });
  });

  it('syncs a trip', async () => {
    await expectPulledRecords(tripsTable).toEqual([trip]);
  });

  it('parses a pasted confirmation', async () => {
    await expectPulledRecords(parsedImportsTable).toMatchObject([
      { state: 'parsed', segments: { length: 3 } },
    ]);
  });

  it('marks the flight status as unavailable', async () => {
    await expectPulledRecords(flightStatusesTable).toMatchObject([{ isUnavailable: true, info: null }]);
  });

  it('marks the weather as unavailable', async () => {
    await expectPulledRecords(tripWeatherTable).toMatchObject([
      { cities: [{ isUnavailable: true, forecast: [] }] },
    ]);
  });

  it('marks the exchange rate as unavailable', async () => {
    await expectPulledRecords(exchangeRatesTable).toMatchObject([{ rateToHome: null }]);
  });

  it('marks a guide as unavailable', async () => {
    const fetchGuide = () => api.get('guides?name=Tampere&lat=61.5&lng=23.79&locale=en').json();

    await expect.poll(fetchGuide, { timeout: 30_000 }).toEqual({ state: 'unavailable', guide: null });
  });

  it('marks every alert feed as unconfigured', async () => {
    const feeds = await api.get('alert-feeds').json();

    expect(new Set(feeds.map(({ state }) => state))).toEqual(new Set(['unconfigured']));
  });

  it.each(['flights/status?carrierCode=LH&flightNumber=400&date=2027-03-15', 'map/tiles/0/0/0'])(
    'answers GET /%s with "unavailable"',
    async (path) => {
      expect(await readErrorCode(await api.get(path))).toBe('unavailable');
    },
  );

  it.each(['map/region?lat=50.1&lng=8.7', 'map/airports/FRA'])('has no pack at GET /%s', async (path) => {
    expect(await api.get(path).json()).toEqual({ pack: null, isPreparing: false });
  });

  it('finds a place of a bundled guide', async () => {
    expect(await api.get('map/places?q=belem+tower&lat=38.7&lng=-9.1').json()).toMatchObject([
      { name: 'Belém Tower' },
    ]);
  });
});
