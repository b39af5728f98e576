import {
  AircraftPositionSchema,
  BarcodeImageSchema,
  BarcodeSchema,
  FlightQuerySchema,
  FlightSearchResponseSchema,
  flightStatusesTable,
  isAirborne,
} from '@business-travel/domain/flights';
import { IdSchema } from '@business-travel/domain/records';
import { HOUR_MS } from '@business-travel/domain/time';
import { segmentsTable } from '@business-travel/domain/trips';
import { sortBy } from 'es-toolkit';
import * as v from 'valibot';
import { ApiError, defineRateLimit, defineRoute, type Route } from '../../http';
import { findRecord } from '../../sync';
import { fetchPosition } from './aircraft-position';
import { renderBarcode } from './render-barcode';

const barcodeRateLimit = defineRateLimit({ name: 'barcode', maxCount: 120, windowMs: HOUR_MS });
const searchRateLimit = defineRateLimit({ name: 'flight-search', maxCount: 60, windowMs: HOUR_MS });

const flightStatusRoute = defineRoute(
  {
    method: 'GET',
    path: '/flights/status',
    summary: 'List the legs of a flight number on a local departure date',
    query: FlightQuerySchema,
    response: FlightSearchResponseSchema,
  },
  async ({ context, user, query }) => {
    const source = context.adapters.flightStatusSource;
    if (!source) throw new ApiError(503, 'unavailable', 'No flight status source is configured');
    await searchRateLimit.consumeRequest(context, user.id);
    const flights = await source.searchFlights(query).catch((error: unknown) => {
      context.logger.warn({ error }, 'Searching flights failed');
      throw new ApiError(503, 'unavailable', 'The flight status source failed');
    });
    return {
      flights: sortBy(
        flights.map(({ info }) => info),
        [({ departure }) => departure.scheduledAt],
      ),
    };
  },
);

const flightPositionRoute = defineRoute(
  {
    method: 'GET',
    path: '/flights/position',
    summary: 'Get the aircraft position of a flight segment, or null',
    query: v.object({ segmentId: IdSchema }),
    response: v.nullable(AircraftPositionSchema),
  },
  async ({ context, user, query: { segmentId } }) => {
    if (!(await findRecord(context.database, segmentsTable, user.id, segmentId))) {
      throw new ApiError(404, 'not_found', `segmentId (${segmentId}) is not a segment of this user`);
    }
    const record = await findRecord(context.database, flightStatusesTable, user.id, segmentId);
    return record?.info && isAirborne(record.info) ? fetchPosition(context, record.flightKey) : null;
  },
);

/** The message holds the passenger's name and booking code, so it is neither stored nor logged. */
const barcodeRoute = defineRoute(
  {
    method: 'POST',
    path: '/barcodes',
    summary: 'Draw the barcode of a boarding pass',
    body: BarcodeSchema,
    response: BarcodeImageSchema,
  },
  async ({ context, user, body }) => {
    await barcodeRateLimit.consumeRequest(context, user.id);
    return { dataUri: `data:image/png;base64,${(await renderBarcode(body)).toString('base64')}` };
  },
);

export const flightRoutes: Route[] = [flightStatusRoute, flightPositionRoute, barcodeRoute];
