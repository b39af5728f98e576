import type { NotificationContent } from '@business-travel/domain/notifications';

export interface PushMessage extends NotificationContent {
  token: string;
}

/** `unregistered` means that the token is dead. A `throttled` message can be sent again; a `rejected` one cannot. */
export type PushFailure = { status: 'unregistered' | 'throttled' | 'rejected'; reason: string };
export type PushTicket = { status: 'accepted'; receiptId: string } | PushFailure;
export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface PushGateway {
  /** Takes at most 100 messages and returns their tickets in the same order. */
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Omits the receipts that are not ready. */
  fetchReceipts(receiptIds: string[]): Promise<Record<string, PushReceipt>>;
}
