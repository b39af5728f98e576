import type { Bounds } from '@business-travel/domain/base-map';

/** Unparsed, because parsing belongs in a worker thread. */
export interface OsmDocument {
  format: 'pbf' | 'overpass';
  bytes: Uint8Array;
}

export interface RegionExtent {
  bounds: Bounds;
  outerBounds: Bounds;
}

export const MAX_OSM_DOCUMENT_BYTES: Record<OsmDocument['format'], number> = {
  pbf: 64_000_000,
  overpass: 300_000_000,
};

/** OpenStreetMap data. A document can cover more than was requested, and null means that the source has none. */
export interface OsmSource {
  /** Streets, addresses and places in `bounds`, and main roads in `outerBounds`. */
  fetchRegion(extent: RegionExtent): Promise<OsmDocument | null>;
  fetchAirport(bounds: Bounds): Promise<OsmDocument | null>;
}
