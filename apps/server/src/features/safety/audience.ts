import { listMatchRings, type Area } from '@business-travel/domain/alerts';
import { HOUR_MS, type Instant } from '@business-travel/domain/time';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Transaction } from '../../database';
import { hasActiveTrip } from './positions';
import type { Incident } from './tables';

/** A traveller who arrives in an area within this time counts as being in it. */
export const ARRIVAL_LOOKAHEAD_MS = 24 * HOUR_MS;
/** A feed reports an event late, and the departure that an itinerary shows since then may not have happened. */
const DEPARTURE_GRACE_MS = 3 * HOUR_MS;

type AudienceCriteria = Pick<Incident, 'area' | 'startsAt' | 'expiresAt' | 'lookaheadMs'>;

export interface Recipient {
  userId: string;
  tripId: string | null;
  matchedAt: Instant;
  /** The company whose managers await this traveller's reply, if any. */
  monitoringCompanyId: string | null;
}

/** A condition on a table with the columns `lat`, `lng` and `country_code`. */
function isInArea(area: Area): RawBuilder<boolean> {
  if (area.type === 'countries') return sql`country_code = any(${area.countryCodes})`;
  const polygons = listMatchRings(area).map((ring) => ring.flat().join());
  return sql`point(lng, lat) <@ any(${polygons}::polygon[])`;
}

function selectStopMatches(
  { area, startsAt, expiresAt, lookaheadMs }: AudienceCriteria,
  now: Instant,
): RawBuilder<unknown> {
  return sql`
    select user_id, trip_id, kind, city_name, city_lat, city_lng, arrives_at from trip_stops
    where ${isInArea(area)}
      and arrives_at <= ${Math.min(now + lookaheadMs, expiresAt ?? Infinity)}
      and departs_at >= ${Math.max(startsAt, now - DEPARTURE_GRACE_MS)}`;
}

/** Standing advice never expires, so it must not give managers a lasting view of positions. */
export function usesDevicePositions({ expiresAt }: Pick<Incident, 'expiresAt'>): boolean {
  return expiresAt !== null;
}

/** Uses itineraries only, so that a manager cannot locate a phone by trying areas. */
export async function countAudience(
  database: Database,
  companyId: string,
  area: Area,
  now: Instant,
): Promise<number> {
  const criteria = { area, startsAt: now, expiresAt: null, lookaheadMs: ARRIVAL_LOOKAHEAD_MS };
  const { rows } = await sql<{ count: number }>`
    select count(distinct user_id) from (${selectStopMatches(criteria, now)}) as matches
    join accounts using (user_id) where company_id = ${companyId}`.execute(database);
  return rows[0]?.count ?? 0;
}

/** `companyId`, unless that company has closed the incident. */
function selectMonitoringCompany(incidentId: string, companyIdColumn: string): RawBuilder<string | null> {
  const companyId = sql.ref(companyIdColumn);
  return sql`case when ${companyId} not in (
    select company_id from company_incidents where incident_id = ${incidentId} and closed_at is not null
  ) then ${companyId} end`;
}

/**
 * Stores and returns the travellers whom the incident newly covers, and earlier recipients who have since
 * joined or rejoined a company. A traveller has one row per company, so that a former company keeps its log.
 * The caller holds the incident's lock.
 */
export async function addRecipients(
  transaction: Transaction,
  incident: Incident,
  now: Instant,
): Promise<Recipient[]> {
  const { id, area, issuerCompanyId } = incident;
  const { rows } = await sql<Recipient>`
    insert into incident_recipients
      (incident_id, user_id, company_id, trip_id, stop_kind, stop_city_name, stop_lat, stop_lng, stop_arrives_at, matched_at)
    select distinct on (user_id)
      ${id}::uuid, user_id, company_id, trip_id, kind, city_name, city_lat, city_lng, arrives_at, ${now}::bigint
    from (
      ${selectStopMatches(incident, now)}
      union all
      select user_id, null, null, null, null, null, null from device_positions
      where ${usesDevicePositions(incident)} and ${isInArea(area)} and ${hasActiveTrip('devicePositions.userId', now)}
    ) as matches
    join accounts using (user_id)
    where (${issuerCompanyId}::uuid is null or company_id = ${issuerCompanyId})
      and (
        select bool_or(accounts.company_id is null or (accounts.company_id = stored.company_id and not has_left_company))
        from incident_recipients as stored
        where (stored.incident_id, stored.user_id) = (${id}, matches.user_id)
      ) is not true
    order by user_id, arrives_at nulls last
    on conflict (incident_id, user_id, company_id) do update set has_left_company = false
    returning user_id, trip_id, matched_at,
      ${selectMonitoringCompany(id, 'incidentRecipients.companyId')} as monitoring_company_id`.execute(
    transaction,
  );
  return rows;
}

/**
 * Standing advice never ends, so its recipients leave it after their trip. Otherwise they would get its
 * revisions for ever, and would not get it for their next trip.
 */
export async function removePastRecipients(transaction: Transaction, incident: Incident): Promise<void> {
  if (incident.expiresAt !== null || incident.replyRequestedAt !== null) return;
  await sql`
    delete from incident_recipients as recipients
    where incident_id = ${incident.id}
      and not exists (select from trip_periods where (user_id, trip_id) = (recipients.user_id, recipients.trip_id))
  `.execute(transaction);
}

/** Omits those who have left the company that issued the incident. */
export async function listRecipients(database: Database, incidentId: string): Promise<Recipient[]> {
  const { rows } = await sql<Recipient>`
    select distinct on (recipients.user_id) recipients.user_id, trips.id as trip_id, matched_at,
      ${selectMonitoringCompany(incidentId, 'accounts.companyId')} as monitoring_company_id
    from incident_recipients as recipients
    join incidents on incidents.id = incident_id
    left join trips on (trips.user_id, trips.id) = (recipients.user_id, recipients.trip_id)
    left join accounts on (accounts.user_id, accounts.company_id) = (recipients.user_id, recipients.company_id)
    where incident_id = ${incidentId} and recipients.user_id is not null
      and (issuer_company_id is null or accounts.company_id = issuer_company_id)
    order by recipients.user_id, accounts.company_id nulls last, matched_at desc`.execute(database);
  return rows;
}
