import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { tripsTable } from '@business-travel/domain/trips';
import { defineLocalValue } from '@business-travel/mobile/src/database';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/server';
import { createDevice } from '../support/sync-device';

const server = await setUpTestServer();

/** A device that has pulled the trips "Berlin" and "Oslo". */
async function createSyncedDevice() {
  const user = await server.createUser();
  const [berlin, oslo] = [buildTrip({ title: 'Berlin' }), buildTrip({ title: 'Oslo' })];
  await server.seedRecords(user, tripsTable, [berlin, oslo]);
  const device = createDevice(server, user);
  await device.runSync();
  return {
    user,
    device,
    berlin,
    oslo,
    restartApp: () => createDevice(server, user, { databaseDriver: device.databaseDriver }),
  };
}

/** Queues a creation, an update and a deletion, which leave the trips "Lima" and "Munich". */
async function createDeviceWithQueuedEdits() {
  const fixture = await createSyncedDevice();
  await fixture.device.createRecords(tripsTable, [buildTrip({ title: 'Lima' })]);
  await fixture.device.updateRecord(tripsTable, fixture.berlin.id, { title: 'Munich' });
  await fixture.device.deleteRecord(tripsTable, fixture.oslo.id);
  return fixture;
}

function listTitles(trips) {
  return trips.map(({ title }) => title).sort();
}

/** SQLite then fails every write and still serves reads, as it does when its journal cannot grow. */
function setDiskFull({ database }, isFull) {
  return database.watermelon.adapter.unsafeExecute({ sqls: [[`pragma query_only = ${isFull}`, []]] });
}

async function failOnFullDisk(device, operation) {
  await setDiskFull(device, true);
  await expect(operation()).rejects.toThrow();
  await setDiskFull(device, false);
}

describe('a full disk', () => {
  it('keeps queued edits through a failed sync', async () => {
    const { user, device } = await createDeviceWithQueuedEdits();
    await failOnFullDisk(device, device.runSync);

    await device.runSync();

    expect(listTitles(await server.pullRecords(user, tripsTable))).toEqual(['Lima', 'Munich']);
  });

  it('keeps queued edits when it fills up during the push', async () => {
    const { user, device } = await createDeviceWithQueuedEdits();
    await device.runFaultySync(async (request) => {
      if (request.method === 'POST') await setDiskFull(device, true);
      return fetch(request);
    });
    await setDiskFull(device, false);

    await device.runSync();

    expect(listTitles(await server.pullRecords(user, tripsTable))).toEqual(['Lima', 'Munich']);
  });

  it('keeps the queued edit of a record whose next edit fails', async () => {
    const { user, device, berlin } = await createDeviceWithQueuedEdits();
    await failOnFullDisk(device, () => device.updateRecord(tripsTable, berlin.id, { title: 'Unsaved' }));

    await device.runSync();

    expect(listTitles(await server.pullRecords(user, tripsTable))).toEqual(['Lima', 'Munich']);
  });

  it('leaves a record editable after its deletion fails', async () => {
    const { device, berlin } = await createSyncedDevice();
    await failOnFullDisk(device, () => device.deleteRecord(tripsTable, berlin.id));

    await device.updateRecord(tripsTable, berlin.id, { title: 'Munich' });

    expect(listTitles(await device.listRecords(tripsTable))).toEqual(['Munich', 'Oslo']);
  });

  it('stores a pulled change when the sync is repeated', async () => {
    const { user, device, berlin, restartApp } = await createSyncedDevice();
    await server.seedRecords(user, tripsTable, [{ ...berlin, title: 'Munich' }]);
    await failOnFullDisk(device, device.runSync);

    await device.runSync();

    expect(listTitles(await restartApp().listRecords(tripsTable))).toEqual(['Munich', 'Oslo']);
  });

  it('stores a local value when its write is repeated', async () => {
    const { device, restartApp } = await createSyncedDevice();
    const draft = defineLocalValue('draft', v.string(), '');
    await draft.writeValue(device.database, 'first');
    await failOnFullDisk(device, () => draft.writeValue(device.database, 'second'));

    await draft.writeValue(device.database, 'second');

    expect(await draft.readValue(restartApp().database)).toBe('second');
  });
});

/**
 * Lets a sync make `stepCount` requests and database writes, and blocks the later ones for ever, as if the
 * process had ended. Resolves to true when the sync needed no further step.
 */
function runSyncSteps(device, stepCount) {
  const { adapter } = device.database.watermelon;
  let startedCount = 0;
  return new Promise((resolve, reject) => {
    function limitSteps(runStep) {
      return (...stepArguments) => {
        startedCount += 1;
        return startedCount <= stepCount ? runStep(...stepArguments) : new Promise(() => resolve(false));
      };
    }
    device.fetch = limitSteps(fetch);
    for (const name of ['batch', 'setLocal', 'destroyDeletedRecords'])
      adapter[name] = limitSteps(adapter[name].bind(adapter));
    device.runSync().then(() => resolve(true), reject);
  });
}

describe('an app that is closed in mid-sync', () => {
  it('converges with the server after a restart, whichever step was the last', async () => {
    const expectedTitles = ['Lima', 'Munich', 'Quito'];
    for (let stepCount = 0, isComplete = false; !isComplete; stepCount += 1) {
      const { user, device, restartApp } = await createDeviceWithQueuedEdits();
      await server.seedRecords(user, tripsTable, [buildTrip({ title: 'Quito' })]);
      isComplete = await runSyncSteps(device, stepCount);

      const restartedDevice = restartApp();
      await restartedDevice.runSync();

      expect({
        stepCount,
        server: listTitles(await server.pullRecords(user, tripsTable)),
        device: listTitles(await restartedDevice.listRecords(tripsTable)),
      }).toEqual({ stepCount, server: expectedTitles, device: expectedTitles });
    }
  });
});
