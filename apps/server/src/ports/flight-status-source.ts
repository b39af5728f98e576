import type {
  AircraftPosition,
  BookedFlight,
  FlightInfo,
  FlightQuery,
} from '@business-travel/domain/flights';

export interface ProviderFlight {
  info: FlightInfo;
  providerFlightId: string | null;
  /** True when the provider doubts the status, so the previous one stays. */
  isStatusUncertain: boolean;
}

export interface FlightStatusSource {
  /** Every leg of the flight number that departs on the local date. */
  searchFlights(query: FlightQuery): Promise<ProviderFlight[]>;
  /** Resolves to null when the provider does not know the leg. */
  fetchFlight(booking: BookedFlight): Promise<ProviderFlight | null>;
  fetchPosition(booking: BookedFlight, providerFlightId: string | null): Promise<AircraftPosition | null>;
}
