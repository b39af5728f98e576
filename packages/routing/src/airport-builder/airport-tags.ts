import { POI_TAG_VALUES } from '@business-travel/domain/base-map';
import type { AirportPlaceKind } from '@business-travel/domain/maps';
import { range, uniq } from 'es-toolkit';
import type { Tags } from '../osm';

const LOUNGE_NAME = /\blounge\b|\b(sky|admirals|united|the) club\b|\bclubhouse\b/i;
const CHECKPOINT_NAME = /checkpoint|security (check|control|screening)|^security$|sicherheitskontrolle/i;
const SECURITY_VALUES = ['security', 'security_control', 'security_check', 'checkpoint'];
const LEVEL_RANGE = /^(-?\d{1,2})-(-?\d{1,2})$/;

/** Parses "1", "0;1", "0,1" and "-1-2". */
export function parseLevels(level = ''): number[] {
  const levels = level.split(/[;,]/).flatMap((part) => {
    const ends = LEVEL_RANGE.exec(part.trim())?.slice(1).map(Number);
    return ends ? range(Math.min(...ends), Math.max(...ends) + 1) : parseFloat(part);
  });
  return uniq(levels.filter(Number.isFinite));
}

export function getAirportPlaceKind(tags: Tags): AirportPlaceKind | null {
  const { aeroway, amenity = '', name = '' } = tags;
  if (aeroway === 'gate') return 'gate';
  if (tags.highway) return null;
  const isCheckpoint = [aeroway, amenity, tags.barrier].some((value) =>
    SECURITY_VALUES.includes(value ?? ''),
  );
  if (isCheckpoint || CHECKPOINT_NAME.test(name)) return 'security';
  if (amenity === 'lounge' || aeroway === 'lounge' || LOUNGE_NAME.test(name)) return 'lounge';
  if (POI_TAG_VALUES.food.includes(amenity)) return 'food';
  if (amenity === 'toilets') return 'toilets';
  if (aeroway === 'baggage_claim' || amenity === 'baggage_claim') return 'baggage';
  if (tags.railway === 'station') return 'station';
  return tags.entrance === 'main' || tags.entrance === 'exit' || tags.room === 'entrance' ? 'exit' : null;
}

/** A gate's label is its `ref`, or its `name` without the word for "gate". */
export function getAirportPlaceName(kind: AirportPlaceKind, { ref, name }: Tags): string | null {
  if (kind !== 'gate') return name ?? null;
  return (ref ?? name)?.replace(/^\p{L}{4,}\s+/u, '') ?? null;
}

export function isPassengerTerminal({ aeroway, name = '' }: Tags): boolean {
  return aeroway === 'terminal' && !/cargo|freight|fracht/i.test(name);
}
