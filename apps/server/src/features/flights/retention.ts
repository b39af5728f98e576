import { flightStatusesTable } from '@business-travel/domain/flights';
import { DAY_MS } from '@business-travel/domain/time';
import { sql } from 'kysely';
import { defineRetentionJob } from '../../jobs';
import { deleteMatchingRecords } from '../../sync';
import { MAX_DEPARTURE_AGE_MS } from './track-flights';

/** FlightAware's licence allows 30 days. */
const STATUS_RETENTION_MS = 28 * DAY_MS;

/** A flight that was cancelled weeks ahead stays until its date, or the app would show it as scheduled again. */
export const flightRetentionJob = defineRetentionJob('delete-finished-flights', async ({ database }, now) => {
  await database
    .deleteFrom('trackedFlights')
    .where('nextPollAt', 'is', null)
    .where(sql`(booking -> 'departureAt')::bigint`, '<', now - MAX_DEPARTURE_AGE_MS)
    .execute();
  await deleteMatchingRecords(
    database,
    flightStatusesTable,
    sql`updated_at < ${now - STATUS_RETENTION_MS}
      and not exists (select from tracked_flights where flight_key = flight_statuses.flight_key)`,
  );
});
