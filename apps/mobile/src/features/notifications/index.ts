import type { AppFeature } from '../../services';
import { NotificationResponder } from './notification-responder';
import { registerPushToken } from './register-push-token';

export const notificationsFeature: AppFeature = {
  slots: { accountEffect: NotificationResponder },
  // A push message only announces a change. The data comes with the sync.
  startAccountWork: ({ adapters, syncEngine }) =>
    adapters.notifications.addReceivedListener(() => void syncEngine.requestSync()),
  runAfterSync: registerPushToken,
  eraseAccountData: ({ adapters }) => adapters.notifications.clearNotifications(),
};
