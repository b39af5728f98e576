import { alertsTable } from '@business-travel/domain/alerts';
import type { Instant } from '@business-travel/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../database';
import { defineRetentionJob } from '../../jobs';
import { deleteMatchingRecords } from '../../sync';
import { ENDED_ALERT_RETENTION_MS } from '../alerts';

/** An incident stays as a company's log if it asked members for a reply, or if anyone acted on it. */
async function deleteEndedFeedIncidents(database: Database, now: Instant): Promise<void> {
  await sql`
    delete from incidents
    where issuer_company_id is null and expires_at < ${now - ENDED_ALERT_RETENTION_MS}
      and not exists (select from company_incidents where incident_id = incidents.id and reply_requested_at is not null)
      and not exists (select from incident_events where incident_id = incidents.id and company_id is not null)
      and not exists (select from position_reads where incident_id = incidents.id)
  `.execute(database);
}

/** Standing advice never expires, so a traveller's entry is deleted once they are no longer a recipient. */
function deleteObsoleteAdvice(database: Database): Promise<void> {
  return deleteMatchingRecords(
    database,
    alertsTable,
    sql`expires_at is null and kind <> 'flight'
      and not exists (select from incident_recipients where (incident_id, user_id) = (alerts.id, alerts.user_id))`,
  );
}

export const incidentRetentionJob = defineRetentionJob(
  'delete-old-feed-incidents',
  async ({ database }, now) => {
    await deleteEndedFeedIncidents(database, now);
    await deleteObsoleteAdvice(database);
  },
);
