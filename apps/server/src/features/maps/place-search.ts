import { getSquareBounds } from '@business-travel/domain/base-map';
import { listSearchablePlaces } from '@business-travel/domain/guides';
import {
  listNearbyAirportPlaces,
  SEARCH_RADIUS_M,
  type Place,
  type RegionPack,
} from '@business-travel/domain/maps';
import type { Coordinates } from '@business-travel/domain/places';
import { matchesSearchQuery } from '@business-travel/domain/text';
import { searchAirports } from '@business-travel/reference-data/airports';
import { findBundledGuide } from '@business-travel/reference-data/guides';
import {
  decodePlaceIndex,
  rankPlaces,
  searchPlaceIndex,
  type PlaceIndex,
} from '@business-travel/routing/place-index';
import { uniqBy } from 'es-toolkit';
import type { ServerContext } from '../../context';
import type { Database } from '../../database';
import { readPackFile } from './pack-store';

const MAX_CACHED_INDEX_COUNT = 8;

/** A search repeats at each keystroke. The key is the content's checksum, so an entry is never stale. */
let recentIndexes: { sha256: string; index: PlaceIndex }[] = [];

export async function loadPlaceIndex(context: ServerContext, { id, files }: RegionPack): Promise<PlaceIndex> {
  const { sha256 } = files.places;
  const index =
    recentIndexes.find((entry) => entry.sha256 === sha256)?.index ??
    decodePlaceIndex(await readPackFile(context, id, sha256));
  recentIndexes = uniqBy([{ sha256, index }, ...recentIndexes], (entry) => entry.sha256).slice(
    0,
    MAX_CACHED_INDEX_COUNT,
  );
  return index;
}

/** Makes another feature's places searchable, such as those of one guide. It replaces the list `listId`. */
export async function saveListedPlaces(
  transaction: Database,
  listId: string,
  places: Place[],
): Promise<void> {
  await transaction.deleteFrom('listedPlaces').where('listId', '=', listId).execute();
  if (places.length === 0) return;
  await transaction
    .insertInto('listedPlaces')
    .values(places.map((place) => ({ listId, place, lat: place.lat, lng: place.lng })))
    .execute();
}

async function listNearbyListedPlaces(database: Database, center: Coordinates): Promise<Place[]> {
  const [west, south, east, north] = getSquareBounds(center, SEARCH_RADIUS_M);
  const rows = await database
    .selectFrom('listedPlaces')
    .select('place')
    .where((builder) => builder.between('lat', south, north))
    .where((builder) => builder.between('lng', west, east))
    .execute();
  return rows.map(({ place }) => place);
}

export async function searchPlaces(
  context: ServerContext,
  pack: RegionPack | null,
  query: string,
  center: Coordinates,
): Promise<Place[]> {
  const listedPlaces = [
    ...listSearchablePlaces(findBundledGuide(center)),
    ...(await listNearbyListedPlaces(context.database, center)),
  ];
  const matches = [
    ...listNearbyAirportPlaces(searchAirports(query, Infinity), center),
    ...listedPlaces.filter(({ name }) => matchesSearchQuery(name, query)),
    ...(pack ? searchPlaceIndex(await loadPlaceIndex(context, pack), query) : []),
  ];
  return rankPlaces(matches, query, center);
}
