import type { NotificationPayload } from '@business-travel/domain/notifications';
import { REPLY_STATES, SAFETY_REQUEST_CATEGORY } from '@business-travel/domain/safety';
import { reportError } from '../../report-error';
import type { AccountServices } from '../../services';
import { sendReply } from './reply-outbox';

/** Keeps the reply buttons of a notification in the app's language. Returns a function that stops. */
export function startReplyActions({ adapters, i18n }: AccountServices): () => void {
  function registerActions(): void {
    const actions = REPLY_STATES.map((state) => ({
      id: state,
      label: i18n.t(`reply.${state}`, { ns: 'safety' }),
    }));
    adapters.notifications.setCategoryActions(SAFETY_REQUEST_CATEGORY, actions).catch(reportError);
  }
  registerActions();
  i18n.on('languageChanged', registerActions);
  return () => i18n.off('languageChanged', registerActions);
}

export async function handleReplyAction(
  account: AccountServices,
  actionId: string,
  payload: NotificationPayload,
): Promise<void> {
  const state = REPLY_STATES.find((candidate) => candidate === actionId);
  if (state && payload.type === 'alert')
    await sendReply(account, { alertId: payload.alertId, state, note: null });
}
