import { getStatusBeforeBoarding, type FlightInfo, type FlightStatus } from '@business-travel/domain/flights';
import { DAY_MS, type Instant } from '@business-travel/domain/time';
import { CarrierCodeSchema, parseFlightDesignator } from '@business-travel/domain/trips';
import * as v from 'valibot';
import type { ProviderFlight } from '../../ports/flight-status-source';
import {
  createOptionalSchema,
  OptionalAirportCodeSchema,
  OptionalTextSchema,
  OptionalTimestampSchema,
} from '../field-schemas';

const AirportSchema = createOptionalSchema(v.object({ code_iata: OptionalAirportCodeSchema }));

export const FlightRowSchema = v.object({
  fa_flight_id: v.string(),
  operator_iata: createOptionalSchema(CarrierCodeSchema),
  cancelled: v.boolean(),
  diverted: v.boolean(),
  origin: AirportSchema,
  destination: AirportSchema,
  ...v.entriesFromList(
    [
      'scheduled_out',
      'estimated_out',
      'actual_out',
      'actual_off',
      'actual_on',
      'scheduled_in',
      'estimated_in',
      'actual_in',
    ],
    OptionalTimestampSchema,
  ),
  ...v.entriesFromList(
    [
      'gate_origin',
      'gate_destination',
      'terminal_origin',
      'terminal_destination',
      'baggage_claim',
      'aircraft_type',
    ],
    OptionalTextSchema,
  ),
});
type FlightRow = v.InferOutput<typeof FlightRowSchema>;

export const ScheduleRowSchema = v.object({
  ...v.entriesFromList(['ident_iata', 'actual_ident_iata', 'aircraft_type'], OptionalTextSchema),
  ...v.entriesFromList(['scheduled_out', 'scheduled_in'], OptionalTimestampSchema),
  ...v.entriesFromList(['origin_iata', 'destination_iata'], OptionalAirportCodeSchema),
});

function getAttribution(now: Instant): string {
  return `Contains AeroAPI data © FlightAware LLC ${new Date(now).getUTCFullYear()}`;
}

/** The provider's own `status` is free text, and it does not report boarding. */
function getStatus(row: FlightRow, departure: FlightInfo['departure']): FlightStatus {
  if (row.diverted) return 'diverted';
  if (row.cancelled) return 'cancelled';
  if (row.actual_on ?? row.actual_in) return 'landed';
  if (row.actual_out ?? row.actual_off) return 'departed';
  return getStatusBeforeBoarding(departure);
}

/** `rows` share one `fa_flight_id`: the planned leg and, after a diversion, the leg that was flown. */
export function convertFlightRows(rows: FlightRow[], now: Instant): ProviderFlight | null {
  const row = rows.find(({ diverted }) => diverted) ?? rows[0];
  if (!row?.origin?.code_iata || !row.destination?.code_iata || row.scheduled_out === null) return null;
  const diversionRow = row.diverted ? rows.find((candidate) => candidate !== row) : undefined;
  const flownRow = diversionRow ?? row;
  const departure = {
    airport: row.origin.code_iata,
    scheduledAt: row.scheduled_out,
    estimatedAt: row.actual_out ?? row.estimated_out,
    terminal: row.terminal_origin,
    gate: row.gate_origin,
  };
  const status = getStatus(row, departure);
  const info: FlightInfo = {
    status,
    // More than a day ahead, the estimate only repeats the timetable.
    isLive: status !== 'scheduled' || (departure.estimatedAt !== null && row.scheduled_out - now <= DAY_MS),
    departure,
    arrival: {
      airport: row.destination.code_iata,
      scheduledAt: row.scheduled_in,
      estimatedAt: flownRow.actual_in ?? flownRow.estimated_in,
      terminal: flownRow.terminal_destination,
      gate: flownRow.gate_destination,
    },
    hasLanded: (flownRow.actual_on ?? flownRow.actual_in) !== null,
    diversionAirport: diversionRow?.destination?.code_iata ?? null,
    baggageBelt: flownRow.baggage_claim,
    aircraftModel: row.aircraft_type,
    operatingCarrierCode: row.operator_iata,
    attribution: getAttribution(now),
  };
  return { info, providerFlightId: row.fa_flight_id, isStatusUncertain: false };
}

export function convertScheduleRow(
  row: v.InferOutput<typeof ScheduleRowSchema>,
  now: Instant,
): ProviderFlight | null {
  if (!row.origin_iata || !row.destination_iata || row.scheduled_out === null) return null;
  const unknownFields = { estimatedAt: null, terminal: null, gate: null };
  const info: FlightInfo = {
    status: 'scheduled',
    isLive: false,
    departure: { ...unknownFields, airport: row.origin_iata, scheduledAt: row.scheduled_out },
    arrival: { ...unknownFields, airport: row.destination_iata, scheduledAt: row.scheduled_in },
    hasLanded: false,
    diversionAirport: null,
    baggageBelt: null,
    aircraftModel: row.aircraft_type,
    operatingCarrierCode: parseFlightDesignator(row.actual_ident_iata ?? '')?.carrierCode ?? null,
    attribution: getAttribution(now),
  };
  return { info, providerFlightId: null, isStatusUncertain: false };
}
