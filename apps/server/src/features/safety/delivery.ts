import { NotificationContentSchema, type NotificationContent } from '@business-travel/domain/notifications';
import { SAFETY_REQUEST_CATEGORY } from '@business-travel/domain/safety';
import type { Instant } from '@business-travel/domain/time';
import { compact, partition, pick, uniq } from 'es-toolkit';
import * as v from 'valibot';
import type { Transaction } from '../../database';
import { getTranslator } from '../../i18n';
import { defineJob, enqueueJobs, URGENT_PRIORITY } from '../../jobs';
import { broadcastAlert } from '../alerts';
import { notifyManagers } from '../companies';
import { enqueueNotifications } from '../notifications';
import type { Recipient } from './audience';
import type { Incident } from './tables';

/** Queues one copy of a message for all its recipients, which shortens the transaction that holds their locks. */
export const pushIncidentJob = defineJob(
  {
    name: 'push-incident',
    priority: URGENT_PRIORITY,
    payloadSchema: v.object({ content: NotificationContentSchema, userIds: v.array(v.string()) }),
    maxAttemptCount: 8,
  },
  ({ database }, { content, userIds }) =>
    enqueueNotifications(
      database,
      userIds.map((userId) => ({ ...content, userId })),
    ),
);

function needsSafetyReply(incident: Incident, recipient: Recipient): boolean {
  return incident.replyRequestedAt !== null && recipient.monitoringCompanyId !== null;
}

/** Writes the incident's current content to each recipient's feed. */
export function publishFeedEntries(
  transaction: Transaction,
  incident: Incident,
  recipients: Recipient[],
  now: Instant,
): Promise<void> {
  const alert = {
    ...pick(incident, [
      'id',
      'kind',
      'severity',
      'title',
      'body',
      'areaName',
      'sourceName',
      'sourceUrl',
      'issuedAt',
      'expiresAt',
    ]),
    area: incident.area.type === 'circle' ? incident.area : null,
  };
  const entries = recipients.map((recipient) => ({
    userId: recipient.userId,
    tripId: recipient.tripId,
    deliveredAt: Math.max(recipient.matchedAt, incident.escalatedAt),
    needsSafetyReply: needsSafetyReply(incident, recipient),
  }));
  return broadcastAlert(transaction, alert, entries, now);
}

export function pushIncident(
  transaction: Transaction,
  incident: Incident,
  recipients: Recipient[],
): Promise<void> {
  const content: NotificationContent = {
    title: incident.title,
    body: incident.body || incident.areaName,
    data: { type: 'alert', alertId: incident.id, severity: incident.severity },
    channelId: 'safety',
    collapseId: incident.id,
  };
  const [askedRecipients, otherRecipients] = partition(recipients, (recipient) =>
    needsSafetyReply(incident, recipient),
  );
  const payloads = [
    {
      content: { ...content, categoryId: SAFETY_REQUEST_CATEGORY },
      userIds: askedRecipients.map(({ userId }) => userId),
    },
    { content, userIds: otherRecipients.map(({ userId }) => userId) },
  ];
  const requests = payloads.filter(({ userIds }) => userIds.length > 0).map((payload) => ({ payload }));
  return enqueueJobs(transaction, pushIncidentJob, requests);
}

/** Lists the incident in the console of its issuer and of each recipient's company. */
export async function addToConsoles(
  transaction: Transaction,
  incident: Incident,
  recipients: Recipient[],
): Promise<void> {
  const companyIds = uniq(
    compact([incident.issuerCompanyId, ...recipients.map(({ monitoringCompanyId }) => monitoringCompanyId)]),
  );
  if (companyIds.length === 0) return;
  await transaction
    .insertInto('companyIncidents')
    .values(companyIds.map((companyId) => ({ companyId, incidentId: incident.id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Tells each affected company's managers, once, that a feed has asked their travellers for a reply. */
export async function announceToManagers(transaction: Transaction, incident: Incident): Promise<void> {
  if (incident.issuerCompanyId !== null || incident.replyRequestedAt === null) return;
  const companies = await transaction
    .updateTable('companyIncidents')
    .set({ areManagersNotified: true })
    .where('incidentId', '=', incident.id)
    .where('areManagersNotified', '=', false)
    .returning('companyId')
    .execute();
  for (const { companyId } of companies) {
    await notifyManagers(transaction, { companyId, path: `/incidents/${incident.id}` }, (locale) => ({
      title: incident.title,
      body: getTranslator(locale, 'safety')('travellersAffected'),
    }));
  }
}
