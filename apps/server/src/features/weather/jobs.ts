import { randomInt } from 'node:crypto';
import { IdSchema } from '@business-travel/domain/records';
import { DAY_MS, getUtcDate, MINUTE_MS, type Instant, type IsoDate } from '@business-travel/domain/time';
import { tripsTable } from '@business-travel/domain/trips';
import { listWeatherCities, tripWeatherTable, type CityWeather } from '@business-travel/domain/weather';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import type { Database } from '../../database';
import { defineJob, defineScheduledJob, enqueueJobs } from '../../jobs';
import { defineTripPushListeners, findRecord, lockUsers, saveRecord } from '../../sync';
import { fetchCityWeather } from './city-weather';

/** MET Norway asks clients to spread their requests. */
const MAX_JITTER_MS = 30 * MINUTE_MS;
const UNUSED_FORECAST_LIFETIME_MS = 10 * DAY_MS;

/** A trip that ended before this date is over in every time zone. */
function getEarliestEndDate(now: Instant): IsoDate {
  return getUtcDate(now - DAY_MS);
}

export async function refreshTripWeather(
  context: ServerContext,
  userId: string,
  tripId: string,
): Promise<void> {
  const { database, adapters } = context;
  const trip = await findRecord(database, tripsTable, userId, tripId);
  if (!trip || trip.endDate < getEarliestEndDate(adapters.clock.now())) return;
  const segments = await database
    .selectFrom('segments')
    .selectAll()
    .where('userId', '=', userId)
    .where('tripId', '=', tripId)
    .execute();

  const cities: CityWeather[] = [];
  for (const city of listWeatherCities({ trip, segments }))
    cities.push(await fetchCityWeather(context, city));

  await database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [userId]);
    if (!(await findRecord(transaction, tripsTable, userId, tripId))) return;
    await saveRecord(transaction, tripWeatherTable, userId, {
      id: tripId,
      tripId,
      cities,
      updatedAt: adapters.clock.now(),
    });
  });
}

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
    await database
      .deleteFrom('cachedForecasts')
      .where('expiresAt', '<', now - UNUSED_FORECAST_LIFETIME_MS)
      .execute();
    const trips = await database
      .selectFrom('trips')
      .select(['userId', 'id as tripId'])
      .where('endDate', '>=', getEarliestEndDate(now))
      .execute();
    await enqueueJobs(
      database,
      refreshTripWeatherJob,
      trips.map((payload) => ({ payload, runAt: now + randomInt(MAX_JITTER_MS) })),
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
