import { PlaceSchema, SEARCH_RADIUS_M, type Place } from '@business-travel/domain/maps';
import { getDistanceM, type Coordinates } from '@business-travel/domain/places';
import * as v from 'valibot';
import { defineLocalValue, type LocalDatabase } from '../../database';

const placesByListId = defineLocalValue('map-listed-places', v.record(v.string(), v.array(PlaceSchema)), {});

/** Makes another feature's places searchable offline, such as those of one guide. It replaces the list `listId`. */
export function saveListedPlaces(database: LocalDatabase, listId: string, places: Place[]): Promise<void> {
  return placesByListId.updateValue(database, (lists) => ({ ...lists, [listId]: places }));
}

export async function listNearbyListedPlaces(database: LocalDatabase, center: Coordinates): Promise<Place[]> {
  const places = Object.values(await placesByListId.readValue(database)).flat();
  return places.filter((place) => getDistanceM(place, center) <= SEARCH_RADIUS_M);
}
