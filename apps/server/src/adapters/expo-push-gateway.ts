import { SECOND_MS } from '@business-travel/domain/time';
import { mapValues, withTimeout } from 'es-toolkit';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { providerLastSuccess } from '../metrics';
import type { PushFailure, PushGateway, PushMessage } from '../ports/push-gateway';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const TIME_TO_LIVE_SECONDS = 24 * 60 * 60;

function toExpoMessage({ token, ...content }: PushMessage): ExpoPushMessage {
  const isUrgent = content.channelId !== 'general';
  return {
    ...content,
    to: token,
    // iOS replaces a displayed notification by `collapseId`, and Android by `tag`.
    tag: content.collapseId,
    sound: 'default',
    ttl: TIME_TO_LIVE_SECONDS,
    priority: isUrgent ? 'high' : 'default',
    interruptionLevel: isUrgent ? 'time-sensitive' : 'active',
  };
}

/** Omits Expo's message, which contains the token. */
function toFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  const reason = details?.error ?? 'Unknown';
  if (reason === 'DeviceNotRegistered') return { status: 'unregistered', reason };
  return { status: reason === 'MessageRateExceeded' ? 'throttled' : 'rejected', reason };
}

export function createExpoPushGateway(accessToken: string): PushGateway {
  const expo = new Expo({ accessToken });
  return {
    async sendMessages(messages) {
      const tickets = await withTimeout(
        () => expo.sendPushNotificationsAsync(messages.map(toExpoMessage)),
        REQUEST_TIMEOUT_MS,
      );
      providerLastSuccess.setToCurrentTime({ provider: 'Expo' });
      return tickets.map((ticket) =>
        ticket.status === 'ok' ? { status: 'accepted', receiptId: ticket.id } : toFailure(ticket),
      );
    },
    async fetchReceipts(receiptIds) {
      const receipts = await withTimeout(
        () => expo.getPushNotificationReceiptsAsync(receiptIds),
        REQUEST_TIMEOUT_MS,
      );
      return mapValues(receipts, (receipt) =>
        receipt.status === 'ok' ? { status: 'delivered' as const } : toFailure(receipt),
      );
    },
  };
}
