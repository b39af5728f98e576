import * as v from 'valibot';
import { POI_KINDS } from '../base-map';
import { CoordinatesSchema, getDistanceM, type Airport, type Coordinates } from '../places';

export const PlaceSchema = v.object({
  kind: v.picklist([...POI_KINDS, 'airport', 'guide', 'street', 'address', 'other']),
  name: v.string(),
  address: v.nullable(v.string()),
  ...CoordinatesSchema.entries,
});
export type Place = v.InferOutput<typeof PlaceSchema>;
export type PlaceKind = Place['kind'];

/** A search includes the airports and guide places within this distance of the city. */
export const SEARCH_RADIUS_M = 80_000;

export function listNearbyAirportPlaces(airports: Airport[], center: Coordinates): Place[] {
  return airports
    .filter((airport) => getDistanceM(airport, center) <= SEARCH_RADIUS_M)
    .map(({ name, iataCode, lat, lng }) => ({ kind: 'airport', name, address: iataCode, lat, lng }));
}
