import { formatCsv } from '@business-travel/domain/csv';
import type { Instant } from '@business-travel/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../database';
import { getTranslator } from '../../i18n';
import { getUserLocale, type Manager } from '../companies';
import { getCompanyIncident } from './incident-queries';
import type { IncidentEvent, LoggedEvent } from './tables';

interface LogRow {
  occurredAt: Instant;
  event: IncidentEvent;
  travellerName: string | null;
  travellerEmail: string | null;
  managerName: string | null;
  note: string | null;
}

const COLUMN_KEYS = ['time', 'event', 'traveller', 'email', 'manager', 'note'];
/** Every other event has a traveller, unless their account was deleted. */
const GENERAL_EVENTS: IncidentEvent[] = ['issued', 'updated', 'asked_again', 'closed'];

export async function logEvent(database: Database, event: LoggedEvent): Promise<void> {
  await database.insertInto('incidentEvents').values(event).execute();
}

/** Includes the help requests that recipients made outside the incident while it was open. Position reads appear once per manager and traveller. */
async function listLogRows(
  database: Database,
  companyId: string,
  incidentId: string,
  now: Instant,
): Promise<LogRow[]> {
  const { rows } = await sql<LogRow>`
    with recipients as (
      select user_id, matched_at, stop_city_name, least(closed_at, expires_at, ${now}) as listed_until
      from incident_recipients
      join company_incidents using (incident_id, company_id)
      join incidents on id = incident_id
      where incident_id = ${incidentId} and company_id = ${companyId} and (closed_at is null or matched_at <= closed_at)
    ), entries as (
      select occurred_at, id as sequence, event, traveller_id, manager_id, note from incident_events
      where incident_id = ${incidentId} and (company_id is null or company_id = ${companyId})
      union all
      select occurred_at, id, event, traveller_id, manager_id, note from incident_events
      join recipients on user_id = traveller_id and occurred_at between matched_at and listed_until
      where incident_id is null and company_id = ${companyId}
      union all
      select matched_at, 0, 'notified', user_id, null, stop_city_name from recipients
      union all
      select min(read_at), null, 'position_viewed', traveller_id, manager_id, '×' || count(*)
      from position_reads, unnest(traveller_ids) as traveller_id
      where incident_id = ${incidentId} and company_id = ${companyId} group by traveller_id, manager_id
    )
    select occurred_at, event, note, travellers.display_name as traveller_name, email as traveller_email,
      managers.display_name as manager_name
    from entries
    left join profiles as travellers on travellers.user_id = traveller_id
    left join users on users.id = traveller_id
    left join profiles as managers on managers.user_id = manager_id
    order by occurred_at, event <> 'issued', sequence, traveller_name`.execute(database);
  return rows;
}

/** Returns CSV text in the manager's language, with times in UTC. */
export async function exportIncidentLog(
  database: Database,
  manager: Manager,
  incidentId: string,
  now: Instant,
): Promise<string> {
  await getCompanyIncident(database, manager.companyId, incidentId, now);
  const locale = await getUserLocale(database, manager.id);
  const t = getTranslator(locale, 'safety');
  const rows = (await listLogRows(database, manager.companyId, incidentId, now)).map((row) => [
    new Date(row.occurredAt).toISOString().slice(0, 19).replace('T', ' '),
    t(`log.events.${row.event}`),
    row.travellerName ?? (GENERAL_EVENTS.includes(row.event) ? '' : t('log.deletedAccount')),
    row.travellerEmail ?? '',
    row.managerName ?? '',
    row.note ?? '',
  ]);
  return formatCsv([COLUMN_KEYS.map((key) => t(`log.columns.${key}`)), ...rows], locale);
}
