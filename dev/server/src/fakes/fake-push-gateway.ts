import type {
  PushGateway,
  PushMessage,
  PushReceipt,
  PushTicket,
} from '@business-travel/server/src/ports/push-gateway';

/** Keeps messages in memory, where the preview and a development build collect them. A receipt id is its token. */
export class FakePushGateway implements PushGateway {
  onMessages?: (messages: PushMessage[]) => void;
  readonly unregisteredTokens = new Set<string>();
  readonly sentMessages: PushMessage[] = [];
  private readonly collectedCounts = new Map<string, number>();

  sendMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    this.sentMessages.push(...messages);
    this.onMessages?.(messages);
    return Promise.resolve(messages.map(({ token }) => ({ status: 'accepted', receiptId: token })));
  }

  fetchReceipts(receiptIds: string[]): Promise<Record<string, PushReceipt>> {
    const entries = receiptIds.map((token): [string, PushReceipt] => [
      token,
      this.unregisteredTokens.has(token)
        ? { status: 'unregistered', reason: 'DeviceNotRegistered' }
        : { status: 'delivered' },
    ]);
    return Promise.resolve(Object.fromEntries(entries));
  }

  listMessages(token: string): PushMessage[] {
    return this.sentMessages.filter((message) => message.token === token);
  }

  /** The messages for `token` that no earlier call returned. */
  collectMessages(token: string): PushMessage[] {
    const messages = this.listMessages(token);
    const newMessages = messages.slice(this.collectedCounts.get(token) ?? 0);
    this.collectedCounts.set(token, messages.length);
    return newMessages;
  }
}
