import {
  flightStatusesTable,
  getFlightStage,
  resolveFlight,
  type Flight,
} from '@business-travel/domain/flights';
import { DAY_MS, type Instant } from '@business-travel/domain/time';
import { segmentsTable } from '@business-travel/domain/trips';
import { findAirport } from '@business-travel/reference-data/airports';
import { Q } from '@nozbe/watermelondb';
import { findRecord, listRecords, type LocalDatabase } from '../../database';
import { defineLocalQuery } from '../../services';

/** The traveller's stay at one airport. On a connection it has both gates. */
export interface AirportVisit {
  airport: string;
  name: string;
  arrivalGate: string | null;
  departureGate: string | null;
  departsAt: Instant | null;
}

export interface AirportVisits {
  departure: AirportVisit;
  arrival: AirportVisit;
  hasDeparted: boolean;
}

function isConnection(inbound: Flight, outbound: Flight): boolean {
  const gapMs = outbound.departsAt - inbound.arrivesAt;
  const isFlying = inbound.status !== 'cancelled' && outbound.status !== 'cancelled';
  return (
    isFlying &&
    inbound.segment.arrAirport === outbound.segment.depAirport &&
    inbound.departsAt < outbound.departsAt &&
    gapMs < DAY_MS / 2
  );
}

function createVisit(
  airport: string,
  inbound: Flight | undefined,
  outbound: Flight | undefined,
): AirportVisit {
  return {
    airport,
    name: findAirport(airport)?.name ?? airport,
    arrivalGate: inbound?.arrival.gate ?? null,
    departureGate: outbound?.departure.gate ?? null,
    departsAt: outbound?.departsAt ?? null,
  };
}

async function fetchAirportVisits(database: LocalDatabase, segmentId: string): Promise<AirportVisits | null> {
  const segment = await findRecord(database, segmentsTable, segmentId);
  if (!segment?.depAirport || !segment.arrAirport) return null;
  const legs = await listRecords(
    database,
    segmentsTable,
    Q.where('tripId', segment.tripId),
    Q.where('type', 'flight'),
  );
  const flights = await Promise.all(
    legs.map(async (leg) => resolveFlight(leg, await findRecord(database, flightStatusesTable, leg.id))),
  );
  const flight = flights.find((candidate) => candidate.segment.id === segmentId);
  if (!flight) return null;
  return {
    departure: createVisit(
      segment.depAirport,
      flights.find((other) => isConnection(other, flight)),
      flight,
    ),
    arrival: createVisit(
      segment.arrAirport,
      flight,
      flights.find((other) => isConnection(flight, other)),
    ),
    hasDeparted: getFlightStage(flight, database.clock.now()) !== 'beforeDeparture',
  };
}

export const airportVisitsQuery = defineLocalQuery([segmentsTable, flightStatusesTable], fetchAirportVisits);
