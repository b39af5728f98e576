import { buildCalendar } from '@business-travel/domain/calendar';
import { flightStatusesTable } from '@business-travel/domain/flights';
import { DAY_MS, getUtcDate, type Instant } from '@business-travel/domain/time';
import { buildItinerary } from '@business-travel/domain/travel-day';
import { type Database } from '../../database';
import { findRecords } from '../../sync';
import { listTripPlans } from '../trips';

const CALENDAR_NAME = 'Business Travel';
const MAX_TRIP_AGE_MS = 90 * DAY_MS;

/** The user's recent and future trips, with flights at their expected times. */
export async function buildUserCalendar(database: Database, userId: string, now: Instant): Promise<string> {
  const bookedPlans = await listTripPlans(database, [userId], getUtcDate(now - MAX_TRIP_AGE_MS));
  const segmentIds = bookedPlans.flatMap(({ segments }) => segments.map(({ id }) => id));
  const statusRecords = await findRecords(database, flightStatusesTable, userId, segmentIds);
  const expectedPlans = bookedPlans.map(({ trip, segments }) => ({
    trip,
    segments: buildItinerary(segments, statusRecords).segments,
  }));
  return buildCalendar(CALENDAR_NAME, expectedPlans, now);
}
