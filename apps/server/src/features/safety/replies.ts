import type { Member } from '@business-travel/domain/companies';
import {
  isOpenHelpRequest,
  safetyRepliesTable,
  supersedesHelpRequest,
  type HelpRequestUpdate,
  type NewReply,
  type SafetyReply,
} from '@business-travel/domain/safety';
import type { Instant } from '@business-travel/domain/time';
import { compact, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { SyncedRow, Transaction } from '../../database';
import { ApiError } from '../../http';
import { getTranslator } from '../../i18n';
import { lockUsers, saveRecords } from '../../sync';
import { getMember, getUserLocale, notifyManagers } from '../companies';
import { enqueueNotifications } from '../notifications';
import { logEvent } from './incident-log';

export interface ReplyParties {
  companyId: string;
  travellerId: string;
  /** Null when the traveller acts. */
  managerId: string | null;
}

async function lockReplies(
  transaction: Transaction,
  { companyId, travellerId }: ReplyParties,
): Promise<SyncedRow<SafetyReply>[]> {
  await lockUsers(transaction, [travellerId]);
  return transaction
    .selectFrom('safetyReplies')
    .selectAll()
    .where('userId', '=', travellerId)
    .where('companyId', '=', companyId)
    .execute();
}

/** A call for help is never refused for its `alertId`: it becomes a request without an alert. */
async function resolveAlertId(
  transaction: Transaction,
  { companyId, travellerId }: ReplyParties,
  { alertId, state }: NewReply,
): Promise<string | null> {
  if (alertId === null) return null;
  const { rows } = await sql`
    select user_id from incident_recipients
    where (incident_id, user_id, company_id) = (${alertId}, ${travellerId}, ${companyId})`.execute(
    transaction,
  );
  if (rows.length > 0) return alertId;
  if (state === 'help') return null;
  throw new ApiError(404, 'not_found', `alertId (${alertId}) is not an alert of this traveller`);
}

function announceHelpRequest(transaction: Transaction, traveller: Member, reply: SafetyReply): Promise<void> {
  const path = reply.alertId === null ? '/team' : `/incidents/${reply.alertId}`;
  return notifyManagers(transaction, { companyId: reply.companyId, path }, (locale) => {
    const t = getTranslator(locale, 'safety');
    const contact = t('help.contact', { contact: traveller.phoneNumber ?? traveller.email });
    return {
      title: t('help.title', { name: traveller.displayName }),
      body: compact([reply.note, contact]).join('\n'),
    };
  });
}

/** Appends a reply. A reply with a known id changes nothing. */
export async function recordReply(
  transaction: Transaction,
  parties: ReplyParties,
  newReply: NewReply,
  now: Instant,
): Promise<void> {
  const { companyId, travellerId, managerId } = parties;
  const traveller = await getMember(transaction, companyId, travellerId);
  const storedReplies = await lockReplies(transaction, parties);
  if (storedReplies.some(({ id }) => id === newReply.id)) return;

  const alertId = await resolveAlertId(transaction, parties, newReply);
  const content = { ...newReply, alertId, repliedAt: Math.min(newReply.repliedAt, now) };
  // A manager who recorded "safe" did not know of a call for help that was still in the phone's outbox.
  const isSuperseded =
    content.state === 'help' &&
    storedReplies.some((stored) => !stored.isRecordedByManager && supersedesHelpRequest(stored, content));
  const reply = {
    ...content,
    companyId,
    userId: travellerId,
    isRecordedByManager: managerId !== null,
    receivedAt: now,
    updatedAt: now,
    seenAt: managerId === null ? null : now,
    resolvedAt: isSuperseded ? now : null,
  };
  const supersededReplies = storedReplies
    .filter((stored) => isOpenHelpRequest(stored) && supersedesHelpRequest(reply, stored))
    .map((stored) => ({ ...stored, resolvedAt: now, updatedAt: now }));

  await saveRecords(transaction, safetyRepliesTable, [reply, ...supersededReplies]);
  await logEvent(transaction, {
    ...parties,
    incidentId: alertId,
    event: `replied_${reply.state}`,
    note: reply.note,
    occurredAt: reply.repliedAt,
  });
  if (isOpenHelpRequest(reply)) await announceHelpRequest(transaction, traveller, reply);
}

async function announceAcknowledgement(transaction: Transaction, userId: string): Promise<void> {
  const t = getTranslator(await getUserLocale(transaction, userId), 'safety');
  await enqueueNotifications(transaction, [
    {
      userId,
      title: t('seen.title'),
      body: t('seen.body'),
      channelId: 'safety',
      data: { type: 'route', path: '/help' },
    },
  ]);
}

/** Acknowledges or resolves the traveller's open help replies, up to the one that the manager has seen. */
export async function updateHelpRequest(
  transaction: Transaction,
  parties: ReplyParties,
  { action, receivedAt, note }: HelpRequestUpdate,
  now: Instant,
): Promise<void> {
  await getMember(transaction, parties.companyId, parties.travellerId);
  const isResolved = action === 'resolve';
  const replies = (await lockReplies(transaction, parties))
    .filter((reply) => isOpenHelpRequest(reply) && reply.receivedAt <= receivedAt)
    .filter((reply) => isResolved || reply.seenAt === null)
    .map((reply) => ({
      ...reply,
      seenAt: reply.seenAt ?? now,
      resolvedAt: isResolved ? now : null,
      updatedAt: now,
    }));
  if (replies.length === 0) return;

  await saveRecords(transaction, safetyRepliesTable, replies);
  const event = isResolved ? 'help_resolved' : 'help_acknowledged';
  for (const incidentId of uniq(replies.map(({ alertId }) => alertId))) {
    await logEvent(transaction, { ...parties, incidentId, event, note, occurredAt: now });
  }
  if (!isResolved) await announceAcknowledgement(transaction, parties.travellerId);
}
