import type { City } from '@business-travel/domain/places';
import { once, uniqBy } from 'es-toolkit';
import serializedIndex from '../data/cities.json' with { type: 'json' };
import { unpackLocation } from './packed-location';
import { loadIndex, rankByNamePrefix } from './search-index';

export interface CityEntry {
  city: City;
  /** Distinguishes namesakes in the United States; null elsewhere. */
  stateCode: string | null;
}

const getIndex = once(() => loadIndex(serializedIndex));

function parseCityEntry([location = '', name = '']: string[]): CityEntry {
  const { lat, lng, region } = unpackLocation(location, serializedIndex.regions);
  const { countryCode, timeZone, stateCode } = region;
  return { city: { name, countryCode, timeZone, lat, lng }, stateCode };
}

/** The cities with `name` as their name or alias, most populous first. The first call decodes every name. */
export function findCitiesByName(name: string): City[] {
  if (!getIndex().hasName(name)) return [];
  return getIndex()
    .findRows(name)
    .map((row) => parseCityEntry(row).city);
}

/**
 * The `limit` most populous cities that match `query`, followed by any others of exactly that name.
 * Text after a comma, as in "Paris, France", is ignored.
 */
export function searchCities(query: string, limit: number): CityEntry[] {
  const name = query.replace(/[,，、].*/, '');
  const rows = [...getIndex().searchRows(name, limit), ...getIndex().findRows(name)];
  const entries = uniqBy(rows, (row) => row.join()).map(parseCityEntry);
  return rankByNamePrefix(entries, name, (entry) => entry.city.name);
}

/** Every city, most populous first. */
export function listCities(): City[] {
  return getIndex()
    .listRows()
    .map((row) => parseCityEntry(row).city);
}
