import { flightStatusesTable } from '@business-travel/domain/flights';
import { MINUTE_MS, SECOND_MS, type Instant } from '@business-travel/domain/time';
import { omit } from 'es-toolkit';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import type { Database } from '../../database';
import { defineJob, defineScheduledJob, enqueueJob, enqueueJobs, type Job } from '../../jobs';
import type { ProviderFlight } from '../../ports/flight-status-source';
import { lockUsers, saveRecords } from '../../sync';
import { announceUpdate } from './announce-update';
import { applyReply } from './apply-reply';
import { listPassengers } from './passengers';
import { toStatusRecord } from './status-record';
import { type TrackedFlight } from './tables';

/** If a process dies during a poll, the flight is due again after this time. */
const POLL_LEASE_MS = 2 * MINUTE_MS;
/** PostgreSQL's clock starts a job, and it can be ahead of this process's. */
const MAX_CLOCK_SKEW_MS = 10 * SECOND_MS;

/** Gives a due flight to exactly one process. A flight without passengers is deleted instead. */
function claimFlight(
  database: Database,
  flightKey: string,
  now: Instant,
): Promise<TrackedFlight | undefined> {
  return database.transaction().execute(async (transaction) => {
    const flight = await transaction
      .updateTable('trackedFlights')
      .set({ nextPollAt: now + POLL_LEASE_MS })
      .where('flightKey', '=', flightKey)
      .where('nextPollAt', '<=', now + MAX_CLOCK_SKEW_MS)
      .returningAll()
      .executeTakeFirst();
    if (!flight || (await listPassengers(transaction, flightKey)).length > 0) return flight;
    await transaction.deleteFrom('trackedFlights').where('flightKey', '=', flightKey).execute();
    return undefined;
  });
}

async function fetchReply(
  { adapters, logger }: ServerContext,
  { booking, flightKey }: TrackedFlight,
): Promise<ProviderFlight | null> {
  try {
    return (await adapters.flightStatusSource?.fetchFlight(booking)) ?? null;
  } catch (error) {
    logger.warn({ error, flightKey }, 'Polling a flight failed');
    return null;
  }
}

/** Does nothing unless the flight is due. The new values, their notifications and the next poll commit together. */
export async function pollFlight(context: ServerContext, flightKey: string): Promise<void> {
  const { database, adapters } = context;
  const stored = await claimFlight(database, flightKey, adapters.clock.now());
  if (!stored) return;
  const reply = await fetchReply(context, stored);
  const now = adapters.clock.now();
  const { flight, update } = applyReply(stored, reply, now);

  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('trackedFlights')
      .set(omit(flight, ['flightKey', 'booking', 'position', 'positionRequestedAt']))
      .where('flightKey', '=', flightKey)
      .execute();
    const subscribers = await transaction
      .selectFrom('flightStatuses')
      .select('userId')
      .where('flightKey', '=', flightKey)
      .execute();
    await lockUsers(
      transaction,
      subscribers.map(({ userId }) => userId),
    );

    const passengers = await listPassengers(transaction, flightKey);
    const records = passengers.map(({ userId, segment }) => ({
      ...toStatusRecord(flight, segment.id, now),
      userId,
    }));
    await saveRecords(transaction, flightStatusesTable, records);
    if (update) await announceUpdate(transaction, passengers, update, now);
    if (flight.nextPollAt !== null) await enqueuePoll(transaction, flightKey, flight.nextPollAt);
  });
}

export const pollFlightJob: Job<{ flightKey: string }> = defineJob(
  { name: 'poll-flight', payloadSchema: v.object({ flightKey: v.string() }), maxAttemptCount: 3 },
  (context, { flightKey }) => pollFlight(context, flightKey),
);

export function enqueuePoll(database: Database, flightKey: string, runAt?: Instant): Promise<void> {
  return enqueueJob(database, pollFlightJob, { payload: { flightKey }, key: flightKey, runAt });
}

/** Resumes the polling of a flight whose job failed or whose process died. */
export const enqueueDuePollsJob = defineScheduledJob(
  { name: 'enqueue-due-flight-polls', schedule: '* * * * *' },
  async ({ database, adapters }) => {
    const flights = await database
      .selectFrom('trackedFlights')
      .select('flightKey')
      .where('nextPollAt', '<=', adapters.clock.now())
      .execute();
    await enqueueJobs(
      database,
      pollFlightJob,
      flights.map((payload) => ({ payload, key: `overdue/${payload.flightKey}` })),
    );
  },
);
