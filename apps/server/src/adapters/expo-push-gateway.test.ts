import { startLoopbackServer } from '@business-travel/test/loopback-server';
import { expect, it, vi } from 'vitest';

it('maps the tickets of the Expo push API', async () => {
  const data = [
    { status: 'ok', id: 'receipt-1' },
    { status: 'error', message: 'Not registered', details: { error: 'DeviceNotRegistered' } },
    { status: 'error', message: 'Too many messages', details: { error: 'MessageRateExceeded' } },
  ];
  const { url } = await startLoopbackServer(() => Response.json({ data }));
  // The SDK reads its address when it is first imported.
  vi.stubEnv('EXPO_BASE_URL', url);
  const { createExpoPushGateway } = await import('./expo-push-gateway');
  const message = {
    token: 'ExponentPushToken[test]',
    title: 'Gate changed',
    body: 'B4',
    channelId: 'flights',
  };

  const tickets = await createExpoPushGateway('access-token').sendMessages([message, message, message]);

  expect(tickets.map(({ status }) => status)).toEqual(['accepted', 'unregistered', 'throttled']);
});
