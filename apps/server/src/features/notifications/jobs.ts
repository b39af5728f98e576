import { NotificationContentSchema } from '@business-travel/domain/notifications';
import { MINUTE_MS } from '@business-travel/domain/time';
import { chunk, groupBy, omit, zip } from 'es-toolkit';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import { isAnyOf } from '../../database';
import { defineJob, enqueueJob, URGENT_PRIORITY, type Job } from '../../jobs';
import type { PushFailure, PushGateway } from '../../ports/push-gateway';

export const MAX_BATCH_SIZE = 100;
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
/** Keeps a message in any script under the gateway's limit of 4,096 bytes. */
const MAX_TEXT_LENGTH = 240;

/** With `token`, the notification goes to that device only. */
const QueuedNotificationSchema = v.object({
  ...NotificationContentSchema.entries,
  userId: v.string(),
  token: v.optional(v.string()),
});
type QueuedNotification = v.InferOutput<typeof QueuedNotificationSchema>;
type AddressedNotification = QueuedNotification & { token: string };

/** Tokens are read at send time, so a device that signed out in the meantime receives nothing. */
async function addressNotifications(
  { database }: ServerContext,
  notifications: QueuedNotification[],
): Promise<AddressedNotification[]> {
  const userIds = notifications.map(({ userId }) => userId);
  const devices = await database
    .selectFrom('pushTokens')
    .select(['userId', 'token'])
    .where(isAnyOf('userId', userIds))
    .execute();
  const devicesByUserId = groupBy(devices, ({ userId }) => userId);
  return notifications.flatMap((notification) =>
    (devicesByUserId[notification.userId] ?? [])
      .filter(({ token }) => notification.token === undefined || notification.token === token)
      .map(({ token }) => ({ ...notification, token })),
  );
}

function truncateText(text: string): string {
  return text.length > MAX_TEXT_LENGTH ? `${text.slice(0, MAX_TEXT_LENGTH).toWellFormed()}…` : text;
}

async function handleFailure(
  { database, logger }: ServerContext,
  token: string,
  { status, reason }: PushFailure,
): Promise<void> {
  if (status === 'unregistered') await database.deleteFrom('pushTokens').where('token', '=', token).execute();
  else logger.warn({ reason }, 'The push gateway did not deliver a message');
}

async function sendBatch(
  context: ServerContext,
  gateway: PushGateway,
  batch: AddressedNotification[],
): Promise<void> {
  const now = context.adapters.clock.now();
  const tickets = await gateway.sendMessages(
    batch.map((notification) => ({
      ...omit(notification, ['userId']),
      title: truncateText(notification.title),
      body: truncateText(notification.body),
    })),
  );
  const tokensByReceiptId: Record<string, string> = {};
  for (const [notification, ticket] of zip(batch, tickets)) {
    if (ticket.status === 'accepted') {
      tokensByReceiptId[ticket.receiptId] = notification.token;
    } else if (ticket.status === 'throttled') {
      await enqueueJob(context.database, sendMessagesJob, {
        payload: { notifications: [notification] },
        runAt: now + MINUTE_MS,
      });
    } else {
      await handleFailure(context, notification.token, ticket);
    }
  }
  if (Object.keys(tokensByReceiptId).length > 0) {
    await enqueueJob(context.database, checkReceiptsJob, {
      payload: tokensByReceiptId,
      runAt: now + RECEIPT_DELAY_MS,
    });
  }
}

export const sendMessagesJob: Job<{ notifications: QueuedNotification[] }> = defineJob(
  {
    name: 'send-push-messages',
    priority: URGENT_PRIORITY,
    payloadSchema: v.object({ notifications: v.array(QueuedNotificationSchema) }),
    maxAttemptCount: 8,
  },
  async (context, { notifications }) => {
    const { pushGateway } = context.adapters;
    if (!pushGateway) return;
    for (const batch of chunk(await addressNotifications(context, notifications), MAX_BATCH_SIZE)) {
      await sendBatch(context, pushGateway, batch);
    }
  },
);

export const checkReceiptsJob = defineJob(
  { name: 'check-push-receipts', payloadSchema: v.record(v.string(), v.string()), maxAttemptCount: 8 },
  async (context, tokensByReceiptId) => {
    const receipts = await context.adapters.pushGateway?.fetchReceipts(Object.keys(tokensByReceiptId));
    for (const [receiptId, token] of Object.entries(tokensByReceiptId)) {
      const receipt = receipts?.[receiptId];
      if (receipt && receipt.status !== 'delivered') await handleFailure(context, token, receipt);
    }
  },
);
