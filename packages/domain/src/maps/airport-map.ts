import * as v from 'valibot';
import { LngLatSchema, toCoordinates, type LngLat } from '../base-map';
import type { Coordinates } from '../places';

export const AIRPORT_PLACE_KINDS = [
  'gate',
  'security',
  'lounge',
  'food',
  'toilets',
  'baggage',
  'exit',
  'station',
] as const;
export type AirportPlaceKind = (typeof AIRPORT_PLACE_KINDS)[number];

/** OpenStreetMap level numbers. Empty when the level is not mapped. */
const LevelsSchema = v.array(v.number());
const FEATURE_ENTRIES = { type: v.literal('Feature') };
const PolygonSchema = v.object({ type: v.literal('Polygon'), coordinates: v.array(v.array(LngLatSchema)) });

const TerminalFeatureSchema = v.object({
  ...FEATURE_ENTRIES,
  /** Terminals that touch each other have the same `buildingIndex`. */
  properties: v.object({
    kind: v.literal('terminal'),
    name: v.nullable(v.string()),
    buildingIndex: v.number(),
  }),
  geometry: PolygonSchema,
});
const RoomFeatureSchema = v.object({
  ...FEATURE_ENTRIES,
  properties: v.object({ kind: v.literal('room'), levels: LevelsSchema }),
  geometry: PolygonSchema,
});
const WalkwayFeatureSchema = v.object({
  ...FEATURE_ENTRIES,
  properties: v.object({ kind: v.literal('walkway'), levels: LevelsSchema }),
  geometry: v.object({ type: v.literal('LineString'), coordinates: v.array(LngLatSchema) }),
});
const PlaceFeatureSchema = v.object({
  ...FEATURE_ENTRIES,
  properties: v.object({
    kind: v.picklist(AIRPORT_PLACE_KINDS),
    name: v.nullable(v.string()),
    levels: LevelsSchema,
  }),
  geometry: v.object({ type: v.literal('Point'), coordinates: LngLatSchema }),
});

/** The `geojson` of an airport pack: one array of GeoJSON features for each map layer. */
export const AirportMapSchema = v.object({
  terminals: v.array(TerminalFeatureSchema),
  rooms: v.array(RoomFeatureSchema),
  walkways: v.array(WalkwayFeatureSchema),
  places: v.array(PlaceFeatureSchema),
});
export type AirportMap = v.InferOutput<typeof AirportMapSchema>;
export type TerminalFeature = AirportMap['terminals'][number];
export type WalkwayFeature = AirportMap['walkways'][number];
export type PlaceFeature = AirportMap['places'][number];

export type AirportPlace = PlaceFeature['properties'] & Coordinates;

export function createPlaceFeature(
  coordinates: LngLat,
  properties: PlaceFeature['properties'],
): PlaceFeature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates } };
}

export function listAirportPlaces({ places }: AirportMap): AirportPlace[] {
  return places.map(({ properties, geometry }) => ({
    ...properties,
    ...toCoordinates(geometry.coordinates),
  }));
}
