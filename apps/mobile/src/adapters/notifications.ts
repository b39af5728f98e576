import { NOTIFICATION_CHANNELS } from '@business-travel/domain/notifications';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../ports/notifications';

const { AndroidImportance, SchedulableTriggerInputTypes } = ExpoNotifications;
const CHANNEL_IMPORTANCES = {
  safety: AndroidImportance.MAX,
  flights: AndroidImportance.HIGH,
  general: AndroidImportance.DEFAULT,
};

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPushToken: () =>
      ExpoNotifications.getExpoPushTokenAsync().then(
        ({ data }) => data,
        () => null,
      ),
    async setChannelNames(names) {
      if (Platform.OS !== 'android') return;
      for (const channelId of NOTIFICATION_CHANNELS) {
        await ExpoNotifications.setNotificationChannelAsync(channelId, {
          name: names[channelId],
          importance: CHANNEL_IMPORTANCES[channelId],
        });
      }
    },
    async setCategoryActions(categoryId, actions) {
      const buttons = actions.map(({ id, label }) => ({
        identifier: id,
        buttonTitle: label,
        options: { opensAppToForeground: true },
      }));
      await ExpoNotifications.setNotificationCategoryAsync(categoryId, buttons);
    },
    addReceivedListener(listener) {
      const subscription = ExpoNotifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },
    addResponseListener(listener) {
      function handleResponse({
        actionIdentifier,
        notification: { request },
      }: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        // Android leaves a notification in place after a press on one of its buttons.
        void ExpoNotifications.dismissNotificationAsync(request.identifier);
        const isTap = actionIdentifier === ExpoNotifications.DEFAULT_ACTION_IDENTIFIER;
        listener({ actionId: isTap ? null : actionIdentifier, data: request.content.data });
      }
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    async scheduleNotification({ id, content: { title, body, data, channelId, categoryId }, showAt }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true, categoryIdentifier: categoryId },
        trigger:
          showAt === null
            ? { channelId }
            : { type: SchedulableTriggerInputTypes.DATE, date: showAt, channelId },
      });
    },
    listScheduledIds: async () =>
      (await ExpoNotifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    cancelNotification: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    async clearNotifications() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
  };
}
