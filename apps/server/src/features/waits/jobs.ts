import { AirportCodeSchema } from '@business-travel/domain/places';
import { DAY_MS } from '@business-travel/domain/time';
import { segmentsTable } from '@business-travel/domain/trips';
import { compact, uniq } from 'es-toolkit';
import * as v from 'valibot';
import type { Database } from '../../database';
import { defineJob, defineScheduledJob, enqueueJobs } from '../../jobs';
import { definePushListener } from '../../sync';
import { listDepartures, refreshWaits, WAIT_LOOKAHEAD_MS } from './refresh-waits';

export const refreshWaitsJob = defineJob(
  {
    name: 'refresh-airport-waits',
    payloadSchema: v.object({ airport: AirportCodeSchema }),
    maxAttemptCount: 3,
  },
  (context, { airport }) => refreshWaits(context, airport),
);

function enqueueRefreshes(database: Database, departures: { depAirport: string | null }[]): Promise<void> {
  const airports = uniq(compact(departures.map(({ depAirport }) => depAirport)));
  return enqueueJobs(
    database,
    refreshWaitsJob,
    airports.map((airport) => ({ payload: { airport } })),
  );
}

/** Every 15 minutes keeps Swedavia's three airports inside its free quota. */
export const refreshAllWaitsJob = defineScheduledJob(
  { name: 'refresh-all-airport-waits', schedule: '*/15 * * * *' },
  async ({ database, adapters }) => {
    const now = adapters.clock.now();
    await database
      .deleteFrom('waitReports')
      .where('reportedAt', '<', now - DAY_MS)
      .execute();
    await enqueueRefreshes(database, await listDepartures(database, now));
  },
);

export const departureListener = definePushListener(segmentsTable, ({ transaction, savedRecords, now }) =>
  enqueueRefreshes(
    transaction,
    savedRecords.filter(({ startAt }) => Math.abs(startAt - now) <= WAIT_LOOKAHEAD_MS),
  ),
);
