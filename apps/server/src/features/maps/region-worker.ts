import { getBounds } from '@business-travel/domain/base-map';
import { getDistanceM } from '@business-travel/domain/places';
import { encodeGraph } from '@business-travel/routing/graph';
import { buildGraph } from '@business-travel/routing/graph-builder';
import { clipExtract, type OsmExtract } from '@business-travel/routing/osm';
import { buildPlaceIndex } from '@business-travel/routing/place-index';
import { OperatorError } from '../../operator-error';
import type { OsmDocument, RegionExtent } from '../../ports/osm-source';
import { parseOsmDocument, type ProgressListener } from './osm/parse-document';

export interface RegionInput {
  document: OsmDocument;
  /** Null to take the extent of the document's streets. */
  extent: RegionExtent | null;
}

export interface RegionContent {
  extent: RegionExtent;
  files: Record<'foot' | 'car' | 'places', Uint8Array>;
}

const MAX_REGION_DIAGONAL_KM = 150;

function measureExtent({ ways }: OsmExtract): RegionExtent {
  const bounds = getBounds(ways.filter(({ tags }) => tags.highway).flatMap(({ positions }) => positions));
  const [west, south, east, north] = bounds;
  const diagonalKm = Math.round(getDistanceM({ lat: south, lng: west }, { lat: north, lng: east }) / 1000);
  if (diagonalKm > MAX_REGION_DIAGONAL_KM) {
    throw new OperatorError(
      `The extract is ${diagonalKm} km across, and the limit is ${MAX_REGION_DIAGONAL_KM} km`,
    );
  }
  return { bounds, outerBounds: bounds };
}

/** Resolves to null when the document has no streets. */
export default async function buildRegionContent(
  input: RegionInput,
  onProgress?: ProgressListener,
): Promise<RegionContent | null> {
  const extract = await parseOsmDocument(input.document, onProgress);
  if (!extract.ways.some(({ tags }) => tags.highway)) return null;
  const extent = input.extent ?? measureExtent(extract);
  const innerExtract = clipExtract(extract, extent.bounds);
  onProgress?.('Building the walking graph');
  const foot = encodeGraph(buildGraph(innerExtract, 'foot'));
  onProgress?.('Building the driving graph');
  const car = encodeGraph(buildGraph(clipExtract(extract, extent.outerBounds), 'car'));
  onProgress?.('Building the search index');
  return { extent, files: { foot, car, places: buildPlaceIndex(innerExtract) } };
}
