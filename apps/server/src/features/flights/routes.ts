import {
  AircraftPositionSchema,
  FlightQuerySchema,
  FlightSearchResponseSchema,
  flightStatusesTable,
  isAirborne,
  type AircraftPosition,
} from '@business-travel/domain/flights';
import { IdSchema } from '@business-travel/domain/records';
import { HOUR_MS, MINUTE_MS } from '@business-travel/domain/time';
import { segmentsTable } from '@business-travel/domain/trips';
import { sortBy } from 'es-toolkit';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import { ApiError, defineRateLimit, defineRoute } from '../../http';
import { findRecord } from '../../sync';

const POSITION_CACHE_MS = 2 * MINUTE_MS;

const searchRateLimit = defineRateLimit({ name: 'flight-search', maxCount: 60, windowMs: HOUR_MS });

export const flightStatusRoute = defineRoute(
  {
    method: 'GET',
    path: '/flights/status',
    summary: 'List the legs of a flight number on a local departure date',
    query: FlightQuerySchema,
    response: FlightSearchResponseSchema,
  },
  async ({ context, user, query }) => {
    const source = context.adapters.flightStatusSource;
    if (!source) throw new ApiError(503, 'unavailable', 'No flight status source is configured');
    await searchRateLimit.consumeRequest(context, user.id);
    const flights = await source.searchFlights(query).catch((error: unknown) => {
      context.logger.warn({ error }, 'Searching flights failed');
      throw new ApiError(503, 'unavailable', 'The flight status source failed');
    });
    return {
      flights: sortBy(
        flights.map(({ info }) => info),
        [({ departure }) => departure.scheduledAt],
      ),
    };
  },
);

/** Calls the provider at most once per `POSITION_CACHE_MS` and flight. A failed call leaves the cached position. */
async function fetchPosition(
  { database, adapters, logger }: ServerContext,
  flightKey: string,
): Promise<AircraftPosition | null> {
  const now = adapters.clock.now();
  const updateFlight = database.updateTable('trackedFlights').where('flightKey', '=', flightKey);
  const claimedFlight = await updateFlight
    .set({ positionRequestedAt: now })
    .where('positionRequestedAt', '<=', now - POSITION_CACHE_MS)
    .returning(['booking', 'providerFlightId'])
    .executeTakeFirst();
  if (claimedFlight) {
    const position = await adapters.flightStatusSource
      ?.fetchPosition(claimedFlight.booking, claimedFlight.providerFlightId)
      .catch((error: unknown) => logger.warn({ error, flightKey }, 'Fetching an aircraft position failed'));
    if (position) await updateFlight.set({ position }).execute();
  }
  const flight = await database
    .selectFrom('trackedFlights')
    .select('position')
    .where('flightKey', '=', flightKey)
    .executeTakeFirst();
  return flight?.position ?? null;
}

export const flightPositionRoute = defineRoute(
  {
    method: 'GET',
    path: '/flights/position',
    summary: 'Get the aircraft position of a flight segment, or null',
    query: v.object({ segmentId: IdSchema }),
    response: v.nullable(AircraftPositionSchema),
  },
  async ({ context, user, query: { segmentId } }) => {
    if (!(await findRecord(context.database, segmentsTable, user.id, segmentId))) {
      throw new ApiError(404, 'not_found', `segmentId (${segmentId}) is not a segment of this user`);
    }
    const record = await findRecord(context.database, flightStatusesTable, user.id, segmentId);
    return record?.info && isAirborne(record.info) ? fetchPosition(context, record.flightKey) : null;
  },
);
