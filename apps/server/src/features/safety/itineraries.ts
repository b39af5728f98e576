import { getActivePeriod, listStopPositions, type ActivePeriod } from '@business-travel/domain/safety';
import { DAY_MS, getUtcDate } from '@business-travel/domain/time';
import { deriveStops } from '@business-travel/domain/trips';
import { chunk, uniq } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { acquireAdvisoryLock, isAnyOf, type Transaction } from '../../database';
import type { FeedRequest } from '../../ports/alert-feed';
import { listTripPlans, type UserTripPlan } from '../trips';
import type { TripStop } from './tables';

const USER_BATCH_SIZE = 200;
/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 2000;
/** Segments can continue after a trip's end date. */
const MAX_OVERRUN_MS = 30 * DAY_MS;

interface Itinerary {
  period: ActivePeriod & { userId: string; tripId: string };
  stops: TripStop[];
}

function buildItinerary(plan: UserTripPlan): Itinerary {
  const key = { userId: plan.userId, tripId: plan.trip.id };
  const stops = deriveStops(plan.trip, plan.segments);
  return {
    period: { ...key, ...getActivePeriod(plan, stops) },
    stops: stops.flatMap((stop) => {
      const { kind, city, arrivesAt, departsAt } = stop;
      const cityFields = {
        cityName: city.name,
        cityLat: city.lat,
        cityLng: city.lng,
        countryCode: city.countryCode,
      };
      return listStopPositions(stop, plan.segments).map((position) => ({
        ...key,
        ...cityFields,
        ...position,
        kind,
        arrivesAt,
        departsAt,
      }));
    }),
  };
}

/** Returns the number of queue entries that it processed. */
async function rebuildStaleBatch(
  { adapters, logger }: ServerContext,
  transaction: Transaction,
): Promise<number> {
  await acquireAdvisoryLock(transaction, 'itineraries');
  const entries = await transaction
    .deleteFrom('staleItineraries')
    .where(
      'id',
      'in',
      transaction.selectFrom('staleItineraries').select('id').orderBy('id').limit(USER_BATCH_SIZE),
    )
    .returning('userId')
    .execute();
  if (entries.length === 0) return 0;

  const userIds = uniq(entries.map(({ userId }) => userId));
  const plans = await listTripPlans(transaction, userIds, getUtcDate(adapters.clock.now() - MAX_OVERRUN_MS));
  const itineraries = plans.flatMap((plan) => {
    try {
      return buildItinerary(plan);
    } catch (error) {
      // A device can sync a time zone that this server does not know. Other travellers must still be matched.
      logger.error({ error, tripId: plan.trip.id }, 'Cannot derive the stops of a trip');
      return [];
    }
  });
  const periods = itineraries.map((itinerary) => itinerary.period);
  const stops = itineraries.flatMap((itinerary) => itinerary.stops);
  await transaction.deleteFrom('tripPeriods').where(isAnyOf('userId', userIds)).execute();
  for (const batch of chunk(periods, INSERT_BATCH_SIZE)) {
    await transaction.insertInto('tripPeriods').values(batch).execute();
  }
  for (const batch of chunk(stops, INSERT_BATCH_SIZE)) {
    await transaction.insertInto('tripStops').values(batch).execute();
  }
  return entries.length;
}

/** Brings `tripPeriods` and `tripStops` up to date with the trips. Call it before reading either. */
export async function refreshItineraries(context: ServerContext): Promise<void> {
  // An entry stays visible until its rebuild commits, so an empty queue needs no lock.
  if (!(await context.database.selectFrom('staleItineraries').select('id').limit(1).executeTakeFirst()))
    return;
  let entryCount: number;
  do {
    entryCount = await context.database
      .transaction()
      .execute((transaction) => rebuildStaleBatch(context, transaction));
  } while (entryCount === USER_BATCH_SIZE);
}

/** The cities where any traveller is, or arrives within `lookaheadMs`. */
export async function listDestinations(
  context: ServerContext,
  lookaheadMs: number,
): Promise<FeedRequest['destinations']> {
  await refreshItineraries(context);
  const now = context.adapters.clock.now();
  return context.database
    .selectFrom('tripStops')
    .select(['countryCode', 'cityLat as lat', 'cityLng as lng'])
    .distinct()
    .where('arrivesAt', '<=', now + lookaheadMs)
    .where('departsAt', '>=', now)
    .orderBy('cityLat')
    .orderBy('cityLng')
    .execute();
}
