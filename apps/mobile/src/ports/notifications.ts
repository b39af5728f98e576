import type { NotificationChannel, NotificationContent } from '@business-travel/domain/notifications';
import type { Instant } from '@business-travel/domain/time';

export interface NotificationResponse {
  /** Null for a tap on the notification itself. */
  actionId: string | null;
  data: unknown;
}

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  content: NotificationContent;
  /** Null shows it at once. */
  showAt: Instant | null;
}

export interface NotificationAction {
  id: string;
  label: string;
}

/** Each `add…Listener` method returns a function that removes the listener. */
export interface Notifications {
  /** Null when the build has no push credentials or the push service is unreachable. */
  getPushToken: () => Promise<string | null>;
  setChannelNames: (names: Record<NotificationChannel, string>) => Promise<void>;
  /** Each action opens the app and reaches the response listeners. */
  setCategoryActions: (categoryId: string, actions: NotificationAction[]) => Promise<void>;
  addReceivedListener: (listener: () => void) => () => void;
  /** The first listener also receives the response that started the app. */
  addResponseListener: (listener: (response: NotificationResponse) => void) => () => void;
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  cancelNotification: (id: string) => Promise<void>;
  /** Removes every scheduled and displayed notification. */
  clearNotifications: () => Promise<void>;
}
