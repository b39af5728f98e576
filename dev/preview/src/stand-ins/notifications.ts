import type {
  LocalNotification,
  NotificationAction,
  NotificationResponse,
  Notifications,
} from '@business-travel/mobile/src/ports/notifications';

export interface InMemoryNotifications extends Notifications {
  scheduledNotifications: Map<string, LocalNotification>;
  actionsByCategoryId: Map<string, NotificationAction[]>;
  emitResponse: (response: NotificationResponse) => void;
}

/** `displayNotification` receives the notifications that are due at once. The others stay in `scheduledNotifications`. */
export function createInMemoryNotifications(
  displayNotification?: (notification: LocalNotification) => void,
): InMemoryNotifications {
  const scheduledNotifications = new Map<string, LocalNotification>();
  const actionsByCategoryId = new Map<string, NotificationAction[]>();
  const receivedListeners = new Set<() => void>();
  const responseListeners = new Set<(response: NotificationResponse) => void>();
  return {
    scheduledNotifications,
    actionsByCategoryId,
    emitResponse: (response) => responseListeners.forEach((listener) => listener(response)),
    getPushToken: () => Promise.resolve(null),
    setChannelNames: () => Promise.resolve(),
    setCategoryActions: (categoryId, actions) =>
      Promise.resolve(void actionsByCategoryId.set(categoryId, actions)),
    addReceivedListener(listener) {
      receivedListeners.add(listener);
      return () => receivedListeners.delete(listener);
    },
    addResponseListener(listener) {
      responseListeners.add(listener);
      return () => responseListeners.delete(listener);
    },
    scheduleNotification(notification) {
      if (notification.showAt === null) {
        displayNotification?.(notification);
        receivedListeners.forEach((listener) => listener());
      } else {
        scheduledNotifications.set(notification.id, notification);
      }
      return Promise.resolve();
    },
    listScheduledIds: () => Promise.resolve([...scheduledNotifications.keys()]),
    cancelNotification: (id) => Promise.resolve(void scheduledNotifications.delete(id)),
    clearNotifications: () => Promise.resolve(scheduledNotifications.clear()),
  };
}
