import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { profilesTable } from '@business-travel/domain/accounts';
import { tripsTable } from '@business-travel/domain/trips';
import { setUpTestServer } from '@business-travel/test/server';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

function pushChanges(user, tableName, { updated = [], deleted = [] }) {
  return user.api.post('sync', { json: { changes: { [tableName]: { updated, deleted } } } });
}

describe('GET /sync', () => {
  it('omits the records of other users', async () => {
    await server.seedTrip(await server.createUser(), buildTrip());

    expect(await server.pullRecords(await server.createUser(), tripsTable)).toEqual([]);
  });

  it('answers reset for a version beyond the counter', async () => {
    const { api } = await server.createUser();

    expect(await api.get('sync?since=999').json()).toMatchObject({ reset: true });
  });
});

describe('POST /sync', () => {
  it('refuses a write to a server-owned table', async () => {
    const user = await server.createUser();

    const response = await pushChanges(user, 'accounts', {
      updated: [{ id: user.userId, updatedAt: Date.now(), isManager: true }],
    });

    expect(response.status).toBe(400);
  });

  it('leaves a record of another user with the same id intact', async () => {
    const [owner, otherUser] = [await server.createUser(), await server.createUser()];
    const trip = buildTrip();
    await server.seedTrip(owner, trip);

    await pushChanges(otherUser, 'trips', { deleted: [trip.id] });

    expect(await server.pullRecords(owner, tripsTable)).toEqual([trip]);
  });

  it('stores text without NUL characters and lone surrogates', async () => {
    const user = await server.createUser();

    await pushChanges(user, 'trips', { updated: [buildTrip({ title: 'To\0kyo \ud83d' })] });

    expect(await server.pullRecords(user, tripsTable)).toMatchObject([{ title: 'Tokyo \ufffd' }]);
  });

  it('clamps a timestamp in the future to the server time', async () => {
    server.adapters.clock.setTime('2027-03-01T12:00Z');
    const user = await server.createUser();

    await pushChanges(user, 'trips', { updated: [buildTrip({ updatedAt: Date.parse('2099-01-01') })] });

    expect(await server.pullRecords(user, tripsTable)).toMatchObject([
      { updatedAt: Date.parse('2027-03-01T12:00Z') },
    ]);
  });

  it('ignores the deletion of the profile', async () => {
    const user = await server.createUser();

    await pushChanges(user, 'profiles', { deleted: [user.userId] });

    expect(await server.pullRecords(user, profilesTable)).toHaveLength(1);
  });

  it('rejects a second profile', async () => {
    const user = await server.createUser();
    const [profile] = await server.pullRecords(user, profilesTable);

    const response = await pushChanges(user, 'profiles', {
      updated: [{ ...profile, id: crypto.randomUUID() }],
    });

    expect(await response.json()).toMatchObject({ rejected: [{ reason: 'invalid' }] });
  });
});
