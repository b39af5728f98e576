import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { profilesTable } from '@business-travel/domain/accounts';
import { tripsTable } from '@business-travel/domain/trips';
import { setUpTestServer } from '@business-travel/test/server';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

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

    const response = await server.pushChanges(user, {
      accounts: {
        updated: [{ id: user.userId, updatedAt: Date.now(), isManager: true }],
      },
    });

    expect(response.status).toBe(400);
  });

  it('leaves a record of another user with the same id intact', async () => {
    const [owner, otherUser] = [await server.createUser(), await server.createUser()];
    const trip = buildTrip();
    await server.seedTrip(owner, trip);

    await server.pushChanges(otherUser, { trips: { deleted: [trip.id] } });

    expect(await server.pullRecords(owner, tripsTable)).toEqual([trip]);
  });

  it.each([
    ['removes a NUL character', 'To\0kyo', 'Tokyo'],
    ['replaces a lone surrogate', 'Tokyo \ud83d', 'Tokyo \ufffd'],
  ])('%s', async (_description, title, expectedTitle) => {
    const user = await server.createUser();

    await server.pushChanges(user, { trips: { updated: [buildTrip({ title })] } });

    expect(await server.pullRecords(user, tripsTable)).toMatchObject([{ title: expectedTitle }]);
  });

  it('clamps a timestamp in the future to the server time', async () => {
    server.adapters.clock.setTime('2027-03-01T12:00Z');
    const user = await server.createUser();

    await server.pushChanges(user, {
      trips: { updated: [buildTrip({ updatedAt: Date.parse('2099-01-01') })] },
    });

    expect(await server.pullRecords(user, tripsTable)).toMatchObject([
      { updatedAt: Date.parse('2027-03-01T12:00Z') },
    ]);
  });

  it('ignores the deletion of the profile', async () => {
    const user = await server.createUser();

    await server.pushChanges(user, { profiles: { deleted: [user.userId] } });

    expect(await server.pullRecords(user, profilesTable)).toHaveLength(1);
  });

  it('rejects a second profile', async () => {
    const user = await server.createUser();
    const [profile] = await server.pullRecords(user, profilesTable);

    const response = await server.pushChanges(user, {
      profiles: {
        updated: [{ ...profile, id: crypto.randomUUID() }],
      },
    });

    expect(await response.json()).toMatchObject({ rejected: [{ reason: 'invalid' }] });
  });
});
