import type { Bounds } from '@business-travel/domain/base-map';
import type { AirportMap } from '@business-travel/domain/maps';
import { buildAirportMap } from '@business-travel/routing/airport-builder';
import type { OsmDocument } from '../../ports/osm-source';
import { parseOsmDocument } from './osm/parse-document';

export interface AirportInput {
  document: OsmDocument;
  bounds: Bounds;
}

export default async function buildAirportContent({
  document,
  bounds,
}: AirportInput): Promise<AirportMap | null> {
  return buildAirportMap(await parseOsmDocument(document), bounds);
}
