import type { Coordinates } from '@business-travel/domain/places';
import { memoize } from 'es-toolkit';
import { packLocation, type Region } from '../src/packed-location';
import type { SerializedIndex } from '../src/search-index';

export interface PlaceDataset extends SerializedIndex {
  /** A packed location refers to a region by its index in this array. */
  regions: Region[];
}

interface RegionTable {
  regions: Region[];
  /** Appends `region` to `regions` if it is new. */
  packLocation(coordinates: Coordinates, region: Region): string;
}

export function createRegionTable(): RegionTable {
  const regions: Region[] = [];
  const getRegionIndex = memoize((region: Region) => regions.push(region) - 1, {
    getCacheKey: JSON.stringify,
  });
  return {
    regions,
    packLocation: (coordinates, region) => packLocation(coordinates, getRegionIndex(region)),
  };
}
