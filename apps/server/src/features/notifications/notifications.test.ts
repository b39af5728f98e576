import { HOUR_MS } from '@business-travel/domain/time';
import { setUpTestServer } from '@business-travel/test/server';
import { describe, expect, it } from 'vitest';
import { enqueueNotifications } from './enqueue-notifications';

const server = await setUpTestServer();
const { pushGateway, clock } = server.adapters;

async function notifyUser({ userId }) {
  const content = {
    title: 'New document',
    body: 'Travel policy',
    channelId: 'general',
    data: { type: 'route', path: '/documents' },
  };
  await enqueueNotifications(server.database, [{ ...content, userId }]);
  await server.runJobs();
}

describe('enqueueNotifications', () => {
  it('delivers to a registered device', async () => {
    const user = await server.createUser();
    const token = await server.registerPushToken(user);

    await notifyUser(user);

    expect(pushGateway.listMessages(token)).toMatchObject([{ title: 'New document' }]);
  });

  it('skips a device that signed out', async () => {
    const user = await server.createUser();
    const token = await server.registerPushToken(user);
    await user.api.post('auth/sign-out');

    await notifyUser(user);

    expect(pushGateway.listMessages(token)).toEqual([]);
  });

  it('skips a device that another account has registered since', async () => {
    const [user, nextUser] = [await server.createUser(), await server.createUser()];
    const token = await server.registerPushToken(user);
    await nextUser.api.put('push-token', { json: { token } });

    await notifyUser(user);

    expect(pushGateway.listMessages(token)).toEqual([]);
  });

  it('stops using a token whose receipt reports it unregistered', async () => {
    const user = await server.createUser();
    const token = await server.registerPushToken(user);
    pushGateway.unregisteredTokens.add(token);
    clock.advanceTime(-HOUR_MS);
    await notifyUser(user);

    await notifyUser(user);

    expect(pushGateway.listMessages(token)).toHaveLength(1);
  });
});
