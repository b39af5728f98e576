import { MapFileSchema } from '@business-travel/domain/base-map';
import { AirportStatusSchema, PlaceSchema, RegionStatusSchema } from '@business-travel/domain/maps';
import { AirportCodeSchema, LatitudeSchema, LongitudeSchema } from '@business-travel/domain/places';
import { MINUTE_MS } from '@business-travel/domain/time';
import * as v from 'valibot';
import { createFileResponse, defineRateLimit, defineRoute, type Route } from '../../http';
import { requestAirport } from './airport-packs';
import { readPackFile } from './pack-store';
import { searchPlaces } from './place-search';
import { requestRegion } from './region-packs';

const NumberTextSchema = v.pipe(v.string(), v.decimal(), v.transform(Number));
const POINT_ENTRIES = {
  lat: v.pipe(NumberTextSchema, LatitudeSchema),
  lng: v.pipe(NumberTextSchema, LongitudeSchema),
};

const searchRateLimit = defineRateLimit({ name: 'place-search', maxCount: 120, windowMs: MINUTE_MS });

export const mapRoutes: Route[] = [
  defineRoute(
    {
      method: 'GET',
      path: '/map/region',
      summary: 'Get the manifest of the region around a point, and start building it if needed',
      query: v.object(POINT_ENTRIES),
      response: RegionStatusSchema,
    },
    ({ context, user, query }) => requestRegion(context, user.id, query),
  ),
  defineRoute(
    {
      method: 'GET',
      path: '/map/airports/:airport',
      summary: 'Get the manifest of an airport map, and start building it if needed',
      params: v.object({ airport: AirportCodeSchema }),
      response: AirportStatusSchema,
    },
    ({ context, user, params }) => requestAirport(context, user.id, params.airport),
  ),
  defineRoute(
    {
      method: 'GET',
      path: '/map/packs/:packId/:sha256',
      summary: 'Download a file of a region or an airport map',
      params: v.object({
        packId: v.pipe(v.string(), v.regex(/^[\w-]{1,80}$/)),
        sha256: MapFileSchema.entries.sha256,
      }),
    },
    async ({ context, params }) =>
      createFileResponse(
        await readPackFile(context, params.packId, params.sha256),
        'application/octet-stream',
      ),
  ),
  defineRoute(
    {
      method: 'GET',
      path: '/map/places',
      summary: 'Search places, addresses and airports around a point',
      query: v.object({ ...POINT_ENTRIES, q: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(300)) }),
      response: v.array(PlaceSchema),
    },
    async ({ context, user, query }) => {
      await searchRateLimit.consumeRequest(context, user.id);
      const { pack } = await requestRegion(context, user.id, query);
      return searchPlaces(context, pack, query.q, query);
    },
  ),
];
