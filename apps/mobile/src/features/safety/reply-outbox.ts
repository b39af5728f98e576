import { NewReplySchema, safetyRepliesTable, type NewReply } from '@business-travel/domain/safety';
import { SECOND_MS } from '@business-travel/domain/time';
import { Q } from '@nozbe/watermelondb';
import { withTimeout } from 'es-toolkit';
import * as v from 'valibot';
import { ApiError } from '../../api';
import { coalesceCalls } from '../../coalesce-calls';
import { defineLocalValue, listIds, listRecords } from '../../database';
import { clockOffsetMs } from '../../database/clock-offset';
import { reportUnexpectedError } from '../../expected-errors';
import type { AccountServices } from '../../services';
import { findSharedPosition } from './location-sharing';

/** A call for help waits this long for a position, and then leaves without one. */
const POSITION_TIMEOUT_MS = 2 * SECOND_MS;
/** Repeating a request cannot change these answers: the alert or the membership is gone. */
const FINAL_REFUSAL_STATUSES = [404, 409];

/** A reply stays here until a sync has delivered the server's record of it. */
export const outbox = defineLocalValue(
  'safety-reply-outbox',
  v.array(v.object({ reply: NewReplySchema, isReceived: v.boolean() })),
  [],
);

const flushersByAccount = new WeakMap<AccountServices, () => Promise<void>>();

async function listUnsentReplies({ database }: AccountServices): Promise<NewReply[]> {
  return (await outbox.readValue(database)).filter(({ isReceived }) => !isReceived).map(({ reply }) => reply);
}

export async function countUnsentReplies(account: AccountServices): Promise<number> {
  return (await listUnsentReplies(account)).length;
}

async function postReply(account: AccountServices, reply: NewReply): Promise<void> {
  const { api, database } = account;
  const position =
    reply.state === 'help'
      ? await withTimeout(() => findSharedPosition(account), POSITION_TIMEOUT_MS).catch(() => null)
      : null;
  try {
    await api.sendRequest('safety-replies', {
      method: 'post',
      json: { ...reply, position },
      retry: { methods: ['post'] },
    });
  } catch (error) {
    if (!(error instanceof ApiError && FINAL_REFUSAL_STATUSES.includes(error.status))) throw error;
    return outbox.updateValue(database, (entries) => entries.filter((entry) => entry.reply.id !== reply.id));
  }
  await outbox.updateValue(database, (entries) =>
    entries.map((entry) => (entry.reply.id === reply.id ? { reply, isReceived: true } : entry)),
  );
}

/** Sends the unsent replies in order. After a failure they wait for the next call. */
function flushOutbox(account: AccountServices): void {
  const flushReplies =
    flushersByAccount.get(account) ??
    coalesceCalls(async () => {
      if (account.closeSignal.aborted) return;
      const replies = await listUnsentReplies(account);
      for (const reply of replies) await postReply(account, reply);
      if (replies.length > 0) void account.syncEngine.requestSync();
    });
  flushersByAccount.set(account, flushReplies);
  flushReplies().catch(reportUnexpectedError);
}

/** Retries whenever a sync attempt starts or ends, without waiting for it to succeed. Returns a function that stops. */
export function startOutbox(account: AccountServices): () => void {
  const removeConnectionListener = account.adapters.network.addConnectionListener(() => flushOutbox(account));
  const unsubscribeFromStatus = account.syncEngine.statusStore.subscribe(() => flushOutbox(account));
  return () => {
    removeConnectionListener();
    unsubscribeFromStatus();
  };
}

/** Resolves once the reply is stored on the phone. It is dated after every reply that the phone knows of. */
export async function sendReply(
  account: AccountServices,
  fields: Pick<NewReply, 'alertId' | 'state' | 'note'>,
): Promise<void> {
  const { database, adapters } = account;
  const now = adapters.clock.now() + (await clockOffsetMs.readValue(database));
  const syncedReplies = await listRecords(database, safetyRepliesTable);
  await outbox.updateValue(database, (entries) => {
    const knownReplies = [...syncedReplies, ...entries.map(({ reply }) => reply)];
    const repliedAt = Math.max(now, ...knownReplies.map((reply) => reply.repliedAt + 1));
    const reply = v.parse(NewReplySchema, { ...fields, id: database.generateId(), repliedAt });
    return [...entries, { reply, isReceived: false }];
  });
  flushOutbox(account);
}

export async function pruneOutbox({ database }: AccountServices): Promise<void> {
  const outboxIds = (await outbox.readValue(database)).map(({ reply }) => reply.id);
  const syncedIds = new Set(await listIds(database, safetyRepliesTable, Q.where('id', Q.oneOf(outboxIds))));
  await outbox.updateValue(database, (entries) => entries.filter(({ reply }) => !syncedIds.has(reply.id)));
}
