import type { Coordinates } from '@business-travel/domain/places';
import { decodeBase93, encodeBase93 } from './base93';

/** The fields that many rows of a dataset share. */
export interface Region {
  countryCode: string;
  timeZone: string;
  stateCode: string | null;
}

export interface Location extends Coordinates {
  region: Region;
}

const STEPS_PER_DEGREE = 1000;
const MAX_LAT_STEP = 90 * STEPS_PER_DEGREE;
const MAX_LNG_STEP = 180 * STEPS_PER_DEGREE;
const LNG_STEP_COUNT = 2 * MAX_LNG_STEP + 1;
const CELL_COUNT = (2 * MAX_LAT_STEP + 1) * LNG_STEP_COUNT;

/** Packs `regionIndex` and coordinates with three decimals into about seven characters. */
export function packLocation({ lat, lng }: Coordinates, regionIndex: number): string {
  const latIndex = Math.round(lat * STEPS_PER_DEGREE) + MAX_LAT_STEP;
  const lngIndex = Math.round(lng * STEPS_PER_DEGREE) + MAX_LNG_STEP;
  return encodeBase93(regionIndex * CELL_COUNT + latIndex * LNG_STEP_COUNT + lngIndex);
}

export function unpackLocation(packedLocation: string, regions: Region[]): Location {
  const value = decodeBase93(packedLocation);
  const region = regions[Math.floor(value / CELL_COUNT)];
  if (!region) throw new RangeError(`packedLocation (${packedLocation}) refers to no entry of regions`);
  const cellIndex = value % CELL_COUNT;
  return {
    region,
    lat: (Math.floor(cellIndex / LNG_STEP_COUNT) - MAX_LAT_STEP) / STEPS_PER_DEGREE,
    lng: ((cellIndex % LNG_STEP_COUNT) - MAX_LNG_STEP) / STEPS_PER_DEGREE,
  };
}
