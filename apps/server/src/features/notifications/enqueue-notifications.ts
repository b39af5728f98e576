import type { NotificationContent } from '@business-travel/domain/notifications';
import { chunk } from 'es-toolkit';
import type { Database } from '../../database';
import { enqueueJobs } from '../../jobs';
import { MAX_BATCH_SIZE, sendMessagesJob } from './jobs';

interface UserNotification extends NotificationContent {
  userId: string;
}

/** Sends each notification to every device of its user, after the transaction commits. */
export function enqueueNotifications(
  transaction: Database,
  notifications: UserNotification[],
): Promise<void> {
  const requests = chunk(notifications, MAX_BATCH_SIZE).map((batch) => ({
    payload: { notifications: batch },
  }));
  return enqueueJobs(transaction, sendMessagesJob, requests);
}
