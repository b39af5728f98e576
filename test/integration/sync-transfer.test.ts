import { execFileSync } from 'node:child_process';
import { buildHotel, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { SYNCED_TABLES } from '@business-travel/domain/sync';
import { segmentsTable, tripsTable } from '@business-travel/domain/trips';
import { buildSchema } from '@business-travel/mobile/src/database/schema';
import { addColumns, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { omit, range } from 'es-toolkit';
import { describe, expect, it, onTestFinished } from 'vitest';
import { setUpTestServer } from '../support/server';
import { startTestServer } from '../support/start-test-server';
import { createDevice, createPortalResponse } from '../support/sync-device';

const server = await setUpTestServer();

/** A fetch function that rewrites the pushed trips, as another version of the app would send them. */
function rewritePushedTrips(rewriteTrip) {
  return async (request) => {
    if (request.method === 'GET') return fetch(request);
    const { changes } = await request.json();
    changes.trips.updated = changes.trips.updated.map(rewriteTrip);
    return fetch(request.url, {
      method: 'POST',
      headers: request.headers,
      body: JSON.stringify({ changes }),
    });
  };
}

describe('a push with one invalid record among 21', () => {
  async function pushTrips() {
    const user = await server.createUser();
    const device = createDevice(server, user);
    await device.createRecords(
      tripsTable,
      range(21).map(() => buildTrip()),
    );
    device.fetch = rewritePushedTrips((trip, index) => (index === 7 ? { ...trip, title: '' } : trip));
    await device.runSync();
    return { user, device };
  }

  it('stores the other 20', async () => {
    const { user } = await pushTrips();

    expect(await server.pullRecords(user, tripsTable)).toHaveLength(20);
  });

  it('lists the invalid one as rejected', async () => {
    const { device } = await pushTrips();

    expect(await device.listRejections()).toMatchObject([{ reason: 'invalid', message: 'title: required' }]);
  });
});

describe('large transfers', () => {
  it('delivers every row with one timestamp after paging was interrupted', async () => {
    const user = await server.createUser();
    await server.seedRecords(
      user,
      tripsTable,
      range(4500).map(() => buildTrip({ updatedAt: 1000 })),
    );
    const device = createDevice(server, user);
    await device.runFaultySync((request) =>
      request.url.includes('since=0') ? fetch(request) : createPortalResponse(),
    );

    await device.runSync();

    expect(await device.listRecords(tripsTable)).toHaveLength(4500);
  });

  it('pushes more records than one request accepts', async () => {
    const user = await server.createUser();
    const device = createDevice(server, user);
    await device.createRecords(
      tripsTable,
      range(1200).map(() => buildTrip()),
    );

    await device.runSync();

    expect(await server.pullRecords(user, tripsTable)).toHaveLength(1200);
  });
});

describe('column values', () => {
  async function transferRecords(trip, segments) {
    const user = await server.createUser();
    const [sender, receiver] = [createDevice(server, user), createDevice(server, user)];
    await sender.createRecords(tripsTable, [trip]);
    await sender.createRecords(segmentsTable, segments);
    await sender.runSync();
    await receiver.runSync();
    return receiver;
  }

  it('returns 25.50 EUR as 2550 minor units', async () => {
    const trip = buildTrip();

    const receiver = await transferRecords(trip, [
      buildHotel(trip, { priceMinorUnits: 2550, priceCurrency: 'EUR' }),
    ]);

    expect(await receiver.listRecords(segmentsTable)).toMatchObject([{ priceMinorUnits: 2550 }]);
  });

  it('returns the same date from a server in Asia/Tokyo', async () => {
    const receiver = await transferRecords(buildTrip({ startDate: '2027-03-15' }), []);

    expect(await receiver.listRecords(tripsTable)).toMatchObject([{ startDate: '2027-03-15' }]);
  });
});

describe('a column that an older app lacks', () => {
  const olderTables = SYNCED_TABLES.map((table) => ({
    ...table,
    columns: table.columns.filter(({ name }) => name !== 'purpose'),
  }));
  const olderDefinition = {
    schema: buildSchema(1, olderTables),
    migrations: schemaMigrations({ migrations: [] }),
  };
  const addPurpose = addColumns({
    table: 'trips',
    columns: [{ name: 'purpose', type: 'string', isOptional: true }],
  });
  const newerDefinition = {
    schema: buildSchema(2, SYNCED_TABLES),
    migrations: schemaMigrations({ migrations: [{ toVersion: 2, steps: [addPurpose] }] }),
  };

  async function pullTrip(definition) {
    const user = await server.createUser();
    const trip = buildTrip({ purpose: 'Conference' });
    await server.seedTrip(user, trip);
    const device = createDevice(server, user, { definition });
    await device.runSync();
    return { user, trip, device };
  }

  it('keeps its value when the older app edits the record', async () => {
    const { user, trip, device } = await pullTrip(undefined);
    await device.updateRecord(tripsTable, trip.id, { title: 'Edited' });
    device.fetch = rewritePushedTrips((pushedTrip) => omit(pushedTrip, ['purpose']));

    await device.runSync();

    expect(await server.pullRecords(user, tripsTable)).toMatchObject([
      { title: 'Edited', purpose: 'Conference' },
    ]);
  });

  it('takes the remote value in an edited record after the migration', async () => {
    const { user, trip, device } = await pullTrip(olderDefinition);
    const upgradedDevice = createDevice(server, user, {
      definition: newerDefinition,
      databaseDriver: device.databaseDriver,
    });
    await upgradedDevice.updateRecord(tripsTable, trip.id, { title: 'Edited' });

    await upgradedDevice.runSync();

    expect(await upgradedDevice.listRecords(tripsTable)).toMatchObject([
      { title: 'Edited', purpose: 'Conference' },
    ]);
  });
});

describe('a server restored from pg_dump', () => {
  /** Backs up a server with one trip, syncs the result of `changeRecords`, restores the backup, and syncs again. */
  async function restoreAfterChange(changeRecords) {
    const restoredServer = await startTestServer();
    onTestFinished(restoredServer.stop);
    const { DATABASE_URL } = restoredServer.context.config;
    const user = await restoredServer.createUser();
    const trip = buildTrip();
    await restoredServer.seedTrip(user, trip);
    const device = createDevice(restoredServer, user);
    await device.runSync();

    const backup = execFileSync('pg_dump', ['--clean', '--if-exists', DATABASE_URL]);
    await changeRecords(device, trip);
    await device.runSync();
    execFileSync('psql', ['--single-transaction', '--set=ON_ERROR_STOP=1', DATABASE_URL], { input: backup });
    execFileSync('npm', ['run', 'rotate-sync-epoch'], { env: { ...process.env, DATABASE_URL } });
    await device.runSync();
    return restoredServer.pullRecords(user, tripsTable);
  }

  it('receives the later records again', async () => {
    const trips = await restoreAfterChange((device) => device.createRecords(tripsTable, [buildTrip()]));

    expect(trips).toHaveLength(2);
  });

  it('receives the later deletions again', async () => {
    const trips = await restoreAfterChange((device, trip) => device.deleteRecord(tripsTable, trip.id));

    expect(trips).toEqual([]);
  });
});
