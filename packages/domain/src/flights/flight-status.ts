import * as v from 'valibot';
import { AirportCodeSchema, getDistanceM, LatitudeSchema, LongitudeSchema } from '../places';
import { defineSyncedTable, IdSchema, SYNCED_RECORD_ENTRIES } from '../records';
import { getLocalDate, HOUR_MS, InstantSchema, IsoDateSchema, MINUTE_MS, type Instant } from '../time';
import {
  CarrierCodeSchema,
  FlightNumberSchema,
  getStartTime,
  segmentsTable,
  type SegmentContent,
} from '../trips';

export const FLIGHT_STATUSES = [
  'scheduled',
  'delayed',
  'boarding',
  'departed',
  'landed',
  'cancelled',
  'diverted',
] as const;
export type FlightStatus = (typeof FLIGHT_STATUSES)[number];

/** A smaller difference neither makes a flight delayed nor causes a notification. */
export const MIN_DELAY_MS = 15 * MINUTE_MS;

const CRUISE_SPEED_M_PER_HOUR = 800_000;
const TAXI_AND_CLIMB_MS = 30 * MINUTE_MS;

const MOVEMENT_ENTRIES = {
  airport: AirportCodeSchema,
  /** The actual time, once the movement has happened. */
  estimatedAt: v.nullable(InstantSchema),
  terminal: v.nullable(v.string()),
  gate: v.nullable(v.string()),
};

/** What a provider knows about one leg. */
export const FlightInfoSchema = v.object({
  status: v.picklist(FLIGHT_STATUSES),
  /** False when the provider has only the timetable. */
  isLive: v.boolean(),
  departure: v.object({ ...MOVEMENT_ENTRIES, scheduledAt: InstantSchema }),
  arrival: v.object({ ...MOVEMENT_ENTRIES, scheduledAt: v.nullable(InstantSchema) }),
  /** Also true when a diverted flight has landed. */
  hasLanded: v.boolean(),
  diversionAirport: v.nullable(AirportCodeSchema),
  baggageBelt: v.nullable(v.string()),
  aircraftModel: v.nullable(v.string()),
  operatingCarrierCode: v.nullable(CarrierCodeSchema),
  /** The credit that the provider's licence requires. */
  attribution: v.string(),
});
export type FlightInfo = v.InferOutput<typeof FlightInfoSchema>;

/** `id` equals `segmentId`. */
const FlightStatusRecordSchema = v.object({
  ...SYNCED_RECORD_ENTRIES,
  segmentId: IdSchema,
  /** The record is obsolete when an edit gives the segment another key. */
  flightKey: v.string(),
  /** The last good reply, received at `fetchedAt`. */
  info: v.nullable(FlightInfoSchema),
  fetchedAt: v.nullable(InstantSchema),
  previousGate: v.nullable(v.string()),
  /** True when the last poll returned nothing for this flight. */
  isUnavailable: v.boolean(),
});
export type FlightStatusRecord = v.InferOutput<typeof FlightStatusRecordSchema>;

export const flightStatusesTable = defineSyncedTable({
  name: 'flightStatuses',
  owner: 'server',
  schema: FlightStatusRecordSchema,
  parent: { table: segmentsTable, column: 'segmentId' },
});

/** `date` is the local date of departure. */
export const FlightQuerySchema = v.object({
  carrierCode: CarrierCodeSchema,
  flightNumber: FlightNumberSchema,
  date: IsoDateSchema,
});
export type FlightQuery = v.InferOutput<typeof FlightQuerySchema>;

export const FlightSearchResponseSchema = v.object({ flights: v.array(FlightInfoSchema) });

export const AircraftPositionSchema = v.object({
  callsign: v.nullable(v.string()),
  latitude: LatitudeSchema,
  longitude: LongitudeSchema,
  reportedAt: InstantSchema,
});
export type AircraftPosition = v.InferOutput<typeof AircraftPositionSchema>;

export interface BookedFlight extends FlightQuery {
  depAirport: string;
  arrAirport: string;
  departureAt: Instant;
  arrivalAt: Instant;
}

/** The booked duration, or an estimate from the distance for a booking without an arrival time. */
export function getFlightDurationMs({ startAt, endAt, startLocation, endLocation }: SegmentContent): number {
  if (endAt !== null) return endAt - startAt;
  const distanceM = getDistanceM(startLocation.city, (endLocation ?? startLocation).city);
  return TAXI_AND_CLIMB_MS + Math.round((distanceM / CRUISE_SPEED_M_PER_HOUR) * HOUR_MS);
}

/** The operating flight of a codeshare, and otherwise the booked one. Null for another type of segment. */
export function findBookedFlight(segment: SegmentContent): BookedFlight | null {
  const { depAirport, arrAirport, operatingCarrierCode, operatingFlightNumber, startAt } = segment;
  const { carrierCode, flightNumber } =
    operatingCarrierCode && operatingFlightNumber
      ? { carrierCode: operatingCarrierCode, flightNumber: operatingFlightNumber }
      : segment;
  if (segment.type !== 'flight' || !carrierCode || !flightNumber || !depAirport || !arrAirport) return null;
  return {
    carrierCode,
    flightNumber,
    date: getLocalDate(getStartTime(segment)),
    depAirport,
    arrAirport,
    departureAt: startAt,
    arrivalAt: startAt + getFlightDurationMs(segment),
  };
}

/** Equal for all travellers on one leg: "LH401/2027-03-15/JFK". */
export function getFlightKey({ carrierCode, flightNumber, date, depAirport }: BookedFlight): string {
  return `${carrierCode}${flightNumber}/${date}/${depAirport}`;
}

export function findFlightKey(segment: SegmentContent): string | null {
  const booking = findBookedFlight(segment);
  return booking && getFlightKey(booking);
}

export function getStatusBeforeBoarding({ scheduledAt, estimatedAt }: FlightInfo['departure']): FlightStatus {
  return (estimatedAt ?? scheduledAt) - scheduledAt >= MIN_DELAY_MS ? 'delayed' : 'scheduled';
}

export function isAwaitingDeparture(status: FlightStatus): boolean {
  return status === 'scheduled' || status === 'delayed' || status === 'boarding';
}

export function isAirborne({ status, hasLanded }: Pick<FlightInfo, 'status' | 'hasLanded'>): boolean {
  return (status === 'departed' || status === 'diverted') && !hasLanded;
}
