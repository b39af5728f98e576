import type { BookedFlight } from '@business-travel/domain/flights';
import { sortBy } from 'es-toolkit';
import type { ProviderFlight } from '../../ports/flight-status-source';

/** A flight number can have several legs on one date, and a cancelled row beside the row that replaced it. */
export function selectLeg<TFlight extends ProviderFlight>(
  flights: TFlight[],
  booking: BookedFlight,
): TFlight | null {
  const [leg] = sortBy(
    flights.filter(({ info }) => info.departure.airport === booking.depAirport),
    [
      ({ info }) => Number(info.arrival.airport !== booking.arrAirport),
      ({ info }) => Math.abs(info.departure.scheduledAt - booking.departureAt),
      ({ info }) => Number(info.status === 'cancelled'),
    ],
  );
  return leg ?? null;
}
