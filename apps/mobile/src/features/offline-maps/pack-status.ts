import { RegionStatusSchema, type PackStatus, type RegionPack } from '@business-travel/domain/maps';
import type { Coordinates } from '@business-travel/domain/places';
import { SECOND_MS } from '@business-travel/domain/time';
import type { AccountServices } from '../../services';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

export function fetchRegionStatus(
  { api }: AccountServices,
  { lat, lng }: Coordinates,
): Promise<PackStatus<RegionPack>> {
  return api.requestJson('map/region', RegionStatusSchema, { searchParams: { lat, lng } });
}

/** The `refetchInterval` of a query that waits for the server to prepare a pack. */
export function getPollInterval(status: PackStatus<unknown> | undefined): number | false {
  return status?.isPreparing && !status.pack ? POLL_INTERVAL_MS : false;
}
