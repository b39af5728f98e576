import {
  findBookedFlight,
  findFlightKey,
  flightStatusesTable,
  getFlightKey,
  getNextPollAt,
  type BookedFlight,
} from '@business-travel/domain/flights';
import { IdSchema } from '@business-travel/domain/records';
import { DAY_MS } from '@business-travel/domain/time';
import { segmentsTable } from '@business-travel/domain/trips';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import { defineJob, enqueueJob } from '../../jobs';
import { definePushListener, findRecord, findRecords, lockUsers, saveRecord } from '../../sync';
import { enqueuePoll } from './poll-flight';
import { toStatusRecord } from './status-record';

/** Bounds the provider cost that one edit can cause. */
const MAX_TRACKED_FLIGHT_COUNT = 100;
/** Exceeds the longest flight plus the polling timeout. */
export const MAX_DEPARTURE_AGE_MS = 2 * DAY_MS;

/** Locks the flight before the user, as a poll does, so the two cannot deadlock. */
function subscribeToFlight(
  { database, adapters }: ServerContext,
  userId: string,
  segmentId: string,
  booking: BookedFlight,
): Promise<void> {
  const now = adapters.clock.now();
  const flightKey = getFlightKey(booking);
  return database.transaction().execute(async (transaction) => {
    const flight = await transaction
      .insertInto('trackedFlights')
      .values({ flightKey, booking, nextPollAt: now })
      .onConflict((conflict) => conflict.column('flightKey').doUpdateSet({ flightKey }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (flight.nextPollAt === now) await enqueuePoll(transaction, flightKey);

    await lockUsers(transaction, [userId]);
    const segment = await findRecord(transaction, segmentsTable, userId, segmentId);
    if (!segment || findFlightKey(segment) !== flightKey) return;
    await saveRecord(transaction, flightStatusesTable, userId, toStatusRecord(flight, segmentId, now));
  });
}

/** Tracks those of the user's next flights that are not tracked for them yet. */
export async function trackFlights(context: ServerContext, userId: string): Promise<void> {
  const now = context.adapters.clock.now();
  const rows = await context.database
    .selectFrom('segments')
    .leftJoin('flightStatuses', (join) =>
      join
        .onRef('flightStatuses.userId', '=', 'segments.userId')
        .onRef('flightStatuses.id', '=', 'segments.id'),
    )
    .leftJoin('trackedFlights', 'trackedFlights.flightKey', 'flightStatuses.flightKey')
    .select(['segments.id', 'trackedFlights.flightKey'])
    .where('segments.userId', '=', userId)
    .where('type', '=', 'flight')
    .where('isCancelled', '=', false)
    .where('startAt', '>', now - MAX_DEPARTURE_AGE_MS)
    .orderBy('startAt')
    .limit(MAX_TRACKED_FLIGHT_COUNT)
    .execute();
  const trackedKeys = new Map(rows.map(({ id, flightKey }) => [id, flightKey]));

  for (const segment of await findRecords(context.database, segmentsTable, userId, [...trackedKeys.keys()])) {
    const booking = findBookedFlight(segment);
    if (!booking || getFlightKey(booking) === trackedKeys.get(segment.id)) continue;
    if (getNextPollAt(booking, null, now) !== null)
      await subscribeToFlight(context, userId, segment.id, booking);
  }
}

export const trackFlightsJob = defineJob(
  { name: 'track-flights', payloadSchema: v.object({ userId: IdSchema }), maxAttemptCount: 10 },
  (context, { userId }) => trackFlights(context, userId),
);

export const flightSegmentListener = definePushListener(
  segmentsTable,
  async ({ transaction, userId, savedRecords }) => {
    if (savedRecords.some(({ type }) => type === 'flight'))
      await enqueueJob(transaction, trackFlightsJob, { payload: { userId }, key: userId });
  },
);
