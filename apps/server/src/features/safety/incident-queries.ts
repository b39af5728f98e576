import { ALERT_SEVERITIES } from '@business-travel/domain/alerts';
import { createPage, PAGE_SIZE, type Page } from '@business-travel/domain/companies';
import {
  REPLY_TIMEOUT_MS,
  type IncidentDetails,
  type IncidentSummary,
  type SafetyStatus,
  type StatusCounts,
} from '@business-travel/domain/safety';
import type { Instant } from '@business-travel/domain/time';
import { groupBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database';
import { ApiError } from '../../http';
import { usesDevicePositions } from './audience';

type CompanyIncident = Omit<IncidentSummary, 'counts'>;

interface StatusCount {
  status: SafetyStatus;
  count: number;
}

export function createNotFoundError(id: string): ApiError {
  return new ApiError(404, 'not_found', `id (${id}) is not an alert of this company`);
}

/** A condition on `incidents` joined with `company_incidents`. */
function isOpen(now: Instant): RawBuilder<boolean> {
  return sql`(closed_at is null and coalesce(expires_at > ${now}, true))`;
}

function selectCompanyIncidents(companyId: string, now: Instant): RawBuilder<CompanyIncident> {
  return sql`(
    select id, kind, severity, title, body, area_name, source_name, issued_at, expires_at, ${isOpen(now)} as is_open,
      issuer_company_id is null as is_from_feed, reply_requested_at is not null as needs_safety_reply
    from company_incidents join incidents on id = incident_id
    where company_id = ${companyId})`;
}

/**
 * A subquery of the recipients who are members of the company, each with a `status`. While an incident is
 * open, any open help request counts, also one made without an alert. A resolved one counts as safe.
 * The lateral join prevents a quadratic plan while the statistics do not know a new incident.
 */
export function selectRecipientStatuses(
  companyId: string,
  incidentIds: string[],
  now: Instant,
): RawBuilder<unknown> {
  return sql`(
    select recipients.*, case
      when needs_help then 'help'
      when has_replied then 'safe'
      when reply_requested_at is null then 'notified'
      when greatest(matched_at, reply_requested_at) > ${now - REPLY_TIMEOUT_MS} and ${isOpen(now)} then 'awaiting'
      else 'no_reply' end as status
    from incident_recipients as recipients
    join accounts using (user_id, company_id)
    join company_incidents using (incident_id, company_id)
    join incidents on incidents.id = incident_id
    cross join lateral (
      select bool_or(alert_id = incidents.id) as has_replied,
        bool_or(state = 'help' and resolved_at is null and (alert_id = incidents.id or ${isOpen(now)})) as needs_help
      from safety_replies where (user_id, company_id) = (recipients.user_id, ${companyId})
    ) as replies
    where recipients.company_id = ${companyId} and recipients.incident_id = any(${incidentIds})
      and (closed_at is null or matched_at <= closed_at))`;
}

function sumByStatus(rows: StatusCount[]): StatusCounts {
  const counts: StatusCounts = {};
  for (const { status, count } of rows) counts[status] = (counts[status] ?? 0) + count;
  return counts;
}

export async function getCompanyIncident(
  database: Database,
  companyId: string,
  id: string,
  now: Instant,
): Promise<CompanyIncident> {
  const { rows } = await sql<CompanyIncident>`
    select * from ${selectCompanyIncidents(companyId, now)} as incidents where id = ${id}`.execute(database);
  if (!rows[0]) throw createNotFoundError(id);
  return rows[0];
}

/** Open incidents come in order of severity. Notices from feeds are omitted: they need no action. */
export async function listIncidents(
  database: Database,
  companyId: string,
  { state, offset }: { state: 'open' | 'closed'; offset: number },
  now: Instant,
): Promise<Page<IncidentSummary>> {
  const { rows: incidents } = await sql<CompanyIncident>`
    select * from ${selectCompanyIncidents(companyId, now)} as incidents
    where is_open = ${state === 'open'} and not (is_from_feed and severity = 'info')
    order by is_open and needs_safety_reply desc,
      case when is_open then array_position(${ALERT_SEVERITIES}::text[], severity) end desc, issued_at desc, id
    limit ${PAGE_SIZE} offset ${offset}`.execute(database);
  const { rows } = await sql<StatusCount & { incidentId: string }>`
    select incident_id, status, count(*)
    from ${selectRecipientStatuses(
      companyId,
      incidents.map(({ id }) => id),
      now,
    )} as statuses
    group by incident_id, status`.execute(database);
  const rowsByIncidentId = groupBy(rows, ({ incidentId }) => incidentId);
  return createPage(
    incidents.map((incident) => ({ ...incident, counts: sumByStatus(rowsByIncidentId[incident.id] ?? []) })),
    offset,
  );
}

export async function getIncidentDetails(
  database: Database,
  companyId: string,
  id: string,
  now: Instant,
): Promise<IncidentDetails> {
  const incident = await getCompanyIncident(database, companyId, id, now);
  const { displayArea } = await database
    .selectFrom('incidents')
    .select('displayArea')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const showsPositions = incident.isOpen && usesDevicePositions(incident);
  const { rows } = await sql<StatusCount & { lat: number | null; lng: number | null; hasPosition: boolean }>`
    select status, stop_lat as lat, stop_lng as lng, ${showsPositions} and recorded_at is not null as has_position, count(*)
    from ${selectRecipientStatuses(companyId, [id], now)} as statuses
    left join device_positions using (user_id)
    group by status, stop_lat, stop_lng, has_position`.execute(database);

  const clusters = new Map<string, IncidentDetails['clusters'][number]>();
  for (const { lat, lng, hasPosition, status, count } of rows) {
    if (hasPosition || lat === null || lng === null) continue;
    const key = `${lat},${lng}`;
    clusters.set(key, { lat, lng, counts: { ...clusters.get(key)?.counts, [status]: count } });
  }
  return { ...incident, area: displayArea, counts: sumByStatus(rows), clusters: [...clusters.values()] };
}
