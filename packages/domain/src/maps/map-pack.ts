import { compact, minBy, sumBy } from 'es-toolkit';
import * as v from 'valibot';
import {
  BoundsSchema,
  containsPoint,
  getCenter,
  MapFileSchema,
  type Bounds,
  type MapFile,
} from '../base-map';
import { getDistanceM, type Coordinates } from '../places';

/** A region's archive has tiles up to this zoom level in `outerBounds`, and all levels in `bounds`. */
export const MAX_OUTER_TILE_ZOOM = 12;

const PACK_ENTRIES = { id: v.string(), version: v.number() };

/** The manifest of a city region. It has every street in `bounds`, and the main roads in `outerBounds`. */
export const RegionPackSchema = v.object({
  ...PACK_ENTRIES,
  bounds: BoundsSchema,
  outerBounds: BoundsSchema,
  files: v.object({
    foot: MapFileSchema,
    car: MapFileSchema,
    places: MapFileSchema,
    /** Absent when the server has no tile store. */
    tiles: v.optional(MapFileSchema),
  }),
});
export type RegionPack = v.InferOutput<typeof RegionPackSchema>;

export const AirportPackSchema = v.object({ ...PACK_ENTRIES, files: v.object({ geojson: MapFileSchema }) });
export type AirportPack = v.InferOutput<typeof AirportPackSchema>;

/** `pack` is null while the server prepares it, and when the server has no data for it. */
export interface PackStatus<TPack> {
  pack: TPack | null;
  isPreparing: boolean;
}
export const RegionStatusSchema = v.object({ pack: v.nullable(RegionPackSchema), isPreparing: v.boolean() });
export const AirportStatusSchema = v.object({
  pack: v.nullable(AirportPackSchema),
  isPreparing: v.boolean(),
});

export function listPackFiles(pack: { files: Partial<Record<string, MapFile>> }): MapFile[] {
  return compact(Object.values(pack.files));
}

export function getPackSizeBytes(pack: RegionPack | AirportPack): number {
  return sumBy(listPackFiles(pack), ({ sizeBytes }) => sizeBytes);
}

/** Of the regions that contain `point`, the one in which it is most central. */
export function findCoveringRegion<TRegion extends { bounds: Bounds }>(
  regions: TRegion[],
  point: Coordinates,
): TRegion | undefined {
  return minBy(
    regions.filter(({ bounds }) => containsPoint(bounds, point)),
    ({ bounds }) => getDistanceM(getCenter(bounds), point),
  );
}
