import { buildCalendar } from '@business-travel/domain/calendar';
import { flightStatusesTable } from '@business-travel/domain/flights';
import { DAY_MS, getUtcDate, type Instant } from '@business-travel/domain/time';
import { buildItinerary } from '@business-travel/domain/travel-day';
import { groupBy } from 'es-toolkit';
import { isAnyOf, type Database } from '../../database';
import { findRecords } from '../../sync';

const CALENDAR_NAME = 'Business Travel';
const MAX_TRIP_AGE_MS = 90 * DAY_MS;

/** The user's recent and future trips, with flights at their expected times. */
export async function buildUserCalendar(database: Database, userId: string, now: Instant): Promise<string> {
  const trips = await database
    .selectFrom('trips')
    .selectAll()
    .where('userId', '=', userId)
    .where('endDate', '>=', getUtcDate(now - MAX_TRIP_AGE_MS))
    .orderBy('startDate')
    .execute();
  const tripIds = trips.map(({ id }) => id);
  const segments = await database
    .selectFrom('segments')
    .selectAll()
    .where('userId', '=', userId)
    .where(isAnyOf('tripId', tripIds))
    .execute();
  const segmentIds = segments.map(({ id }) => id);
  const statusRecords = await findRecords(database, flightStatusesTable, userId, segmentIds);
  const segmentsByTripId = groupBy(segments, ({ tripId }) => tripId);
  const plans = trips.map((trip) => ({
    trip,
    segments: buildItinerary(segmentsByTripId[trip.id] ?? [], statusRecords).segments,
  }));
  return buildCalendar(CALENDAR_NAME, plans, now);
}
