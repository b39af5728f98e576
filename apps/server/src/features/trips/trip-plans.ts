import { DAY_MS, getUtcDate, type Instant, type IsoDate } from '@business-travel/domain/time';
import { tripsTable, type Segment, type TripPlan } from '@business-travel/domain/trips';
import { groupBy } from 'es-toolkit';
import { isAnyOf, type Database, type SyncedRow } from '../../database';
import { findRecord } from '../../sync';

export type UserTripPlan = TripPlan & { userId: string };

/** A trip that ended before this date is over in every time zone. */
export function getEarliestEndDate(now: Instant): IsoDate {
  return getUtcDate(now - DAY_MS);
}

function listSegments(
  database: Database,
  userIds: string[],
  tripIds: string[],
): Promise<SyncedRow<Segment>[]> {
  return database
    .selectFrom('segments')
    .selectAll()
    .where(isAnyOf('userId', userIds))
    .where(isAnyOf('tripId', tripIds))
    .execute();
}

/** Null when the trip is deleted or over. */
export async function findUnfinishedTripPlan(
  database: Database,
  userId: string,
  tripId: string,
  now: Instant,
): Promise<TripPlan | null> {
  const trip = await findRecord(database, tripsTable, userId, tripId);
  if (!trip || trip.endDate < getEarliestEndDate(now)) return null;
  return { trip, segments: await listSegments(database, [userId], [tripId]) };
}

/** The trips that end on or after `minEndDate`, in order of `startDate`. */
export async function listTripPlans(
  database: Database,
  userIds: string[],
  minEndDate: IsoDate,
): Promise<UserTripPlan[]> {
  const trips = await database
    .selectFrom('trips')
    .selectAll()
    .where(isAnyOf('userId', userIds))
    .where('endDate', '>=', minEndDate)
    .orderBy('startDate')
    .execute();
  const tripIds = trips.map(({ id }) => id);
  const segments = await listSegments(database, userIds, tripIds);
  const segmentsByTrip = groupBy(segments, ({ userId, tripId }) => userId + tripId);
  return trips.map((trip) => ({
    userId: trip.userId,
    trip,
    segments: segmentsByTrip[trip.userId + trip.id] ?? [],
  }));
}
