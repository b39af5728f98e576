import { randomInt } from 'node:crypto';
import { IdSchema } from '@business-travel/domain/records';
import { MINUTE_MS } from '@business-travel/domain/time';
import * as v from 'valibot';
import type { Database } from '../../database';
import { defineJob, defineScheduledJob, enqueueJobs } from '../../jobs';
import { defineTripPushListeners } from '../../sync';
import { getEarliestEndDate } from '../trips';
import { refreshTripWeather } from './trip-weather';

/** MET Norway asks clients to spread their requests. */
const MAX_JITTER_MS = 30 * MINUTE_MS;

export const refreshTripWeatherJob = defineJob(
  {
    name: 'refresh-trip-weather',
    payloadSchema: v.object({ userId: IdSchema, tripId: IdSchema }),
    maxAttemptCount: 3,
  },
  (context, { userId, tripId }) => refreshTripWeather(context, userId, tripId),
);

export const refreshAllWeatherJob = defineScheduledJob(
  { name: 'refresh-all-trip-weather', schedule: '7 * * * *' },
  async ({ database, adapters }) => {
    const now = adapters.clock.now();
    const trips = await database
      .selectFrom('trips')
      .select(['userId', 'id as tripId'])
      .where('endDate', '>=', getEarliestEndDate(now))
      .execute();
    await enqueueJobs(
      database,
      refreshTripWeatherJob,
      trips.map((payload) => ({
        payload,
        key: `hourly/${payload.userId}/${payload.tripId}`,
        runAt: now + randomInt(MAX_JITTER_MS),
      })),
    );
  },
);

function enqueueRefreshes(database: Database, userId: string, tripIds: string[]): Promise<void> {
  const requests = tripIds.map((tripId) => ({
    payload: { userId, tripId },
    key: `${userId}/${tripId}`,
  }));
  return enqueueJobs(database, refreshTripWeatherJob, requests);
}

export const weatherListeners = defineTripPushListeners(enqueueRefreshes);
