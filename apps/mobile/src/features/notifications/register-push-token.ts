import type { AccountServices } from '../../services';

const registeredAccounts = new WeakSet<AccountServices>();

/** Registers once per app start, as soon as the permission is granted and the push service answers. */
export async function registerPushToken(account: AccountServices): Promise<void> {
  const { adapters, api, i18n } = account;
  // Android 13 shows its permission prompt only after a channel exists.
  await adapters.notifications.setChannelNames(i18n.t('notificationChannels', { returnObjects: true }));
  if (
    registeredAccounts.has(account) ||
    (await adapters.permissions.getStatus('notifications')) !== 'granted'
  )
    return;
  const token = await adapters.notifications.getPushToken();
  if (token === null) return;
  await api.sendRequest('push-token', { method: 'put', json: { token } });
  registeredAccounts.add(account);
}
