import { isAlertActive } from '@business-travel/domain/alerts';
import type { IncidentRequest } from '@business-travel/domain/safety';
import { DAY_MS, type Instant } from '@business-travel/domain/time';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { acquireAdvisoryLock, type Transaction } from '../../database';
import { ApiError } from '../../http';
import { runTransaction } from '../../run-transaction';
import { getCompany, type Manager } from '../companies';
import { ARRIVAL_LOOKAHEAD_MS, listRecipients } from './audience';
import { publishFeedEntries, pushIncident } from './delivery';
import { logEvent } from './incident-log';
import { createNotFoundError, getCompanyIncident, selectRecipientStatuses } from './incident-queries';
import { expireIncident, lockIncident, saveIncident } from './incidents';
import { refreshItineraries } from './itineraries';
import type { Incident } from './tables';

function createClosedError(id: string): ApiError {
  return new ApiError(409, 'incident_closed', `id (${id}) is a closed alert`);
}

/** Issues the alert `id`, or updates it. The sender generates the id, so a repeated request sends one alert. */
export async function issueIncident(
  context: ServerContext,
  manager: Manager,
  { id, durationDays, ...content }: IncidentRequest & { id: string },
): Promise<void> {
  await refreshItineraries(context);
  await runTransaction(context, async (transaction, now) => {
    // A retry can arrive before the first request has committed the incident's row.
    await acquireAdvisoryLock(transaction, `incident:${id}`);
    const previous = await lockIncident(transaction, id);
    if (previous && previous.issuerCompanyId !== manager.companyId) throw createNotFoundError(id);
    if (previous && !isAlertActive(previous, now)) throw createClosedError(id);
    const draft = {
      ...content,
      id,
      issuerCompanyId: manager.companyId,
      sourceName: (await getCompany(transaction, manager.companyId)).name,
      sourceUrl: null,
      issuedAt: previous?.issuedAt ?? now,
      startsAt: now,
      expiresAt: now + durationDays * DAY_MS,
      lookaheadMs: ARRIVAL_LOOKAHEAD_MS,
      needsSafetyReply: content.severity === 'critical',
      shouldNotify: true,
    };
    await saveIncident(transaction, draft, { managerId: manager.id }, now);
  });
}

async function lockOpenIncident(
  transaction: Transaction,
  companyId: string,
  id: string,
  now: Instant,
): Promise<Incident> {
  const incident = await lockIncident(transaction, id);
  if (!incident) throw createNotFoundError(id);
  if (!(await getCompanyIncident(transaction, companyId, id, now)).isOpen) throw createClosedError(id);
  return incident;
}

/** Repeats the safety request to `userId`, or to all, if they have not replied. Returns how many were asked. */
export async function repeatSafetyRequest(
  transaction: Transaction,
  { id: managerId, companyId }: Manager,
  { id, userId }: { id: string; userId: string | null },
  now: Instant,
): Promise<number> {
  const incident = await lockOpenIncident(transaction, companyId, id, now);
  const { rows } = await sql<{ userId: string }>`
    select user_id from ${selectRecipientStatuses(companyId, [id], now)} as statuses
    where status in ('awaiting', 'no_reply') and (${userId}::uuid is null or user_id = ${userId})`.execute(
    transaction,
  );
  if (rows.length === 0) return 0;

  const unansweredIds = new Set(rows.map((row) => row.userId));
  const recipients = (await listRecipients(transaction, id)).filter((recipient) =>
    unansweredIds.has(recipient.userId),
  );
  await publishFeedEntries(transaction, { ...incident, escalatedAt: now }, recipients, now);
  await pushIncident(transaction, incident, recipients);
  await logEvent(transaction, {
    incidentId: id,
    companyId,
    event: 'asked_again',
    managerId,
    travellerId: userId,
    occurredAt: now,
  });
  return recipients.length;
}

/** Closing a feed's alert ends the safety request for this company only. The alert stays in travellers' feeds. */
export async function closeIncident(
  transaction: Transaction,
  { id: managerId, companyId }: Manager,
  id: string,
  now: Instant,
): Promise<void> {
  const incident = await lockOpenIncident(transaction, companyId, id, now);
  if (incident.issuerCompanyId === companyId) {
    await expireIncident(transaction, id, now);
  } else {
    const recipients = (await listRecipients(transaction, id))
      .filter(({ monitoringCompanyId }) => monitoringCompanyId === companyId)
      .map((recipient) => ({ ...recipient, monitoringCompanyId: null }));
    await publishFeedEntries(transaction, incident, recipients, now);
  }
  await transaction
    .updateTable('companyIncidents')
    .set({ closedAt: now })
    .where('companyId', '=', companyId)
    .where('incidentId', '=', id)
    .execute();
  await logEvent(transaction, { incidentId: id, companyId, event: 'closed', managerId, occurredAt: now });
}
