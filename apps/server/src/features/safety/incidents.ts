import { isAlertActive, isMoreSevere, simplifyArea } from '@business-travel/domain/alerts';
import type { Instant } from '@business-travel/domain/time';
import type { Transaction } from '../../database';
import type { AlertContent } from '../../ports/alert-feed';
import { addRecipients, listRecipients, removePastRecipients } from './audience';
import { addToConsoles, announceToManagers, publishFeedEntries, pushIncident } from './delivery';
import { logEvent } from './incident-log';
import type { Incident } from './tables';

export type IncidentDraft = AlertContent & Pick<Incident, 'id' | 'issuerCompanyId' | 'lookaheadMs'>;

interface Distribution {
  /** What happened to the incident's content since its earlier recipients got it. */
  change: 'none' | 'revised' | 'escalated';
  isSilent?: boolean;
}

/** Serializes the writers of one incident. Call it before `lockUsers`. */
export function lockIncident(transaction: Transaction, id: string): Promise<Incident | undefined> {
  return transaction
    .selectFrom('incidents')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Adds the newly covered travellers and pushes to them. An escalation pushes to every recipient. */
export async function distributeIncident(
  transaction: Transaction,
  incident: Incident,
  { change, isSilent }: Distribution,
  now: Instant,
): Promise<void> {
  await removePastRecipients(transaction, incident);
  const newRecipients = isAlertActive(incident, now) ? await addRecipients(transaction, incident, now) : [];
  const recipients = change === 'none' ? newRecipients : await listRecipients(transaction, incident.id);
  await addToConsoles(transaction, incident, newRecipients);
  if (recipients.length === 0) return;
  await publishFeedEntries(transaction, incident, recipients, now);
  if (incident.shouldNotify && !isSilent) {
    await pushIncident(transaction, incident, change === 'escalated' ? recipients : newRecipients);
  }
  await announceToManagers(transaction, incident);
}

function classifyChange(previous: Incident | undefined, draft: IncidentDraft): Distribution['change'] {
  if (!previous) return 'none';
  return isMoreSevere(draft.severity, previous.severity) ? 'escalated' : 'revised';
}

/** Creates or revises an incident. A safety request stays in force when the severity falls. */
export async function saveIncident(
  transaction: Transaction,
  draft: IncidentDraft,
  { managerId, isSilent }: { managerId?: string; isSilent?: boolean },
  now: Instant,
): Promise<void> {
  const { needsSafetyReply, ...fields } = draft;
  const previous = await lockIncident(transaction, draft.id);
  const change = classifyChange(previous, draft);
  const incident = {
    ...fields,
    displayArea: simplifyArea(draft.area),
    escalatedAt: previous && change === 'revised' ? previous.escalatedAt : now,
    replyRequestedAt: previous?.replyRequestedAt ?? (needsSafetyReply ? now : null),
  };
  if (previous) await transaction.updateTable('incidents').set(incident).where('id', '=', draft.id).execute();
  else await transaction.insertInto('incidents').values(incident).execute();
  if (change === 'escalated') {
    await transaction
      .updateTable('companyIncidents')
      .set({ closedAt: null })
      .where('incidentId', '=', draft.id)
      .execute();
  }
  await logEvent(transaction, {
    incidentId: draft.id,
    companyId: draft.issuerCompanyId,
    event: previous ? 'updated' : 'issued',
    managerId,
    note: `${draft.title}\n${draft.body}`.trim(),
    occurredAt: now,
  });
  await distributeIncident(transaction, incident, { change, isSilent }, now);
}

/** Ends the incident for every recipient. */
export async function expireIncident(transaction: Transaction, id: string, now: Instant): Promise<void> {
  const incident = await lockIncident(transaction, id);
  if (!incident || !isAlertActive(incident, now)) return;
  await transaction.updateTable('incidents').set({ expiresAt: now }).where('id', '=', id).execute();
  await publishFeedEntries(
    transaction,
    { ...incident, expiresAt: now },
    await listRecipients(transaction, id),
    now,
  );
}
