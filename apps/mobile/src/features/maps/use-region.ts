import { containsPoint } from '@business-travel/domain/base-map';
import { findAreas, type OfflineArea, type RegionPack } from '@business-travel/domain/maps';
import type { Coordinates } from '@business-travel/domain/places';
import { useQuery } from '@tanstack/react-query';
import { useAccountServices, useSyncStatus } from '../../services';
import { fetchRegionStatus, getPollInterval, useMapStorage } from '../offline-maps';

export interface Region {
  /** The pack to route with, if there is one. */
  pack: RegionPack | null;
  serverPack: RegionPack | null;
  readyArea: OfflineArea | undefined;
  /** A download that is running, cancelled or failed. */
  pendingArea: OfflineArea | undefined;
  /** Why `serverPack` is null. */
  serverState: 'loading' | 'preparing' | 'unavailable' | 'unreachable';
  retryRequest: () => void;
}

/** What the phone and the server have of the region around `anchor`. */
export function useRegion(anchor: Coordinates): Region {
  const account = useAccountServices();
  const storage = useMapStorage().data;
  const {
    data: status,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['map-region', anchor.lat, anchor.lng, useSyncStatus().failure],
    queryFn: () => fetchRegionStatus(account, anchor),
    refetchInterval: ({ state }) => getPollInterval(state.data),
    gcTime: 0,
  });

  function getServerState(): Region['serverState'] {
    if (isError) return 'unreachable';
    if (!status) return 'loading';
    return status.isPreparing ? 'preparing' : 'unavailable';
  }

  const areas = findAreas(storage?.areas ?? [], anchor);
  const serverPack = (storage && status?.pack) ?? null;
  const cachedPack =
    storage?.cachedRegion && containsPoint(storage.cachedRegion.bounds, anchor) ? storage.cachedRegion : null;
  return {
    ...areas,
    pack: areas.readyArea?.pack ?? serverPack ?? cachedPack,
    serverPack,
    serverState: storage ? getServerState() : 'loading',
    retryRequest: () => void refetch(),
  };
}
