import type { Place } from '@business-travel/domain/maps';
import { getDistanceM } from '@business-travel/domain/places';
import { findEntries, findHouse, getKeyName, type IndexEntry, type PlaceIndex } from './index-format';
import { abbreviateText } from './street-words';

/** Matches that are closer together than this are one place. */
const SAME_PLACE_DISTANCE_M = 250;
const GENERIC_NAME_WORDS = ['hotel', 'the', 'by', 'station'];
const NUMBER_PREFIX = /^ (no|nr|n) /;

/** The house number is next to the street name: "Taunusanlage 8" or "10 Downing Street". */
function findAdjacentHouse(street: IndexEntry, addressText: string): Place | null {
  const [before = '', after = ''] = addressText.split(` ${abbreviateText(street.place.name)} `);
  const [nextWord = '', suffix = ''] = ` ${after}`.replace(NUMBER_PREFIX, ' ').trim().split(' ');
  const previousWord = before.split(' ').at(-1) ?? '';
  return (
    findHouse(street, nextWord + suffix) ?? findHouse(street, nextWord) ?? findHouse(street, previousWord)
  );
}

/** The houses whose street and number occur in `address`, for the longest such street name. */
export function findAddresses(index: PlaceIndex, address: string): Place[] {
  const addressText = ` ${abbreviateText(address)} `;
  const matches = findEntries(index, (key) => addressText.includes(getKeyName(key))).flatMap((street) => {
    const house = findAdjacentHouse(street, addressText);
    return house ? { house, nameLength: abbreviateText(street.place.name).length } : [];
  });
  const maxNameLength = Math.max(...matches.map(({ nameLength }) => nameLength));
  return matches.filter(({ nameLength }) => nameLength === maxNameLength).map(({ house }) => house);
}

function listDistinctiveWords(abbreviatedName: string): string[] {
  return abbreviatedName
    .split(' ')
    .filter((word) => word !== '' && !GENERIC_NAME_WORDS.includes(word))
    .sort();
}

function findNamedPlaces(index: PlaceIndex, name: string): Place[] {
  const words = listDistinctiveWords(abbreviateText(name));
  const [firstWord] = words;
  if (firstWord === undefined) return [];
  const isMatch = (key: string): boolean =>
    key.includes(firstWord) && listDistinctiveWords(getKeyName(key)).join() === words.join();
  return findEntries(index, isMatch).map(({ place }) => place);
}

function selectUnambiguousPlace(places: Place[]): Place | null {
  const [first] = places;
  return first && places.every((place) => getDistanceM(first, place) <= SAME_PLACE_DISTANCE_M) ? first : null;
}

interface GeocodingQuery {
  name: string | null;
  address: string | null;
  /** Limits a match by name to this kind. */
  kind?: Place['kind'];
}

/** Matches the exact address, or else the whole name. An ambiguous or partial match gives null. */
export function geocodeLocation(index: PlaceIndex, { name, address, kind }: GeocodingQuery): Place | null {
  const namedPlaces = findNamedPlaces(index, name ?? '').filter((place) =>
    kind ? place.kind === kind : place.kind !== 'street',
  );
  return selectUnambiguousPlace(findAddresses(index, address ?? '')) ?? selectUnambiguousPlace(namedPlaces);
}
