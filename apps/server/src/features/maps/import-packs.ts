import type { Bounds } from '@business-travel/domain/base-map';
import { splitSearchTerms } from '@business-travel/domain/text';
import { OperatorError } from '../../operator-error';
import type { OsmSource } from '../../ports/osm-source';
import { getAirportBounds, publishAirport } from './airport-packs';
import buildAirportContent from './airport-worker';
import type { ProgressListener } from './osm/parse-document';
import type { PackContext } from './pack-store';
import { publishRegion } from './region-packs';
import buildRegionContent from './region-worker';

// An import runs in the command's own process, so it needs no worker thread.

const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

/** Makes one region of everything in `source`. Importing `name` again replaces it. */
export async function importRegion(
  context: PackContext,
  source: OsmSource,
  name: string,
  onProgress: ProgressListener,
): Promise<void> {
  const slug = splitSearchTerms(name).join('-');
  if (!/^[a-z\d-]{1,60}$/.test(slug))
    throw new OperatorError(`name (${name}) must have 1 to 60 Latin letters or digits`);
  const document = await source.fetchRegion({ bounds: WORLD_BOUNDS, outerBounds: WORLD_BOUNDS });
  const content = document && (await buildRegionContent({ document, extent: null }, onProgress));
  if (!content) throw new OperatorError('The extract has no streets');
  onProgress(
    context.adapters.tileStore ? 'Extracting tiles' : 'Skipping tiles, because TILE_ARCHIVE is not set',
  );
  await publishRegion(context, { ...content, id: `city_${slug}`, isImported: true });
  onProgress(`Imported ${name}`);
}

export async function importAirport(
  context: PackContext,
  source: OsmSource,
  airport: string,
  onProgress: ProgressListener,
): Promise<void> {
  const bounds = getAirportBounds(airport);
  onProgress('Reading the extract');
  const document = await source.fetchAirport(bounds);
  const airportMap = document && (await buildAirportContent({ document, bounds }));
  if (!airportMap) throw new OperatorError(`The extract has no terminal or gate near airport (${airport})`);
  await publishAirport(context, { airport, airportMap, isImported: true });
  const { terminals, places, walkways } = airportMap;
  onProgress(
    `Imported ${airport}: ${terminals.length} terminals, ${places.length} places, ${walkways.length} walkways`,
  );
}
