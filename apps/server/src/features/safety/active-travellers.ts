import { createPage, PAGE_SIZE, type Page, type PageQuery } from '@business-travel/domain/companies';
import type { ActiveTraveller, TravelSummary } from '@business-travel/domain/safety';
import type { Instant } from '@business-travel/domain/time';
import { sumBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../context';
import { matchesSearch, selectMembers } from '../companies';
import { refreshItineraries } from './itineraries';

/** A subquery with one row for each member on an active trip: the last stop reached, or else the first. */
export function selectCurrentStops(companyId: string, now: Instant): RawBuilder<unknown> {
  return sql`(
    select distinct on (user_id) user_id, trip_id, kind, city_name, city_lat, city_lng, country_code, arrives_at
    from trip_periods
    join trip_stops using (user_id, trip_id)
    join accounts using (user_id)
    where company_id = ${companyId} and starts_at <= ${now} and ends_at > ${now}
    order by user_id, arrives_at > ${now}, departs_at < ${now}, abs(arrives_at - ${now}))`;
}

export async function listActiveTravellers(
  context: ServerContext,
  companyId: string,
  { search, offset }: PageQuery,
): Promise<Page<ActiveTraveller>> {
  await refreshItineraries(context);
  const { rows } = await sql<ActiveTraveller>`
    select stops.user_id, display_name, email, phone_number, city_name, country_code, start_date, end_date
    from ${selectCurrentStops(companyId, context.adapters.clock.now())} as stops
    join ${selectMembers(companyId)} as members using (user_id)
    join trips on (trips.user_id, trips.id) = (stops.user_id, stops.trip_id)
    where ${matchesSearch(['displayName', 'email', 'cityName'], search)}
    order by city_name, display_name, stops.user_id
    limit ${PAGE_SIZE} offset ${offset}`.execute(context.database);
  return createPage(rows, offset);
}

export async function getTravelSummary(context: ServerContext, companyId: string): Promise<TravelSummary> {
  await refreshItineraries(context);
  const { rows } = await sql<TravelSummary['cities'][number] & { count: number }>`
    select city_name, min(city_lat) as lat, min(city_lng) as lng, count(*)
    from ${selectCurrentStops(companyId, context.adapters.clock.now())} as stops
    group by city_name, country_code order by count desc, city_name`.execute(context.database);
  return { travellerCount: sumBy(rows, ({ count }) => count), cities: rows.slice(0, PAGE_SIZE) };
}
