import type { Place } from '@business-travel/domain/maps';
import { getDistanceM, type Coordinates } from '@business-travel/domain/places';
import { normalizeSearchText, splitSearchTerms } from '@business-travel/domain/text';
import { sortBy } from 'es-toolkit';
import { findAddresses } from './geocode';
import { findEntries, findHouse, type IndexEntry, type PlaceIndex } from './index-format';
import { abbreviateWord } from './street-words';

const MAX_CANDIDATE_COUNT = 200;
const MAX_RESULT_COUNT = 20;
const DUPLICATE_DISTANCE_M = 150;

function findEntriesByPrefixes(index: PlaceIndex, terms: string[]): IndexEntry[] {
  if (terms.length === 0) return [];
  const patterns = terms.map((term) => ({ prefix: ` ${term}`, abbreviation: ` ${abbreviateWord(term)} ` }));
  const isMatch = (key: string): boolean =>
    patterns.every(({ prefix, abbreviation }) => key.includes(prefix) || key.includes(abbreviation));
  return findEntries(index, isMatch, MAX_CANDIDATE_COUNT);
}

/** Reads the first or the last term as a house number, and the others as part of a street name. */
function findHouses(index: PlaceIndex, terms: string[]): Place[] {
  const readings = [
    { houseNumber: terms[0] ?? '', streetTerms: terms.slice(1) },
    { houseNumber: terms.at(-1) ?? '', streetTerms: terms.slice(0, -1) },
  ];
  return readings
    .filter(({ houseNumber }) => /^\d/.test(houseNumber))
    .flatMap(({ houseNumber, streetTerms }) =>
      findEntriesByPrefixes(index, streetTerms).flatMap((street) => findHouse(street, houseNumber) ?? []),
    );
}

/** The places with a word that starts with each term of `query`, and the houses that it names, in no order. */
export function searchPlaceIndex(index: PlaceIndex, query: string): Place[] {
  const terms = splitSearchTerms(query);
  const houses = terms.some((term) => /\d/.test(term))
    ? [...findAddresses(index, query), ...findHouses(index, terms)]
    : [];
  return [...houses, ...findEntriesByPrefixes(index, terms).map(({ place }) => place)];
}

function getMatchRank({ kind, name }: Place, normalizedQuery: string): number {
  const normalizedName = normalizeSearchText(name);
  if (kind === 'address' || kind === 'airport' || normalizedName === normalizedQuery) return 0;
  return normalizedName.startsWith(normalizedQuery) || kind === 'guide' ? 1 : 2;
}

function isSamePlace(first: Place, second: Place): boolean {
  return first.name === second.name && getDistanceM(first, second) < DUPLICATE_DISTANCE_M;
}

/** The best matches first and, among equal matches, the nearest to `center`. */
export function rankPlaces(places: Place[], query: string, center: Coordinates): Place[] {
  const normalizedQuery = normalizeSearchText(query);
  const scoredPlaces = places.map((place) => ({
    place,
    rank: getMatchRank(place, normalizedQuery),
    distanceM: getDistanceM(center, place),
  }));
  const results: Place[] = [];
  for (const { place } of sortBy(scoredPlaces, ['rank', 'distanceM'])) {
    if (!results.some((result) => isSamePlace(result, place))) results.push(place);
    if (results.length === MAX_RESULT_COUNT) break;
  }
  return results;
}
