import { listChildRelations } from '@business-travel/domain/sync';
import {
  segmentsTable,
  tripsTable,
  type Segment,
  type Trip,
  type TripPlan,
} from '@business-travel/domain/trips';
import { Q } from '@nozbe/watermelondb';
import { groupBy, sortBy } from 'es-toolkit';
import { countRecords, findRecord, listRecords, type LocalDatabase } from '../../database';
import { getDeviceDate } from '../../device-time';
import { defineLocalQuery } from '../../services';

export interface PlannedSegment {
  plan: TripPlan;
  segment: Segment;
}

const PLAN_TABLES = [tripsTable, segmentsTable];

export const RECENT_PAST_TRIP_COUNT = 4;

async function attachSegments(database: LocalDatabase, trips: Trip[]): Promise<TripPlan[]> {
  const segments = await listRecords(
    database,
    segmentsTable,
    Q.where('tripId', Q.oneOf(trips.map(({ id }) => id))),
  );
  const segmentsByTripId = groupBy(segments, (segment) => segment.tripId);
  return sortBy(trips, ['startDate']).map((trip) => ({ trip, segments: segmentsByTripId[trip.id] ?? [] }));
}

/** Every trip, in order of start date. */
export async function fetchTripPlans(database: LocalDatabase): Promise<TripPlan[]> {
  return attachSegments(database, await listRecords(database, tripsTable));
}

/** The trips that end today or later, and the last `pastTripCount` before them, in order of start date. */
export async function fetchRecentTripPlans(
  database: LocalDatabase,
  pastTripCount = RECENT_PAST_TRIP_COUNT,
): Promise<TripPlan[]> {
  const today = getDeviceDate(database.clock.now());
  const tripLists = await Promise.all([
    listRecords(database, tripsTable, Q.where('endDate', Q.gte(today))),
    listRecords(
      database,
      tripsTable,
      Q.where('endDate', Q.lt(today)),
      Q.sortBy('endDate', Q.desc),
      Q.take(pastTripCount),
    ),
  ]);
  return attachSegments(database, tripLists.flat());
}

export async function fetchTripPlan(database: LocalDatabase, tripId: string): Promise<TripPlan | null> {
  const trip = await findRecord(database, tripsTable, tripId);
  return trip && { trip, segments: await listRecords(database, segmentsTable, Q.where('tripId', tripId)) };
}

async function fetchPlannedSegment(
  database: LocalDatabase,
  segmentId: string,
): Promise<PlannedSegment | null> {
  const segment = await findRecord(database, segmentsTable, segmentId);
  const plan = segment && (await fetchTripPlan(database, segment.tripId));
  return plan && { plan, segment };
}

/** The number of records, by table name, that are deleted with the trip. */
export async function countTripRecords(
  database: LocalDatabase,
  tripId: string,
): Promise<Record<string, number>> {
  const entries = listChildRelations(tripsTable).map(
    async ({ table, column }) =>
      [table.name, await countRecords(database, table, Q.where(column, tripId))] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}

export function createRecentTripPlansQuery(pastTripCount: number): typeof tripPlansQuery {
  return defineLocalQuery(PLAN_TABLES, (database) => fetchRecentTripPlans(database, pastTripCount));
}

export const tripsQuery = defineLocalQuery([tripsTable], (database) =>
  listRecords(database, tripsTable, Q.sortBy('startDate', Q.desc)),
);
export const tripPlansQuery = defineLocalQuery(PLAN_TABLES, fetchTripPlans);
export const recentTripPlansQuery = createRecentTripPlansQuery(RECENT_PAST_TRIP_COUNT);
export const tripPlanQuery = defineLocalQuery(PLAN_TABLES, fetchTripPlan);
export const segmentQuery = defineLocalQuery(PLAN_TABLES, fetchPlannedSegment);
