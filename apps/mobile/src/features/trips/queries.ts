import { listChildRelations } from '@business-travel/domain/sync';
import { segmentsTable, tripsTable, type Segment, type TripPlan } from '@business-travel/domain/trips';
import { Q } from '@nozbe/watermelondb';
import { groupBy } from 'es-toolkit';
import { countRecords, findRecord, listRecords, type LocalDatabase } from '../../database';
import { defineLocalQuery } from '../../services';

export interface PlannedSegment {
  plan: TripPlan;
  segment: Segment;
}

const PLAN_TABLES = [tripsTable, segmentsTable];

/** Every trip, in order of start date. */
export async function fetchTripPlans(database: LocalDatabase): Promise<TripPlan[]> {
  const [trips, segments] = await Promise.all([
    listRecords(database, tripsTable, Q.sortBy('startDate')),
    listRecords(database, segmentsTable),
  ]);
  const segmentsByTripId = groupBy(segments, (segment) => segment.tripId);
  return trips.map((trip) => ({ trip, segments: segmentsByTripId[trip.id] ?? [] }));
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

export const tripsQuery = defineLocalQuery([tripsTable], (database) =>
  listRecords(database, tripsTable, Q.sortBy('startDate', Q.desc)),
);
export const tripPlansQuery = defineLocalQuery(PLAN_TABLES, fetchTripPlans);
export const tripPlanQuery = defineLocalQuery(PLAN_TABLES, fetchTripPlan);
export const segmentQuery = defineLocalQuery(PLAN_TABLES, fetchPlannedSegment);
