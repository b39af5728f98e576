import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { tripsTable } from '@business-travel/domain/trips';
import { countUnsyncedChanges } from '@business-travel/mobile/src/sync';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/server';
import { createDevice, createPortalResponse } from '../support/sync-device';

const server = await setUpTestServer();

/** Queues a creation, an update and a deletion, which leave the trips "Lima" and "Munich". */
async function createDeviceWithQueuedEdits() {
  const user = await server.createUser();
  const [updatedTrip, deletedTrip] = [buildTrip(), buildTrip()];
  await server.seedRecords(user, tripsTable, [updatedTrip, deletedTrip]);
  const device = createDevice(server, user);
  await device.runSync();
  await device.createRecords(tripsTable, [buildTrip({ title: 'Lima' })]);
  await device.updateRecord(tripsTable, updatedTrip.id, { title: 'Munich' });
  await device.deleteRecord(tripsTable, deletedTrip.id);

  async function listServerTitles() {
    return (await server.pullRecords(user, tripsTable)).map(({ title }) => title).sort();
  }
  return { device, updatedTrip, listServerTitles };
}

function interceptPushes(handlePush) {
  return (request) => (request.method === 'POST' ? handlePush(request) : fetch(request));
}

function fetchWithUnknownToken(request) {
  request.headers.set('Authorization', 'Bearer unknown');
  return fetch(request);
}

describe.each([
  ['a captive portal', createPortalResponse],
  ['a captive portal that answers the push with 200', interceptPushes(() => Response.json({ rejected: [] }))],
  ['a refused token', fetchWithUnknownToken],
  ['a token that is refused after the pull', interceptPushes(fetchWithUnknownToken)],
])('%s', (_name, faultyFetch) => {
  it('leaves the edits queued', async () => {
    const { device } = await createDeviceWithQueuedEdits();

    await device.runFaultySync(async (request) => faultyFetch(request));

    expect(await countUnsyncedChanges(device.database)).toBe(3);
  });

  it('lets the next sync deliver the edits', async () => {
    const { device, listServerTitles } = await createDeviceWithQueuedEdits();
    await device.runFaultySync(async (request) => faultyFetch(request));

    await device.runSync();

    expect(await listServerTitles()).toEqual(['Lima', 'Munich']);
  });
});

describe('a push', () => {
  function syncWithConcurrentChange(device, applyChange) {
    return device.runFaultySync(interceptPushes((request) => applyChange().then(() => fetch(request))));
  }

  it('empties the queue', async () => {
    const { device } = await createDeviceWithQueuedEdits();

    await device.runSync();

    expect(await countUnsyncedChanges(device.database)).toBe(0);
  });

  it('keeps an edit that is made while it runs', async () => {
    const { device, updatedTrip, listServerTitles } = await createDeviceWithQueuedEdits();
    await syncWithConcurrentChange(device, () =>
      device.updateRecord(tripsTable, updatedTrip.id, { title: 'Zurich' }),
    );

    await device.runSync();

    expect(await listServerTitles()).toEqual(['Lima', 'Zurich']);
  });

  it('keeps a deletion that is made while it runs', async () => {
    const { device, updatedTrip, listServerTitles } = await createDeviceWithQueuedEdits();
    await syncWithConcurrentChange(device, () => device.deleteRecord(tripsTable, updatedTrip.id));

    await device.runSync();

    expect(await listServerTitles()).toEqual(['Lima']);
  });

  it('keeps its progress when its second request fails', async () => {
    const device = createDevice(server, await server.createUser());
    await device.createRecords(
      tripsTable,
      range(520).map(() => buildTrip()),
    );
    const responders = [fetch, async () => createPortalResponse()];

    await device.runFaultySync(interceptPushes((request) => responders.shift()(request)));

    expect(await countUnsyncedChanges(device.database)).toBe(20);
  });
});
