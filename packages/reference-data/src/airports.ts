import type { Airport } from '@business-travel/domain/places';
import { normalizeSearchText } from '@business-travel/domain/text';
import { compact, once, uniqBy } from 'es-toolkit';
import serializedIndex from '../data/airports.json' with { type: 'json' };
import { expandAirportName, removeGenericAirportWords } from './airport-names';
import { unpackLocation } from './packed-location';
import { loadIndex, rankByNamePrefix } from './search-index';

const IATA_CODE_LENGTH = 3;
const getIndex = once(() => loadIndex(serializedIndex));

/** An empty `cityLocation` equals `location`. */
function parseAirport(row: string[]): Airport {
  const [iataCode = '', abbreviatedName = '', location = '', cityName = '', cityLocation] = row;
  const { lat, lng, region } = unpackLocation(location, serializedIndex.regions);
  const center = cityLocation ? unpackLocation(cityLocation, serializedIndex.regions) : { lat, lng };
  const { countryCode, timeZone } = region;
  return {
    iataCode,
    name: expandAirportName(abbreviatedName, cityName),
    lat,
    lng,
    city: { name: cityName, countryCode, timeZone, lat: center.lat, lng: center.lng },
  };
}

export function findAirport(iataCode: string): Airport | undefined {
  if (iataCode.length !== IATA_CODE_LENGTH) return undefined;
  return getIndex()
    .findRows(iataCode)
    .map(parseAirport)
    .find((airport) => airport.iataCode === iataCode);
}

/** The airports whose own name or city name equals `name`, largest first. The first call decodes every name. */
export function findAirportsByName(name: string): Airport[] {
  const shortName = removeGenericAirportWords(name);
  return getIndex().hasName(shortName) ? getIndex().findRows(shortName).map(parseAirport) : [];
}

/** Matches codes, city names and airport names. An exact code comes first, then larger airports. */
export function searchAirports(query: string, limit: number): Airport[] {
  const codeMatch = findAirport(normalizeSearchText(query).toUpperCase());
  const nameMatches = getIndex().searchRows(removeGenericAirportWords(query), limit).map(parseAirport);
  const rankedMatches = rankByNamePrefix(nameMatches, query, (airport) => airport.city.name);
  return uniqBy(compact([codeMatch, ...rankedMatches]), (airport) => airport.iataCode).slice(0, limit);
}

export function listAirports(): Airport[] {
  return getIndex().listRows().map(parseAirport);
}
