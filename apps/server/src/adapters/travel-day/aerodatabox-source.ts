import {
  getStatusBeforeBoarding,
  type AircraftPosition,
  type FlightInfo,
  type FlightQuery,
  type FlightStatus,
} from '@business-travel/domain/flights';
import { LatitudeSchema, LongitudeSchema } from '@business-travel/domain/places';
import type { Instant } from '@business-travel/domain/time';
import { listAirlines } from '@business-travel/reference-data/airlines';
import * as v from 'valibot';
import type { FlightStatusSource, ProviderFlight } from '../../ports/flight-status-source';
import {
  createOptionalSchema,
  OptionalAirportCodeSchema,
  OptionalTextSchema,
  TimestampSchema,
} from '../field-schemas';
import { createProviderClient } from '../provider-client';
import { selectLeg } from './select-leg';
import type { SourceOptions } from './source-options';

const STATUSES: Record<string, FlightStatus> = {
  Delayed: 'delayed',
  Boarding: 'boarding',
  GateClosed: 'boarding',
  Departed: 'departed',
  EnRoute: 'departed',
  Approaching: 'departed',
  Arrived: 'landed',
  Canceled: 'cancelled',
  Diverted: 'diverted',
};

/** The provider writes "2027-03-15 19:50Z", and omits the Z in some fields. */
const UtcTimeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(' ', 'T').replace(/Z?$/, 'Z')),
  TimestampSchema,
);

const MovementSchema = v.object({
  airport: v.object({ iata: OptionalAirportCodeSchema }),
  quality: v.fallback(v.array(v.string()), []),
  ...v.entriesFromList(
    ['scheduledTime', 'revisedTime', 'runwayTime'],
    createOptionalSchema(v.object({ utc: UtcTimeSchema, local: v.string() })),
  ),
  ...v.entriesFromList(['terminal', 'gate', 'baggageBelt'], OptionalTextSchema),
});

const RowSchema = v.object({
  status: v.string(),
  callSign: OptionalTextSchema,
  codeshareStatus: OptionalTextSchema,
  departure: MovementSchema,
  arrival: MovementSchema,
  aircraft: createOptionalSchema(v.object({ model: OptionalTextSchema })),
  location: createOptionalSchema(
    v.object({ lat: LatitudeSchema, lon: LongitudeSchema, reportedAtUtc: UtcTimeSchema }),
  ),
});
type Row = v.InferOutput<typeof RowSchema>;

type LocatedFlight = ProviderFlight & { position: AircraftPosition | null };

/** A codeshare row names its operator only through the ICAO prefix of the call sign. */
function findOperatingCarrierCode({ codeshareStatus, callSign }: Row): string | null {
  if (codeshareStatus !== 'IsCodeshared' || !callSign) return null;
  return listAirlines().find(({ icaoCode }) => icaoCode === callSign.slice(0, 3))?.iataCode ?? null;
}

function convertMovement(
  { scheduledTime, revisedTime, terminal, gate }: Row['arrival'],
  airport: string,
): FlightInfo['arrival'] {
  return {
    airport,
    scheduledAt: scheduledTime?.utc ?? null,
    estimatedAt: revisedTime?.utc ?? null,
    terminal,
    gate,
  };
}

function convertRow(row: Row, now: Instant): LocatedFlight | null {
  const { arrival, location } = row;
  if (!row.departure.airport.iata || !row.departure.scheduledTime || !arrival.airport.iata) return null;
  const departure = {
    ...convertMovement(row.departure, row.departure.airport.iata),
    scheduledAt: row.departure.scheduledTime.utc,
  };
  const status = STATUSES[row.status] ?? getStatusBeforeBoarding(departure);
  return {
    info: {
      status,
      isLive: status !== 'scheduled' || row.departure.quality.includes('Live'),
      departure,
      arrival: convertMovement(arrival, arrival.airport.iata),
      hasLanded:
        status === 'landed' || (status === 'diverted' && (arrival.runwayTime?.utc ?? Infinity) <= now),
      diversionAirport: null,
      baggageBelt: arrival.baggageBelt,
      aircraftModel: row.aircraft?.model ?? null,
      operatingCarrierCode: findOperatingCarrierCode(row),
      attribution: 'AeroDataBox',
    },
    providerFlightId: null,
    isStatusUncertain: row.status === 'CanceledUncertain',
    position: location && {
      callsign: row.callSign,
      latitude: location.lat,
      longitude: location.lon,
      reportedAt: location.reportedAtUtc,
    },
  };
}

function getKeyHeaders(baseUrl: string, apiKey: string): Record<string, string> {
  const { hostname } = new URL(baseUrl);
  return hostname.endsWith('.rapidapi.com')
    ? { 'X-RapidAPI-Key': apiKey, 'X-RapidAPI-Host': hostname }
    : { 'X-Api-Key': apiKey };
}

export function createAeroDataBoxSource(
  { clock, ...options }: SourceOptions,
  apiKey: string,
): FlightStatusSource {
  const client = createProviderClient({
    ...options,
    name: 'AeroDataBox',
    headers: getKeyHeaders(options.baseUrl, apiKey),
  });

  async function fetchFlights(
    { carrierCode, flightNumber, date }: FlightQuery,
    { withLocation = false } = {},
  ): Promise<LocatedFlight[]> {
    const rows = await client.fetchJson(
      `flights/number/${carrierCode}${flightNumber}/${date}`,
      v.nullable(v.array(RowSchema)),
      {
        searchParams: { dateLocalRole: 'Departure', withLocation },
      },
    );
    return (rows ?? [])
      .filter(({ departure }) => departure.scheduledTime?.local.startsWith(date))
      .flatMap((row) => convertRow(row, clock.now()) ?? []);
  }

  return {
    searchFlights: (query) => fetchFlights(query),
    fetchFlight: async (booking) => selectLeg(await fetchFlights(booking), booking),
    fetchPosition: async (booking) =>
      selectLeg(await fetchFlights(booking, { withLocation: true }), booking)?.position ?? null,
  };
}
