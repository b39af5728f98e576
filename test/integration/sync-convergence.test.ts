import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { HOUR_MS, SECOND_MS } from '@business-travel/domain/time';
import { tripsTable } from '@business-travel/domain/trips';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/server';
import { createDevice, dropPushResponse } from '../support/sync-device';

const server = await setUpTestServer();

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  recordIndex: fc.nat(20),
  action: fc.constantFrom('create', 'edit', 'edit', 'delete', 'sync', 'sync', 'dropResponse'),
});

/** Applies one step, and records in `expectedTitles` what every device must hold in the end. */
async function applyStep(device, { action, recordIndex }, title, expectedTitles) {
  const trips = sortBy(await device.listRecords(tripsTable), ['title']);
  const existingTrip = trips[recordIndex % trips.length];
  if (action === 'sync') return device.runSync();
  if (action === 'dropResponse') return device.runFaultySync(dropPushResponse);
  if (action === 'create' || !existingTrip) {
    const trip = buildTrip({ title });
    expectedTitles.set(trip.id, title);
    return device.createRecords(tripsTable, [trip]);
  }
  if (action === 'delete') {
    expectedTitles.delete(existingTrip.id);
    return device.deleteRecord(tripsTable, existingTrip.id);
  }
  if (expectedTitles.has(existingTrip.id)) expectedTitles.set(existingTrip.id, title);
  return device.updateRecord(tripsTable, existingTrip.id, { title });
}

it('converges three devices on the last edit of every undeleted record', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 50, maxLength: 70 }),
    async (steps) => {
      server.adapters.clock.advanceTime(SECOND_MS);
      const user = await server.createUser();
      const devices = [0, 5 * HOUR_MS, -5 * HOUR_MS].map((clockSkewMs) =>
        createDevice(server, user, { clockSkewMs }),
      );
      const expectedTitles = new Map();
      for (const device of devices) await device.runSync();

      for (const [index, step] of steps.entries()) {
        server.adapters.clock.advanceTime(SECOND_MS);
        await applyStep(devices[step.deviceIndex], step, `Step ${index}`, expectedTitles);
      }

      for (const device of [...devices, ...devices]) await device.runSync();
      for (const device of devices) {
        const trips = await device.listRecords(tripsTable);
        expect(new Map(trips.map(({ id, title }) => [id, title]))).toEqual(expectedTitles);
      }
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 8 });
});
