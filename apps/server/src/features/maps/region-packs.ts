import { getSquareBounds } from '@business-travel/domain/base-map';
import {
  findCoveringRegion,
  RegionPackSchema,
  type PackStatus,
  type RegionPack,
} from '@business-travel/domain/maps';
import { CoordinatesSchema, type Coordinates } from '@business-travel/domain/places';
import { MINUTE_MS } from '@business-travel/domain/time';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import { defineJob, defineWorkerTask } from '../../jobs';
import { extractTileArchive } from '../base-map';
import { markPackEmpty, publishPack, type PackContext } from './pack-store';
import type { RegionContent, RegionInput } from './region-worker';
import { requestPack } from './request-pack';

/** Region centres lie on a grid, so that travellers to one city share a pack. */
const GRID_CELLS_PER_DEGREE = 50;
const REGION_RADIUS_M = 6000;
const OUTER_RADIUS_M = 35_000;

const buildInWorker = defineWorkerTask<RegionInput, RegionContent | null>({
  moduleUrl: new URL('region-worker.ts', import.meta.url),
  timeoutMs: 10 * MINUTE_MS,
  maxHeapMb: 3072,
});

export async function publishRegion(
  context: PackContext,
  { id, isImported, extent, files }: RegionContent & { id: string; isImported: boolean },
): Promise<void> {
  const { tileStore } = context.adapters;
  const tiles = tileStore && (await extractTileArchive(tileStore, extent));
  await publishPack(context, { id, isImported, extent, files: { ...files, ...(tiles && { tiles }) } });
}

export const buildRegionJob = defineJob(
  {
    name: 'build-region-pack',
    queueName: 'region-builds',
    payloadSchema: v.object({ id: v.string(), center: CoordinatesSchema }),
    maxAttemptCount: 7,
  },
  async (context, { id, center }) => {
    const extent = {
      bounds: getSquareBounds(center, REGION_RADIUS_M),
      outerBounds: getSquareBounds(center, OUTER_RADIUS_M),
    };
    const document = await context.adapters.osmSource?.fetchRegion(extent);
    const content = document && (await buildInWorker({ document, extent }));
    if (content) await publishRegion(context, { ...content, id, isImported: false });
    else await markPackEmpty(context, id);
  },
);

async function findImportedRegion(
  { database }: PackContext,
  point: Coordinates,
): Promise<RegionPack | undefined> {
  const rows = await database
    .selectFrom('mapPacks')
    .select('manifest')
    .where('isImported', '=', true)
    .where(sql<boolean>`manifest ? 'bounds'`)
    .execute();
  return findCoveringRegion(
    rows.map(({ manifest }) => v.parse(RegionPackSchema, manifest)),
    point,
  );
}

/** An imported region that covers `point`, or else the grid region around it. */
export async function requestRegion(
  context: ServerContext,
  userId: string,
  point: Coordinates,
): Promise<PackStatus<RegionPack>> {
  const importedPack = await findImportedRegion(context, point);
  if (importedPack) return { pack: importedPack, isPreparing: false };
  const row = Math.round(point.lat * GRID_CELLS_PER_DEGREE);
  const column = Math.round(point.lng * GRID_CELLS_PER_DEGREE);
  const id = `grid_${row}_${column}`;
  const center = { lat: row / GRID_CELLS_PER_DEGREE, lng: column / GRID_CELLS_PER_DEGREE };
  return requestPack(context, {
    userId,
    id,
    packSchema: RegionPackSchema,
    job: buildRegionJob,
    payload: { id, center },
  });
}
