import {
  findFlightKey,
  getFlightDurationMs,
  getStatusBeforeBoarding,
  type BookedFlight,
  type FlightInfo,
  type FlightStatusRecord,
} from '@business-travel/domain/flights';
import { MINUTE_MS } from '@business-travel/domain/time';
import type { Segment } from '@business-travel/domain/trips';
import type { AirportWait } from '@business-travel/domain/waits';

export interface FlightInfoOptions extends Partial<FlightInfo> {
  gate?: string | null;
  terminal?: string | null;
  arrivalGate?: string | null;
  delayMin?: number;
}

type Leg = Pick<BookedFlight, 'depAirport' | 'arrAirport' | 'departureAt' | 'arrivalAt'>;

export function buildFlightInfo(
  { depAirport, arrAirport, departureAt, arrivalAt }: Leg,
  { gate = null, terminal = null, arrivalGate = null, delayMin = 0, ...fields }: FlightInfoOptions = {},
): FlightInfo {
  const delayMs = delayMin * MINUTE_MS;
  const departure = {
    airport: depAirport,
    scheduledAt: departureAt,
    estimatedAt: departureAt + delayMs,
    terminal,
    gate,
  };
  return {
    status: getStatusBeforeBoarding(departure),
    isLive: true,
    departure,
    arrival: {
      airport: arrAirport,
      scheduledAt: arrivalAt,
      estimatedAt: arrivalAt + delayMs,
      terminal,
      gate: arrivalGate,
    },
    hasLanded: fields.status === 'landed',
    diversionAirport: null,
    baggageBelt: null,
    aircraftModel: null,
    operatingCarrierCode: null,
    attribution: 'Demo data',
    ...fields,
  };
}

type StatusRecordOptions = FlightInfoOptions &
  Partial<Pick<FlightStatusRecord, 'fetchedAt' | 'previousGate' | 'isUnavailable'>>;

export function buildStatusRecord(
  segment: Segment,
  {
    fetchedAt = segment.updatedAt,
    previousGate = null,
    isUnavailable = false,
    ...infoOptions
  }: StatusRecordOptions = {},
): FlightStatusRecord {
  const { id, updatedAt, depAirport, arrAirport, startAt } = segment;
  const flightKey = findFlightKey(segment);
  if (!flightKey || !depAirport || !arrAirport) throw new RangeError(`segment (${id}) is not a flight`);
  const leg = {
    depAirport,
    arrAirport,
    departureAt: startAt,
    arrivalAt: startAt + getFlightDurationMs(segment),
  };
  return {
    id,
    segmentId: id,
    updatedAt,
    flightKey,
    info: buildFlightInfo(leg, infoOptions),
    fetchedAt,
    previousGate,
    isUnavailable,
  };
}

export function buildWait(fields: Partial<AirportWait> & Pick<AirportWait, 'measuredAt'>): AirportWait {
  return { checkpoint: null, terminal: null, isFastTrack: false, minutes: 22, kind: 'measured', ...fields };
}
