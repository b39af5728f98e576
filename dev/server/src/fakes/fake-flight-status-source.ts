import type {
  AircraftPosition,
  BookedFlight,
  FlightQuery,
  FlightStatus,
} from '@business-travel/domain/flights';
import { DAY_MS, HOUR_MS, MINUTE_MS, resolveLocalTime } from '@business-travel/domain/time';
import type { FlightDesignator } from '@business-travel/domain/trips';
import { findAirline } from '@business-travel/reference-data/airlines';
import { findAirport } from '@business-travel/reference-data/airports';
import type { Clock } from '@business-travel/server/src/ports/clock';
import type {
  FlightStatusSource,
  ProviderFlight,
} from '@business-travel/server/src/ports/flight-status-source';
import { geoInterpolate } from 'd3-geo';
import { clamp } from 'es-toolkit';
import { buildFlightInfo, type FlightInfoOptions } from '../builders/flights';

type TimetableRow = [depAirport: string, localTime: string, arrAirport: string, durationMin: number];

/** The flights that a search finds, on any date. Polling follows any booking. */
const TIMETABLE: Record<string, TimetableRow[]> = {
  AY1661: [['HEL', '17:00', 'MAD', 265]],
  BA117: [['LHR', '08:20', 'JFK', 475]],
  IB161: [['MAD', '23:55', 'MVD', 765]],
  IB162: [['MVD', '14:05', 'MAD', 715]],
  LH400: [['FRA', '10:55', 'JFK', 520]],
  LH401: [['JFK', '15:50', 'FRA', 450]],
  QF1: [
    ['SYD', '16:30', 'SIN', 495],
    ['SIN', '23:20', 'LHR', 855],
  ],
};

const BOARDING_LEAD_MS = 35 * MINUTE_MS;
const MIN_LONG_HAUL_MS = 6 * HOUR_MS;

/** Moves every flight through its phases by the clock. `changeFlight` overrides that. */
export class FakeFlightStatusSource implements FlightStatusSource {
  private readonly changesByDesignator = new Map<string, FlightInfoOptions>();

  constructor(private readonly clock: Clock) {}

  /** Applies to the flight number on every date, on top of earlier changes. */
  changeFlight(designator: FlightDesignator, changes: FlightInfoOptions): void {
    this.changesByDesignator.set(designator.carrierCode + designator.flightNumber, {
      ...this.getChanges(designator),
      ...changes,
    });
  }

  searchFlights(query: FlightQuery): Promise<ProviderFlight[]> {
    const rows = TIMETABLE[query.carrierCode + query.flightNumber] ?? [];
    const flights = rows.map(([depAirport, localTime, arrAirport, durationMin]) => {
      const departureAt = resolveLocalTime(
        query.date,
        localTime,
        findAirport(depAirport)?.city.timeZone ?? 'UTC',
      ).instant;
      return this.buildFlight({
        ...query,
        depAirport,
        arrAirport,
        departureAt,
        arrivalAt: departureAt + durationMin * MINUTE_MS,
      });
    });
    return Promise.resolve(flights);
  }

  fetchFlight(booking: BookedFlight): Promise<ProviderFlight | null> {
    return Promise.resolve(this.buildFlight(booking));
  }

  fetchPosition(booking: BookedFlight): Promise<AircraftPosition | null> {
    const [from, to] = [findAirport(booking.depAirport), findAirport(booking.arrAirport)];
    if (!from || !to) return Promise.resolve(null);
    const progress = clamp(this.getElapsedMs(booking) / (booking.arrivalAt - booking.departureAt), 0, 1);
    const [longitude, latitude] = geoInterpolate([from.lng, from.lat], [to.lng, to.lat])(progress);
    const callsign =
      (findAirline(booking.carrierCode)?.icaoCode ?? booking.carrierCode) + booking.flightNumber;
    return Promise.resolve({ callsign, latitude, longitude, reportedAt: this.clock.now() });
  }

  private getChanges({ carrierCode, flightNumber }: FlightDesignator): FlightInfoOptions {
    return this.changesByDesignator.get(carrierCode + flightNumber) ?? {};
  }

  /** Negative before departure. */
  private getElapsedMs(booking: BookedFlight): number {
    return this.clock.now() - booking.departureAt - (this.getChanges(booking).delayMin ?? 0) * MINUTE_MS;
  }

  private findStatusByClock(booking: BookedFlight): FlightStatus | null {
    const elapsedMs = this.getElapsedMs(booking);
    if (elapsedMs >= booking.arrivalAt - booking.departureAt) return 'landed';
    if (elapsedMs >= 0) return 'departed';
    return elapsedMs >= -BOARDING_LEAD_MS ? 'boarding' : null;
  }

  private buildFlight(booking: BookedFlight): ProviderFlight {
    const changes = this.getChanges(booking);
    const status = this.findStatusByClock(booking);
    const number = parseInt(booking.flightNumber, 10);
    const isLive = booking.departureAt - this.clock.now() <= DAY_MS || Object.keys(changes).length > 0;
    const info = buildFlightInfo(booking, {
      isLive,
      aircraftModel:
        booking.arrivalAt - booking.departureAt >= MIN_LONG_HAUL_MS ? 'Airbus A350-900' : 'Airbus A321neo',
      ...(isLive && { gate: `B${(number % 40) + 1}`, arrivalGate: `A${(number % 23) + 1}` }),
      ...(status && { status }),
      ...(status === 'landed' && { baggageBelt: String((number % 12) + 1) }),
      ...changes,
    });
    return { info, providerFlightId: null, isStatusUncertain: false };
  }
}
