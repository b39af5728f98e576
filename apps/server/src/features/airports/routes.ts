import { searchAirports } from '@business-travel/reference-data/airports';
import * as v from 'valibot';
import { definePublicRoute } from '../../http';

const MAX_RESULT_COUNT = 20;

const AirportResponseSchema = v.object({
  iataCode: v.string(),
  name: v.string(),
  address: v.object({ cityName: v.string(), countryCode: v.string() }),
  timeZone: v.string(),
  lat: v.number(),
  lng: v.number(),
});

export const searchAirportsRoute = definePublicRoute(
  {
    method: 'GET',
    path: '/airports',
    summary: 'Search airports by code, city or name',
    query: v.object({ q: v.pipe(v.string(), v.maxLength(100)) }),
    response: v.array(AirportResponseSchema),
  },
  ({ query }) =>
    searchAirports(query.q, MAX_RESULT_COUNT).map(({ city, ...airport }) => ({
      ...airport,
      address: { cityName: city.name, countryCode: city.countryCode },
      timeZone: city.timeZone,
    })),
);
