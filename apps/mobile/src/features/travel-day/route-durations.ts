import { DAY_MS } from '@business-travel/domain/time';
import { findAirportJourney, type AirportJourney, type Itinerary } from '@business-travel/domain/travel-day';
import * as v from 'valibot';
import { defineLocalValue } from '../../database';
import { reportUnexpectedError } from '../../expected-errors';
import type { AccountServices } from '../../services';

const ROUTE_LOOKAHEAD_MS = 7 * DAY_MS;

/** The driving times of the coming journeys to an airport, by journey key. */
export const routeDurations = defineLocalValue(
  'airport-route-durations',
  v.record(v.string(), v.number()),
  {},
);

export function getJourneyKey({ from, to }: AirportJourney): string {
  return [from.lat, from.lng, to.lat, to.lng].join();
}

async function findRouteDurationMs(
  account: AccountServices,
  { from, to }: AirportJourney,
): Promise<number | null> {
  for (const { findTravelDurationMs } of account.features) {
    const durationMs = await findTravelDurationMs?.(account, { from, to, profile: 'car' }).catch(
      reportUnexpectedError,
    );
    if (typeof durationMs === 'number') return durationMs;
  }
  return null;
}

/** Routes each journey once. A journey without a downloaded map is tried again on the next call. */
export async function updateRouteDurations(
  account: AccountServices,
  itineraries: Itinerary[],
): Promise<void> {
  const now = account.adapters.clock.now();
  const journeys = itineraries.flatMap((itinerary) =>
    itinerary.flights
      .filter(({ departsAt }) => departsAt > now && departsAt < now + ROUTE_LOOKAHEAD_MS)
      .flatMap((flight) => findAirportJourney(itinerary, flight) ?? []),
  );
  const storedDurations = await routeDurations.readValue(account.database);
  const durations: Record<string, number> = {};
  for (const journey of journeys) {
    const durationMs =
      storedDurations[getJourneyKey(journey)] ?? (await findRouteDurationMs(account, journey));
    if (durationMs !== null) durations[getJourneyKey(journey)] = durationMs;
  }
  if (!account.closeSignal.aborted) await routeDurations.writeValue(account.database, durations);
}
