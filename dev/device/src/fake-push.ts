import { NotificationContentSchema } from '@business-travel/domain/notifications';
import { SECOND_MS } from '@business-travel/domain/time';
import { createApiClient } from '@business-travel/mobile/src/api';
import type { AppAdapters } from '@business-travel/mobile/src/ports';
import { noop, once } from 'es-toolkit';
import * as v from 'valibot';

const TOKEN_KEY = 'fake-push-token';

/** Replaces the push service: it polls the dev server's fake gateway and shows each message as a local notification. */
export function addFakePush(adapters: AppAdapters): AppAdapters {
  const { notifications, secureStorage, databaseDriver, network } = adapters;
  const api = createApiClient(network);

  async function showNewMessages(token: string): Promise<void> {
    const messages = await api.requestJson('dev/push-messages', v.array(NotificationContentSchema), {
      searchParams: { token },
      retry: 0,
    });
    for (const content of messages) {
      await notifications.scheduleNotification({
        id: content.collapseId ?? databaseDriver.generateId(),
        content,
        showAt: null,
      });
    }
  }

  const getPushToken = once(async () => {
    const token =
      (await secureStorage.getItem(TOKEN_KEY)) ?? `ExponentPushToken[${databaseDriver.generateId()}]`;
    await secureStorage.setItem(TOKEN_KEY, token);
    setInterval(() => void showNewMessages(token).catch(noop), SECOND_MS);
    return token;
  });

  return { ...adapters, notifications: { ...notifications, getPushToken } };
}
