import { DAY_MS, MINUTE_MS, type Instant } from '@business-travel/domain/time';
import {
  airportWaitsTable,
  MAX_FRESH_WAIT_AGE_MS,
  WAIT_REPORT_WINDOW_MS,
  type AirportWait,
} from '@business-travel/domain/waits';
import { median } from 'es-toolkit';
import type { ServerContext } from '../../context';
import type { Database, Transaction } from '../../database';
import { lockUsers, saveRecords } from '../../sync';
import type { CachedWaits } from './tables';

/** Slightly shorter than the refresh schedule, so that each scheduled run calls the source. */
const CACHE_LIFETIME_MS = 14 * MINUTE_MS;
export const WAIT_LOOKAHEAD_MS = DAY_MS;

interface Departure {
  userId: string;
  id: string;
  depAirport: string | null;
}

/** The flights that need wait times at `now`, from `airport` or from any airport. */
export function listDepartures(database: Database, now: Instant, airport?: string): Promise<Departure[]> {
  const query = database
    .selectFrom('segments')
    .select(['userId', 'id', 'depAirport'])
    .where('depAirport', 'is not', null)
    .where('isCancelled', '=', false)
    .where('startAt', '>=', now - WAIT_REPORT_WINDOW_MS)
    .where('startAt', '<=', now + WAIT_LOOKAHEAD_MS);
  return (airport ? query.where('depAirport', '=', airport) : query).execute();
}

/** Locks the airport's row, so concurrent refreshes share one call. A failed or empty reply keeps the cached waits. */
async function fetchSourceWaits(
  { adapters, logger }: ServerContext,
  transaction: Transaction,
  airport: string,
): Promise<CachedWaits> {
  const now = adapters.clock.now();
  const cached = await transaction
    .insertInto('cachedWaits')
    .values({ airport })
    .onConflict((conflict) => conflict.column('airport').doUpdateSet({ airport }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const source = adapters.waitTimeSources.find((candidate) => candidate.coversAirport(airport));
  if (!source || cached.expiresAt > now) return cached;

  const waits = await source.fetchWaits(airport).catch((error: unknown) => {
    logger.warn({ error, airport }, 'Fetching wait times failed');
    return [];
  });
  const isUnavailable = waits.length === 0;
  return transaction
    .updateTable('cachedWaits')
    .set({
      waits: JSON.stringify(isUnavailable ? cached.waits : waits),
      isUnavailable,
      expiresAt: now + CACHE_LIFETIME_MS,
    })
    .where('airport', '=', airport)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The median of the reports in the hour up to the latest one. */
async function findReportedWait(database: Database, airport: string): Promise<AirportWait | null> {
  const reports = await database
    .selectFrom('waitReports')
    .select(['minutes', 'reportedAt'])
    .where('airport', '=', airport)
    .orderBy('reportedAt', 'desc')
    .execute();
  const measuredAt = reports[0]?.reportedAt;
  if (measuredAt === undefined) return null;
  const recentReports = reports.filter(({ reportedAt }) => measuredAt - reportedAt <= MAX_FRESH_WAIT_AGE_MS);
  const minutes = Math.round(median(recentReports.map((report) => report.minutes)));
  return { checkpoint: null, terminal: null, isFastTrack: false, kind: 'reported', minutes, measuredAt };
}

/** Delivers the airport's waits to everyone who departs from it soon. */
export function refreshWaits(context: ServerContext, airport: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { waits: sourceWaits, isUnavailable } = await fetchSourceWaits(context, transaction, airport);
    const reportedWait = await findReportedWait(transaction, airport);
    const waits = reportedWait ? [...sourceWaits, reportedWait] : sourceWaits;
    if (waits.length === 0 && !isUnavailable) return;

    const now = context.adapters.clock.now();
    const userIds = (await listDepartures(transaction, now, airport)).map(({ userId }) => userId);
    const lockedUsers = await lockUsers(transaction, userIds);
    // Reading again under the lock skips a segment that was deleted meanwhile.
    const records = (await listDepartures(transaction, now, airport))
      .filter(({ userId }) => lockedUsers.has(userId))
      .map(({ userId, id }) => ({
        userId,
        id,
        segmentId: id,
        updatedAt: now,
        airport,
        waits,
        isUnavailable,
      }));
    await saveRecords(transaction, airportWaitsTable, records);
  });
}
