import { SECOND_MS } from '@business-travel/domain/time';
import type { LocalNotification, Notifications } from '@business-travel/mobile/src/ports/notifications';
import { createInMemoryNotifications } from './notifications';
import './notification-banners.css';

const BANNER_DURATION_MS = 10 * SECOND_MS;

/** Shows each notification as a banner at the top of the page, while the page is open. */
export function createNotificationBanners(): Notifications {
  const notifications = createInMemoryNotifications(showBanner);

  function createButton(label: string, actionId: string | null, data: unknown): HTMLButtonElement {
    const button = document.createElement('button');
    button.textContent = label;
    button.onclick = () => notifications.emitResponse({ actionId, data });
    return button;
  }

  function showBanner({ content: { title, body, data, categoryId = '' } }: LocalNotification): void {
    document.querySelector('.notification-banner')?.remove();
    const banner = Object.assign(document.createElement('aside'), {
      className: 'notification-banner',
      ariaLabel: 'Notification',
    });
    const actions = notifications.actionsByCategoryId.get(categoryId) ?? [];
    banner.append(
      createButton(`${title}\n${body}`, null, data),
      ...actions.map(({ id, label }) => createButton(label, id, data)),
    );
    banner.onclick = () => banner.remove();
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }

  setInterval(() => {
    for (const notification of notifications.scheduledNotifications.values()) {
      if ((notification.showAt ?? 0) > Date.now()) continue;
      notifications.scheduledNotifications.delete(notification.id);
      showBanner(notification);
    }
  }, SECOND_MS);

  return notifications;
}
