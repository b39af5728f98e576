import { partition, sortBy, sumBy } from 'es-toolkit';
import * as v from 'valibot';
import { BoundsSchema } from '../base-map';
import type { Coordinates } from '../places';
import { IdSchema } from '../records';
import { InstantSchema } from '../time';
import { findCoveringRegion, RegionPackSchema } from './map-pack';

export const BYTES_PER_MB = 1_000_000;
export const MAX_OFFLINE_AREAS_MB = 500;

export const OfflineAreaSchema = v.object({
  id: v.string(),
  tripId: IdSchema,
  name: v.string(),
  bounds: BoundsSchema,
  sizeMb: v.number(),
  /** A cancelled download returns to `queued`, and keeps its complete files. */
  state: v.picklist(['queued', 'downloading', 'ready', 'failed']),
  createdAt: InstantSchema,
  pack: RegionPackSchema,
});
export type OfflineArea = v.InferOutput<typeof OfflineAreaSchema>;

/** The areas to delete so that `additionalMb` fits under the cap: those of finished trips first, then the oldest. */
export function selectAreasToEvict(
  areas: OfflineArea[],
  additionalMb: number,
  unfinishedTripIds: string[],
): OfflineArea[] {
  const candidates = sortBy(areas, [({ tripId }) => Number(unfinishedTripIds.includes(tripId)), 'createdAt']);
  const evictedAreas: OfflineArea[] = [];
  let totalMb = sumBy(areas, ({ sizeMb }) => sizeMb) + additionalMb;
  for (const area of candidates) {
    if (totalMb <= MAX_OFFLINE_AREAS_MB) break;
    evictedAreas.push(area);
    totalMb -= area.sizeMb;
  }
  return evictedAreas;
}

/** The areas that cover `point`. A pending area is one whose download is running, cancelled or failed. */
export function findAreas(
  areas: OfflineArea[],
  point: Coordinates,
): Record<'readyArea' | 'pendingArea', OfflineArea | undefined> {
  const [readyAreas, pendingAreas] = partition(areas, ({ state }) => state === 'ready');
  return {
    readyArea: findCoveringRegion(readyAreas, point),
    pendingArea: findCoveringRegion(pendingAreas, point),
  };
}
