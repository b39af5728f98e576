import type { FlightQuery } from '@business-travel/domain/flights';
import { LatitudeSchema, LongitudeSchema } from '@business-travel/domain/places';
import {
  DAY_MS,
  getDateInZone,
  HOUR_MS,
  MINUTE_MS,
  type Instant,
  type IsoDate,
} from '@business-travel/domain/time';
import { findAirline } from '@business-travel/reference-data/airlines';
import { findAirport } from '@business-travel/reference-data/airports';
import { compact, groupBy } from 'es-toolkit';
import * as v from 'valibot';
import type { FlightStatusSource, ProviderFlight } from '../../ports/flight-status-source';
import { createOptionalSchema, OptionalTextSchema, TimestampSchema } from '../field-schemas';
import { createProviderClient } from '../provider-client';
import { convertFlightRows, convertScheduleRow, FlightRowSchema, ScheduleRowSchema } from './aeroapi-rows';
import { selectLeg } from './select-leg';
import type { SourceOptions } from './source-options';

/** `/flights` refuses times beyond 10 days back and 2 days ahead. The margin allows for clock skew. */
const MAX_LOOKBACK_MS = 10 * DAY_MS - 5 * MINUTE_MS;
const MAX_LOOKAHEAD_MS = 2 * DAY_MS - 5 * MINUTE_MS;

const FlightsSchema = v.object({ flights: v.array(FlightRowSchema) });
const SchedulesSchema = v.object({ scheduled: v.array(ScheduleRowSchema) });
const PositionSchema = v.object({
  ident: OptionalTextSchema,
  last_position: createOptionalSchema(
    v.object({ latitude: LatitudeSchema, longitude: LongitudeSchema, timestamp: TimestampSchema }),
  ),
});

/** The period in which some time zone, from UTC+14 to UTC−12, has `date`. */
function getDateWindow(date: IsoDate): { startAt: Instant; endAt: Instant } {
  return { startAt: Date.parse(date) - 14 * HOUR_MS, endAt: Date.parse(date) + 36 * HOUR_MS };
}

function formatTimestamp(instant: Instant): string {
  return new Date(instant).toISOString().replace(/\.\d+/, '');
}

function filterByLocalDate(flights: (ProviderFlight | null)[], date: IsoDate): ProviderFlight[] {
  return compact(flights).filter(({ info: { departure } }) => {
    const timeZone = findAirport(departure.airport)?.city.timeZone ?? 'UTC';
    return getDateInZone(departure.scheduledAt, timeZone) === date;
  });
}

/** An ICAO code is unambiguous, unlike an IATA code. */
function getAirlineCode(carrierCode: string): string {
  return findAirline(carrierCode)?.icaoCode || carrierCode;
}

export function createAeroApiSource(
  { clock, ...options }: SourceOptions,
  apiKey: string,
): FlightStatusSource {
  const client = createProviderClient({ ...options, name: 'AeroAPI', headers: { 'x-apikey': apiKey } });

  async function fetchTrackedFlights(
    { carrierCode, flightNumber, date }: FlightQuery,
    now: Instant,
  ): Promise<ProviderFlight[]> {
    const window = getDateWindow(date);
    const startAt = Math.max(window.startAt, now - MAX_LOOKBACK_MS);
    const endAt = Math.min(window.endAt, now + MAX_LOOKAHEAD_MS);
    if (startAt >= endAt) return [];
    const { flights } = await client.fetchJson(
      `flights/${getAirlineCode(carrierCode)}${flightNumber}`,
      FlightsSchema,
      {
        searchParams: {
          ident_type: 'designator',
          start: formatTimestamp(startAt),
          end: formatTimestamp(endAt),
          max_pages: 1,
        },
      },
    );
    const rowGroups = Object.values(groupBy(flights, (row) => row.fa_flight_id));
    return filterByLocalDate(
      rowGroups.map((rows) => convertFlightRows(rows, now)),
      date,
    );
  }

  async function fetchScheduledFlights(
    { carrierCode, flightNumber, date }: FlightQuery,
    now: Instant,
  ): Promise<ProviderFlight[]> {
    const { startAt, endAt } = getDateWindow(date);
    const { scheduled } = await client.fetchJson(
      `schedules/${formatTimestamp(startAt)}/${formatTimestamp(endAt)}`,
      SchedulesSchema,
      {
        searchParams: {
          airline: getAirlineCode(carrierCode),
          flight_number: parseInt(flightNumber, 10),
          max_pages: 1,
        },
      },
    );
    const rows = scheduled.filter((row) => row.ident_iata === carrierCode + flightNumber);
    return filterByLocalDate(
      rows.map((row) => convertScheduleRow(row, now)),
      date,
    );
  }

  async function searchFlights(query: FlightQuery): Promise<ProviderFlight[]> {
    const now = clock.now();
    const flights = await fetchTrackedFlights(query, now);
    const canDepartLater = getDateWindow(query.date).endAt > now + MAX_LOOKAHEAD_MS;
    return flights.length === 0 && canDepartLater ? fetchScheduledFlights(query, now) : flights;
  }

  return {
    searchFlights,
    async fetchFlight(booking) {
      const now = clock.now();
      const fetchFlights =
        booking.departureAt < now + MAX_LOOKAHEAD_MS ? fetchTrackedFlights : fetchScheduledFlights;
      return selectLeg(await fetchFlights(booking, now), booking);
    },
    async fetchPosition(_booking, providerFlightId) {
      if (providerFlightId === null) return null;
      const reply = await client.fetchJson(
        `flights/${encodeURIComponent(providerFlightId)}/position`,
        PositionSchema,
      );
      if (!reply.last_position) return null;
      const { latitude, longitude, timestamp } = reply.last_position;
      return { callsign: reply.ident, latitude, longitude, reportedAt: timestamp };
    },
  };
}
