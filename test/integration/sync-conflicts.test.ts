import { buildFlight, buildHotel, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { HOUR_MS, MINUTE_MS } from '@business-travel/domain/time';
import { segmentsTable, tripsTable } from '@business-travel/domain/trips';
import { discardRejectedRecord } from '@business-travel/mobile/src/sync';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/server';
import { createDevice, createPortalResponse, dropPushResponse } from '../support/sync-device';

const server = await setUpTestServer();

async function syncInOrder(...devices) {
  for (const device of devices) await device.runSync();
}

/** Two devices that both hold two trips. */
async function createSyncedDevices(firstDeviceOptions = {}) {
  const user = await server.createUser();
  const [trip, otherTrip] = [buildTrip(), buildTrip()];
  await server.seedRecords(user, tripsTable, [trip, otherTrip]);
  const [first, second] = [createDevice(server, user, firstDeviceOptions), createDevice(server, user)];
  await syncInOrder(first, second);
  return { user, trip, otherTrip, first, second };
}

async function renameTrip(device, trip, title) {
  server.adapters.clock.advanceTime(MINUTE_MS);
  await device.updateRecord(tripsTable, trip.id, { title });
}

function readTitles(devices, trip) {
  return Promise.all(
    devices.map(
      async (device) => (await device.listRecords(tripsTable)).find(({ id }) => id === trip.id)?.title,
    ),
  );
}

describe('deletions', () => {
  it('keeps a record deleted after create, sync, delete, sync', async () => {
    const { first, second } = await createSyncedDevices();
    const trip = buildTrip();
    await first.createRecords(tripsTable, [trip]);
    await syncInOrder(first, second);
    await first.deleteRecord(tripsTable, trip.id);

    await syncInOrder(first, second);

    expect(await readTitles([first, second], trip)).toEqual([undefined, undefined]);
  });

  it('lets a deletion win over a later edit', async () => {
    const { first, second, trip } = await createSyncedDevices();
    await first.deleteRecord(tripsTable, trip.id);
    await renameTrip(second, trip, 'Edited');

    await syncInOrder(second, first, second);

    expect(await readTitles([first, second], trip)).toEqual([undefined, undefined]);
  });

  it('keeps a segment that moved out of a trip before the trip was deleted', async () => {
    const { first, second, trip, otherTrip } = await createSyncedDevices();
    const flight = buildFlight(trip);
    await first.createRecords(segmentsTable, [flight]);
    await first.runSync();
    await first.updateRecord(segmentsTable, flight.id, { tripId: otherTrip.id });
    await first.deleteRecord(tripsTable, trip.id);

    await syncInOrder(first, second);

    expect(await second.listRecords(segmentsTable)).toMatchObject([{ id: flight.id, tripId: otherTrip.id }]);
  });

  it('ignores a timed-out creation that arrives after the deletion', async () => {
    const { first, second } = await createSyncedDevices();
    const trip = buildTrip();
    const delayedRequests = [];
    await first.createRecords(tripsTable, [trip]);
    await first.runFaultySync((request) => {
      if (request.method === 'GET') return fetch(request);
      delayedRequests.push(request.clone());
      return createPortalResponse();
    });
    await first.deleteRecord(tripsTable, trip.id);
    await first.runSync();

    await fetch(delayedRequests[0]);

    await syncInOrder(first, second);
    expect(await readTitles([first, second], trip)).toEqual([undefined, undefined]);
  });
});

describe('concurrent edits', () => {
  it('keeps the newer edit when the older one syncs last', async () => {
    const { first, second, trip } = await createSyncedDevices();
    await renameTrip(first, trip, 'Older');
    await renameTrip(second, trip, 'Newer');

    await syncInOrder(second, first, second);

    expect(await readTitles([first, second], trip)).toEqual(['Newer', 'Newer']);
  });

  it('keeps the later edit over one from a clock that is 5 hours fast', async () => {
    const { first: fastDevice, second, trip } = await createSyncedDevices({ clockSkewMs: 5 * HOUR_MS });
    await renameTrip(fastDevice, trip, 'Earlier');
    await renameTrip(second, trip, 'Later');

    await syncInOrder(second, fastDevice, second);

    expect(await readTitles([fastDevice, second], trip)).toEqual(['Later', 'Later']);
  });

  it('keeps the later edit from a clock that is 5 hours slow', async () => {
    const { first: slowDevice, second, trip } = await createSyncedDevices({ clockSkewMs: -5 * HOUR_MS });
    await renameTrip(second, trip, 'Earlier');
    await renameTrip(slowDevice, trip, 'Later');

    await syncInOrder(second, slowDevice, second);

    expect(await readTitles([slowDevice, second], trip)).toEqual(['Later', 'Later']);
  });

  it('keeps the edit of another device when a push is retried after a lost response', async () => {
    const { first, second, trip } = await createSyncedDevices();
    const flight = buildFlight(trip);
    await first.createRecords(segmentsTable, [flight]);
    await first.runFaultySync(dropPushResponse);
    await second.runSync();
    await second.updateRecord(segmentsTable, flight.id, { seat: '14C' });

    await syncInOrder(second, first);

    expect(await first.listRecords(segmentsTable)).toMatchObject([{ seat: '14C' }]);
  });
});

describe('a record whose trip another device deleted', () => {
  async function createOrphan() {
    const devices = await createSyncedDevices();
    const hotel = buildHotel(devices.trip);
    await devices.first.deleteRecord(tripsTable, devices.trip.id);
    await devices.second.createRecords(segmentsTable, [hotel]);
    await syncInOrder(devices.first, devices.second);
    return { ...devices, hotel };
  }

  it('is listed as rejected on its device', async () => {
    const { second, hotel } = await createOrphan();

    expect(await second.listRejections()).toMatchObject([{ id: hotel.id, reason: 'parent_deleted' }]);
  });

  it('syncs once it is moved to another trip', async () => {
    const { first, second, hotel, otherTrip } = await createOrphan();
    await second.updateRecord(segmentsTable, hotel.id, { tripId: otherTrip.id });

    await syncInOrder(second, first);

    expect(await first.listRecords(segmentsTable)).toMatchObject([{ id: hotel.id }]);
  });

  it('returns to its previous trip when the rejected move is discarded', async () => {
    const { first, second, trip, otherTrip } = await createSyncedDevices();
    const hotel = buildHotel(trip);
    await second.createRecords(segmentsTable, [hotel]);
    await second.runSync();
    await second.updateRecord(segmentsTable, hotel.id, { tripId: otherTrip.id });
    await first.deleteRecord(tripsTable, otherTrip.id);
    await syncInOrder(first, second);

    await discardRejectedRecord(second.database, (await second.listRejections())[0]);

    await second.runSync();
    expect(await second.listRecords(segmentsTable)).toMatchObject([{ tripId: trip.id }]);
  });
});
