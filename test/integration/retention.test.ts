import { hash } from 'node:crypto';
import { buildFeedAlert } from '@business-travel/dev-server/src/builders/incidents';
import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { alertsTable } from '@business-travel/domain/alerts';
import { attachmentsTable } from '@business-travel/domain/attachments';
import { flightStatusesTable } from '@business-travel/domain/flights';
import { DAY_MS } from '@business-travel/domain/time';
import { airportWaitsTable } from '@business-travel/domain/waits';
import { tripWeatherTable } from '@business-travel/domain/weather';
import { JOBS } from '@business-travel/server/src/features';
import { pollFeed } from '@business-travel/server/src/features/alert-feeds';
import { storeDocumentContent } from '@business-travel/server/src/features/documents/document-content';
import { publishPack } from '@business-travel/server/src/features/maps/pack-store';
import { listUserRecords } from '@business-travel/server/src/sync';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany, PDF_BYTES } from '../support/companies';
import { setUpTestServer } from '../support/server';

const server = await setUpTestServer();
const { alertFeeds, blobStore, clock, flightStatusSource } = server.adapters;
const { pool } = server.context;

beforeEach(() => clock.setTime('2027-03-15T12:00Z'));

function runJobAfterDays(jobName, dayCount, payload = {}) {
  clock.advanceTime(dayCount * DAY_MS);
  return JOBS.find(({ name }) => name === jobName).runJob(server.context, payload);
}

async function countRows(tableName) {
  return (await pool.query(`select from ${tableName}`)).rowCount;
}

describe("a trip's provider data", () => {
  /** The airline has cancelled the flight, so its polling ends at once. */
  async function pushTripWithFlight(flightOptions = {}) {
    const [user, trip] = [await server.createUser(), buildTrip()];
    const flight = buildFlight(trip, flightOptions);
    flightStatusSource.changeFlight(flight, { status: 'cancelled' });
    await server.pushChanges(user, { trips: { updated: [trip] }, segments: { updated: [flight] } });
    await server.runJobs();
    return { user, trip };
  }

  describe.each([
    {
      table: flightStatusesTable,
      cacheName: 'tracked_flights',
      jobName: 'delete-finished-flights',
      dayCount: 28,
    },
    { table: airportWaitsTable, cacheName: 'cached_waits', jobName: 'delete-old-waits', dayCount: 7 },
    { table: tripWeatherTable, cacheName: 'cached_forecasts', jobName: 'delete-old-weather', dayCount: 10 },
  ])('$jobName', ({ table, cacheName, jobName, dayCount }) => {
    it(`keeps the record for ${dayCount} days`, async () => {
      const { user } = await pushTripWithFlight();

      await runJobAfterDays(jobName, dayCount);

      expect(await server.pullRecords(user, table)).toHaveLength(1);
    });

    it('deletes the record afterwards', async () => {
      const { user } = await pushTripWithFlight();

      await runJobAfterDays(jobName, dayCount + 1);

      expect(await server.pullRecords(user, table)).toEqual([]);
    });

    it('empties the shared cache', async () => {
      await pushTripWithFlight();

      await runJobAfterDays(jobName, dayCount + 1);

      expect(await countRows(cacheName)).toBe(0);
    });
  });

  it("is deleted from the traveller's devices too", async () => {
    const { user, trip } = await pushTripWithFlight();

    await runJobAfterDays('delete-old-weather', 11);

    expect((await user.api.get('sync?since=0').json()).changes.tripWeather.deleted).toEqual([trip.id]);
  });

  it('includes an early cancellation until the date of the flight', async ({ onTestFinished }) => {
    const { user } = await pushTripWithFlight({ from: 'JFK 2027-06-15 15:50', to: 'FRA' });
    onTestFinished(() => pool.query('delete from tracked_flights'));

    await runJobAfterDays('delete-finished-flights', 60);

    expect(await server.pullRecords(user, flightStatusesTable)).toMatchObject([
      { info: { status: 'cancelled' } },
    ]);
  });
});

describe('an alert from a feed that ended over 90 days ago', () => {
  async function deliverAlert(fields = {}) {
    const traveller = await (await createTestCompany(server)).createTraveller();
    alertFeeds.gdacs.alerts = [buildFeedAlert(clock.now(), fields)];
    await pollFeed(server.context, 'gdacs');
    const [{ id }] = await server.pullRecords(traveller, alertsTable);
    return { traveller, incidentId: id };
  }

  it("leaves the traveller's feed", async () => {
    const { traveller } = await deliverAlert();

    await runJobAfterDays('delete-ended-alerts', 92);

    expect(await listUserRecords(server.database, alertsTable, traveller.userId)).toEqual([]);
  });

  it.each([
    ['is deleted if it asked for no reply', false, 0],
    ['stays as a log if it asked members for a reply', true, 1],
  ])('%s', async (_description, needsSafetyReply, expectedCount) => {
    const { incidentId } = await deliverAlert({ needsSafetyReply });

    await runJobAfterDays('delete-old-feed-incidents', 92);

    expect((await pool.query('select from incidents where id = $1', [incidentId])).rowCount).toBe(
      expectedCount,
    );
  });
});

describe('expired rows', () => {
  it.each(['auth_codes', 'sessions'])('are deleted from %s', async (tableName) => {
    const { email } = await server.createUser();
    await server.anonymousApi.post('auth/codes', { json: { email, purpose: 'sign_in', locale: 'en' } });
    await server.runJobs();

    await runJobAfterDays('delete-expired-credentials', 365);

    expect(await countRows(tableName)).toBe(0);
  });

  it('are deleted from invitations', async () => {
    const { manager } = await createTestCompany(server);
    await manager.api.post('company/invitations', { json: { email: 'noor@example.com' } });

    await runJobAfterDays('delete-expired-company-grants', 14);

    expect(await countRows('invitations')).toBe(0);
  });

  it('are deleted from cached_guides', async () => {
    const { api } = await server.createUser();
    await api.get('guides?name=Nowhere&lat=61.5&lng=23.79&locale=en', { throwHttpErrors: true });

    await runJobAfterDays('delete-unused-guides', 181);

    expect(await countRows('cached_guides')).toBe(0);
  });
});

describe('a job that is over 7 days old', () => {
  it.each([
    ['is deleted if it has failed for good', 3, 0],
    ['stays if it has an attempt left', 2, 1],
  ])('%s', async (_description, attemptCount, expectedCount) => {
    const { rows } = await pool.query(
      `select id from graphile_worker.add_job('test', max_attempts => 3, run_at => $1)`,
      [new Date(clock.now())],
    );
    await pool.query('select graphile_worker.reschedule_jobs($1, attempts => $2)', [
      [rows[0].id],
      attemptCount,
    ]);

    await runJobAfterDays('delete-failed-jobs', 8);

    expect((await pool.query('select from graphile_worker.jobs where id = $1', [rows[0].id])).rowCount).toBe(
      expectedCount,
    );
  });
});

describe('a map pack without a request for 210 days', () => {
  async function expirePack(id, isImported) {
    await publishPack(server.context, { id, isImported, files: { geojson: PDF_BYTES } });
    await runJobAfterDays('delete-unused-map-packs', 211);
    await server.runJobs();
    return blobStore.readBlob(`map-packs/${id}/${hash('sha256', PDF_BYTES)}`);
  }

  it('loses its files', async () => {
    expect(await expirePack('airport_HEL', false)).toBeNull();
  });

  it('stays if the operator imported it', async () => {
    expect(await expirePack('airport_ARN', true)).not.toBeNull();
  });

  it('gets the next version when it is built again', async () => {
    await expirePack('airport_OSL', false);

    await publishPack(server.context, { id: 'airport_OSL', files: { geojson: PDF_BYTES } });

    const { api } = await server.createUser();
    expect((await api.get('map/airports/OSL').json()).pack.version).toBe(2);
  });
});

describe('the file of an interrupted upload', () => {
  it('is deleted with its attachment', async () => {
    const [user, id] = [await server.createUser(), crypto.randomUUID()];
    const file = {
      mimeType: 'application/pdf',
      sizeBytes: PDF_BYTES.length,
      sha256: hash('sha256', PDF_BYTES),
    };
    await server.seedRecords(user, attachmentsTable, [
      { ...file, id, updatedAt: 1, recordId: id, sortIndex: 0 },
    ]);
    await blobStore.writeBlob(`attachments/${user.userId}/${id}`, PDF_BYTES);

    await server.pushChanges(user, { attachments: { deleted: [id] } });
    await server.runJobs();

    expect(await blobStore.readBlob(`attachments/${user.userId}/${id}`)).toBeNull();
  });

  it('is deleted when its document was never saved', async () => {
    const [{ userId }, id] = [await server.createUser(), crypto.randomUUID()];
    await storeDocumentContent(server.context, userId, id, PDF_BYTES);

    await runJobAfterDays('delete-orphaned-document', 1, { userId, id });

    expect(await blobStore.readBlob(`documents/${userId}/${id}`)).toBeNull();
  });

  it('stays when a retry saved its document', async () => {
    const company = await createTestCompany(server);
    const traveller = await company.createTraveller();
    const { id } = await company.uploadDocument(traveller);

    await runJobAfterDays('delete-orphaned-document', 1, { userId: traveller.userId, id });

    expect((await traveller.api.get(`documents/${id}/content`)).status).toBe(200);
  });
});
