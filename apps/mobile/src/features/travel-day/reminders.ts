import { getSegmentSummary } from '@business-travel/domain/calendar';
import { getZonedTime } from '@business-travel/domain/time';
import { listReminders, type Reminder, type TravelDay } from '@business-travel/domain/travel-day';
import { difference, isEqual } from 'es-toolkit';
import { createFormatter, joinDetails } from '../../i18n';
import type { LocalNotification } from '../../ports/notifications';
import type { AccountServices } from '../../services';

const ID_PREFIX = 'reminder-';

function toNotification(
  { i18n, adapters }: AccountServices,
  { kind, flight, showAt, dueAt }: Reminder,
): LocalNotification {
  const t = i18n.getFixedT(null, 'travel-day');
  const { formatTime } = createFormatter(i18n, adapters.clock);
  const { segment, departure } = flight;
  const title =
    kind === 'checkIn'
      ? t('phases.checkInOpen')
      : t('phases.leaveBy', { time: formatTime(getZonedTime(dueAt, segment.startTimeZone)) });
  const body = joinDetails(
    getSegmentSummary(segment),
    t('departsAt', { time: formatTime(departure.expectedTime) }),
  );
  return {
    id: `${ID_PREFIX}${kind}-${segment.id}`,
    showAt,
    content: {
      title,
      body,
      channelId: 'flights',
      data: { type: 'flight', segmentId: segment.id, title, body },
    },
  };
}

/** Returns a function that makes the system's scheduled reminders match `days`. */
export function createReminderScheduler(account: AccountServices): (days: TravelDay[]) => Promise<void> {
  const { notifications, permissions, clock } = account.adapters;
  const scheduledById = new Map<string, LocalNotification>();

  async function updateReminder(reminder: LocalNotification, isScheduled: boolean): Promise<void> {
    if (isScheduled && isEqual(scheduledById.get(reminder.id), reminder)) return;
    if (reminder.showAt !== null && reminder.showAt > clock.now()) {
      await notifications.scheduleNotification(reminder);
      scheduledById.set(reminder.id, reminder);
    } else if (isScheduled) {
      // A change moved a reminder that has not appeared yet into the past.
      await notifications.cancelNotification(reminder.id);
      await notifications.scheduleNotification({ ...reminder, showAt: null });
    }
  }

  return async (days) => {
    const isPermitted = (await permissions.getStatus('notifications')) === 'granted';
    const reminders = isPermitted
      ? listReminders(days, clock.now()).map((reminder) => toNotification(account, reminder))
      : [];
    const scheduledIds = (await notifications.listScheduledIds()).filter((id) => id.startsWith(ID_PREFIX));

    for (const id of difference(
      scheduledIds,
      reminders.map((reminder) => reminder.id),
    ))
      await notifications.cancelNotification(id);
    for (const reminder of reminders) {
      if (account.closeSignal.aborted) return;
      await updateReminder(reminder, scheduledIds.includes(reminder.id));
    }
  };
}
