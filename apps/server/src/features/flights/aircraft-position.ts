import { type AircraftPosition } from '@business-travel/domain/flights';
import { MINUTE_MS } from '@business-travel/domain/time';
import type { ServerContext } from '../../context';

const POSITION_CACHE_MS = 2 * MINUTE_MS;

/** Calls the provider at most once per `POSITION_CACHE_MS` and flight. A failed call leaves the cached position. */
export async function fetchPosition(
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
