import type {
  AircraftPosition,
  BookedFlight,
  FlightInfo,
  FlightStatusRecord,
  NotifiedValues,
} from '@business-travel/domain/flights';
import type { Instant } from '@business-travel/domain/time';
import type { Generated, Selectable } from 'kysely';
import type { SyncedRow } from '../../database';

/** One row per leg, however many travellers hold it. */
interface TrackedFlightsTable {
  flightKey: string;
  /** The first traveller's booking. Its times apply until the provider gives a schedule. */
  booking: BookedFlight;
  /** Null when polling has ended. */
  nextPollAt: Instant | null;
  info: FlightInfo | null;
  fetchedAt: Instant | null;
  previousGate: string | null;
  isUnavailable: Generated<boolean>;
  providerFlightId: string | null;
  notifiedValues: NotifiedValues | null;
  position: AircraftPosition | null;
  positionRequestedAt: Generated<Instant>;
}

export type TrackedFlight = Selectable<TrackedFlightsTable>;

declare module '../../database/tables' {
  interface Tables {
    trackedFlights: TrackedFlightsTable;
    flightStatuses: SyncedRow<FlightStatusRecord>;
  }
}
