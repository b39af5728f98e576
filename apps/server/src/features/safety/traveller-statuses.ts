import { createPage, PAGE_SIZE, type Page } from '@business-travel/domain/companies';
import {
  SAFETY_STATUSES,
  type HelpRequest,
  type RecipientQuery,
  type TravellerStatus,
} from '@business-travel/domain/safety';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../context';
import { matchesSearch, selectMembers, type Manager } from '../companies';
import { selectCurrentStops } from './active-travellers';
import { usesDevicePositions } from './audience';
import { getCompanyIncident, selectRecipientStatuses } from './incident-queries';
import { refreshItineraries } from './itineraries';
import { readPositions } from './positions';

type StatusRow = Omit<TravellerStatus, 'position' | 'isLocationOff' | 'helpRequest'>;

/** One row for each traveller, however often they called for help. */
function selectHelpRequests(companyId: string): RawBuilder<unknown> {
  return sql`(
    select user_id, string_agg(note, E'\\n' order by replied_at) as note, min(replied_at) as replied_at,
      max(received_at) as received_at, every(seen_at is not null) as is_acknowledged
    from safety_replies where company_id = ${companyId} and state = 'help' and resolved_at is null
    group by user_id)`;
}

/** Adds help requests and positions. Without `showsAllPositions`, only a traveller who needs help has a position. */
async function completeStatuses(
  context: ServerContext,
  manager: Manager,
  rows: StatusRow[],
  { incidentId, showsAllPositions }: { incidentId: string | null; showsAllPositions: boolean },
): Promise<TravellerStatus[]> {
  const { rows: helpRows } = await sql<HelpRequest & { userId: string }>`
    select * from ${selectHelpRequests(manager.companyId)} as requests
    where user_id = any(${rows.map(({ userId }) => userId)})`.execute(context.database);
  const helpRequests = new Map(helpRows.map(({ userId, ...helpRequest }) => [userId, helpRequest]));
  const userIds = rows
    .filter(({ status }) => showsAllPositions || status === 'help')
    .map(({ userId }) => userId);
  const positions = await readPositions(context, manager, { incidentId, userIds });
  return rows.map((row) => ({
    ...row,
    position: positions.get(row.userId) ?? null,
    isLocationOff: userIds.includes(row.userId) && !positions.has(row.userId),
    helpRequest: row.status === 'help' ? (helpRequests.get(row.userId) ?? null) : null,
  }));
}

/** The incident's recipients in order of urgency. */
export async function listRecipientStatuses(
  context: ServerContext,
  manager: Manager,
  incidentId: string,
  { search, offset, status }: RecipientQuery,
): Promise<Page<TravellerStatus>> {
  const { companyId } = manager;
  const now = context.adapters.clock.now();
  const incident = await getCompanyIncident(context.database, companyId, incidentId, now);
  const { rows } = await sql<StatusRow>`
    select user_id, display_name, email, phone_number, status, stop_kind, stop_city_name, stop_arrives_at
    from ${selectRecipientStatuses(companyId, [incidentId], now)} as statuses
    join ${selectMembers(companyId)} as members using (user_id)
    where status = any(${status ? [status] : SAFETY_STATUSES})
      and ${matchesSearch(['displayName', 'email', 'stopCityName'], search)}
    order by array_position(${SAFETY_STATUSES}::text[], status), display_name, user_id
    limit ${PAGE_SIZE} offset ${offset}`.execute(context.database);
  const showsAllPositions = incident.isOpen && usesDevicePositions(incident);
  return createPage(
    await completeStatuses(context, manager, rows, { incidentId, showsAllPositions }),
    offset,
  );
}

/** The travellers with an open help request: unacknowledged first, then the longest waiting. */
export async function listHelpRequests(
  context: ServerContext,
  manager: Manager,
  offset: number,
): Promise<Page<TravellerStatus>> {
  const { companyId } = manager;
  await refreshItineraries(context);
  const { rows } = await sql<StatusRow>`
    select user_id, display_name, email, phone_number, 'help' as status,
      kind as stop_kind, city_name as stop_city_name, arrives_at as stop_arrives_at
    from ${selectHelpRequests(companyId)} as requests
    join ${selectMembers(companyId)} as members using (user_id)
    left join lateral (
      select * from ${selectCurrentStops(companyId, context.adapters.clock.now())} as current_stops
      where current_stops.user_id = requests.user_id limit 1) as stops using (user_id)
    order by is_acknowledged, replied_at, user_id
    limit ${PAGE_SIZE} offset ${offset}`.execute(context.database);
  return createPage(
    await completeStatuses(context, manager, rows, { incidentId: null, showsAllPositions: false }),
    offset,
  );
}
