import { containsPoint, LngLatSchema, toCoordinates } from '@business-travel/domain/base-map';
import {
  AIRPORT_PLACE_KINDS,
  AirportMapSchema,
  AirportPackSchema,
  createPlaceFeature,
  type AirportMap,
  type PlaceFeature,
} from '@business-travel/domain/maps';
import { parseLevels } from '@business-travel/routing/airport-builder';
import { differenceWith, isEqual } from 'es-toolkit';
import * as v from 'valibot';
import { OperatorError } from '../../operator-error';
import { getAirportBounds, getAirportPackId, listAdditions, publishAirport } from './airport-packs';
import { readPackFile, type PackContext } from './pack-store';

const AdditionSchema = v.object({
  geometry: v.object({ type: v.literal('Point'), coordinates: LngLatSchema }),
  properties: v.object({
    kind: v.picklist(AIRPORT_PLACE_KINDS),
    name: v.nullish(v.string(), null),
    level: v.nullish(v.union([v.string(), v.number()]), ''),
  }),
});
const AdditionsFileSchema = v.pipe(
  v.string(),
  v.trim(),
  v.parseJson(),
  v.object({ features: v.array(AdditionSchema) }),
);

function parseAdditions(airport: string, geojsonText: string): PlaceFeature[] {
  const result = v.safeParse(AdditionsFileSchema, geojsonText);
  if (!result.success) throw new OperatorError(`The GeoJSON is invalid:\n${v.summarize(result.issues)}`);
  const bounds = getAirportBounds(airport);
  return result.output.features.map(({ geometry: { coordinates }, properties: { kind, name, level } }) => {
    if (!containsPoint(bounds, toCoordinates(coordinates))) {
      throw new OperatorError(
        `coordinates (${coordinates.join(', ')}) are not at ${airport}; longitude comes first`,
      );
    }
    return createPlaceFeature(coordinates, { kind, name, levels: parseLevels(String(level)) });
  });
}

async function readPublishedMap(context: PackContext, airport: string): Promise<AirportMap | null> {
  const row = await context.database
    .selectFrom('mapPacks')
    .select('manifest')
    .where('id', '=', getAirportPackId(airport))
    .executeTakeFirst();
  if (!row?.manifest) return null;
  const { id, files } = v.parse(AirportPackSchema, row.manifest);
  const bytes = await readPackFile(context, id, files.geojson.sha256);
  return v.parse(AirportMapSchema, JSON.parse(new TextDecoder().decode(bytes)));
}

/** Replaces the operator's places at `airport`, in its current pack and in every later one. Resolves to their count. */
export async function importAdditions(
  context: PackContext,
  airport: string,
  geojsonText: string,
): Promise<number> {
  const additions = parseAdditions(airport, geojsonText);
  const previousAdditions = await listAdditions(context, airport);
  const publishedMap = await readPublishedMap(context, airport);
  const places = JSON.stringify(additions);
  await context.database
    .insertInto('airportAdditions')
    .values({ airport, places })
    .onConflict((conflict) => conflict.column('airport').doUpdateSet({ places }))
    .execute();
  if (publishedMap) {
    const mappedPlaces = differenceWith(publishedMap.places, previousAdditions, isEqual);
    await publishAirport(context, { airport, airportMap: { ...publishedMap, places: mappedPlaces } });
  }
  return additions.length;
}
