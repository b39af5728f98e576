import { containsBounds, containsPoint } from '@business-travel/domain/base-map';
import { findCoveringRegion, MAX_OUTER_TILE_ZOOM } from '@business-travel/domain/maps';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { MapViewport } from '../../ports/map-view';
import { useAccountServices, useSyncStatus } from '../../services';
import type { BaseMapProps } from '../base-map';
import { getPackFilePath, useMapStorage } from '../offline-maps';

interface TileSource extends Pick<BaseMapProps, 'archivePath' | 'maxTileZoom'> {
  /** Neither the backend nor a downloaded area has tiles for the viewport. */
  isUnavailable: boolean;
}

/** Prefers a downloaded area, and uses the backend's tiles for a viewport that extends beyond it. */
export function useTileSource({
  center,
  zoom,
  bounds,
}: Pick<MapViewport, 'center' | 'zoom'> & Partial<MapViewport>): TileSource {
  const account = useAccountServices();
  const { failure, lastSyncedAt } = useSyncStatus();
  const { data: isReachable } = useQuery({
    queryKey: ['map-status', failure, lastSyncedAt],
    queryFn: () =>
      account.api.sendRequest('map/status', { retry: 0 }).then(
        () => true,
        () => false,
      ),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const packs = (useMapStorage().data?.areas ?? []).flatMap(({ state, pack }) =>
    state === 'ready' && pack.files.tiles ? pack : [],
  );
  const pack =
    findCoveringRegion(packs, center) ?? packs.find(({ outerBounds }) => containsPoint(outerBounds, center));
  if (!pack?.files.tiles) return { isUnavailable: isReachable === false };

  const coveredBounds = Math.floor(zoom) <= MAX_OUTER_TILE_ZOOM ? pack.outerBounds : pack.bounds;
  if (isReachable && bounds && !containsBounds(coveredBounds, bounds)) return { isUnavailable: false };
  return {
    archivePath: getPackFilePath(account, pack.files.tiles),
    maxTileZoom: containsPoint(pack.bounds, center) ? undefined : MAX_OUTER_TILE_ZOOM,
    isUnavailable: false,
  };
}
