import { randomUUID } from 'node:crypto';
import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { tripsTable } from '@business-travel/domain/trips';
import { createBackendResponse, startAccount } from '@business-travel/test/app/render-app';
import { listRecords, listUnsyncedIds } from '../database';

describe('SessionManager', () => {
  const trip = buildTrip();

  async function startExpiredAccount() {
    let isExpired = false;
    const refusal = { error: { code: 'invalid_session', message: 'Expired' } };
    const app = await startAccount({
      records: { trips: [trip] },
      handleRequest: () => (isExpired ? createBackendResponse(refusal, 401) : undefined),
    });
    isExpired = true;
    await app.accountServices.syncEngine.requestSync();
    return app;
  }

  async function signIn({ services: { sessionManager } }, userId) {
    await sessionManager.startSession({ userId, token: 'new-token', email: 'sam@example.com' });
    return sessionManager.store.getState().account.services.database;
  }

  it('ends the session when the backend refuses the token', async () => {
    const { services } = await startExpiredAccount();

    expect(services.sessionManager.store.getState()).toEqual({
      account: null,
      expiredEmail: 'alex@example.com',
    });
  });

  it('keeps the session when a captive portal answers 401', async () => {
    const { services, accountServices } = await startAccount({
      handleRequest: () => new Response('Hotel Wi-Fi', { status: 401 }),
    });

    await accountServices.syncEngine.requestSync();

    expect(services.sessionManager.store.getState().account).not.toBeNull();
  });

  it('shows a second account nothing of the first after a refused token', async () => {
    const app = await startExpiredAccount();

    const database = await signIn(app, randomUUID());

    expect(await listRecords(database, tripsTable)).toEqual([]);
  });

  it('keeps the queued edits of an account whose token was refused', async () => {
    const app = await startExpiredAccount();

    const database = await signIn(app, app.accountServices.session.userId);

    expect(await listUnsyncedIds(database, tripsTable)).toEqual([trip.id]);
  });

  it('erases the local records at sign-out', async () => {
    const app = await startAccount({ records: { trips: [trip] } });

    await app.services.sessionManager.signOut();

    expect(await app.listRecords(tripsTable)).toEqual([]);
  });
});
