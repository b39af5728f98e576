import { PlaceSchema, type Place } from '@business-travel/domain/maps';
import { splitSearchTerms } from '@business-travel/domain/text';
import { difference, uniq } from 'es-toolkit';
import * as v from 'valibot';
import { createSectionReader, encodeSections, encodeStrings, readString, type StringTable } from '../binary';
import { abbreviateText } from './street-words';

/** "BTP" and the format version. */
const FORMAT_ID = 0x42_54_50_01;
/** A house is stored as its offset from the street, in units of about a metre. */
export const HOUSE_OFFSET_SCALE = 1e5;

const HouseSchema = v.tuple([v.string(), v.number(), v.number()]);
const EntrySchema = v.object({ place: PlaceSchema, houses: v.array(HouseSchema) });
export type House = [houseNumber: string, latOffset: number, lngOffset: number];
export type IndexEntry = v.InferOutput<typeof EntrySchema>;

/** A search scans `keys`, and parses only the entries that match. */
export interface PlaceIndex {
  /** " abbreviated name | other words ", with a space on both sides of each word. */
  keys: string[];
  entries: StringTable;
}

function createKey(name: string, aliases: string[]): string {
  const abbreviatedName = abbreviateText(name);
  const otherWords = difference(
    uniq([name, ...aliases].flatMap(splitSearchTerms)),
    abbreviatedName.split(' '),
  );
  return ` ${abbreviatedName} | ${otherWords.join(' ')} `;
}

/** The abbreviated name of `key`, with a space on both sides. */
export function getKeyName(key: string): string {
  return key.slice(0, key.indexOf('|'));
}

export function encodePlaceIndex(entries: (IndexEntry & { aliases: string[] })[]): Uint8Array<ArrayBuffer> {
  const keys = entries.map(({ place, aliases }) => `${createKey(place.name, aliases)}\n`).join('');
  const { offsets, bytes } = encodeStrings(
    entries.map(({ place, houses }) => JSON.stringify({ place, houses })),
  );
  return encodeSections(FORMAT_ID, [new TextEncoder().encode(keys), offsets, bytes]);
}

export function decodePlaceIndex(bytes: Uint8Array<ArrayBuffer>): PlaceIndex {
  const readSection = createSectionReader(FORMAT_ID, bytes);
  return {
    keys: new TextDecoder().decode(readSection<Uint8Array>(Uint8Array)).split('\n').slice(0, -1),
    entries: { offsets: readSection(Uint32Array), bytes: readSection(Uint8Array) },
  };
}

/** The entries whose key satisfies `isMatch`. Past `limit`, those with the shortest keys are kept. */
export function findEntries(
  { keys, entries }: PlaceIndex,
  isMatch: (key: string) => boolean,
  limit = Infinity,
): IndexEntry[] {
  const matches: { keyLength: number; index: number }[] = [];
  keys.forEach((key, index) => {
    if (isMatch(key)) matches.push({ keyLength: key.length, index });
  });
  return matches
    .sort((first, second) => first.keyLength - second.keyLength)
    .slice(0, limit)
    .map(({ index }) => v.parse(EntrySchema, JSON.parse(readString(entries, index))));
}

export function findHouse({ place, houses }: IndexEntry, houseNumber: string): Place | null {
  const house = houses.find(([candidate]) => candidate === houseNumber);
  if (!house) return null;
  return {
    kind: 'address',
    name: `${place.name} ${houseNumber.toUpperCase()}`,
    address: null,
    lat: place.lat + house[1] / HOUSE_OFFSET_SCALE,
    lng: place.lng + house[2] / HOUSE_OFFSET_SCALE,
  };
}
