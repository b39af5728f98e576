import type { AirportMap } from '@business-travel/domain/maps';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useAccountServices, useSyncStatus } from '../../services';
import { downloadAirportPack, getPollInterval, readAirportMap, useMapStorage } from '../offline-maps';

export type AirportMapState =
  | { status: 'ready'; airportMap: AirportMap }
  | { status: 'loading' | 'preparing' | 'unavailable' }
  | { status: 'error'; error: Error; retryLoading: () => void };

/** Shows the cached pack at once, and replaces it when the server has a newer one. */
export function useAirportMap(airport: string): AirportMapState {
  const account = useAccountServices();
  const storageQuery = useMapStorage();
  const storedPack = storageQuery.data?.airportPacks.find((pack) => pack.airport === airport);
  const downloadQuery = useQuery({
    queryKey: ['airport-pack', airport, useSyncStatus().failure],
    queryFn: () => downloadAirportPack(account, airport),
    refetchInterval: ({ state }) => getPollInterval(state.data),
    gcTime: 0,
  });
  const mapQuery = useQuery({
    queryKey: ['airport-map', storedPack?.files.geojson.sha256],
    queryFn: storedPack ? () => readAirportMap(account, storedPack) : skipToken,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });

  if (mapQuery.data) return { status: 'ready', airportMap: mapQuery.data };
  const failedQuery = [storageQuery, storedPack ? mapQuery : downloadQuery].find(({ isError }) => isError);
  if (failedQuery?.error)
    return { status: 'error', error: failedQuery.error, retryLoading: () => void failedQuery.refetch() };
  if (storedPack || !downloadQuery.data || downloadQuery.data.pack) return { status: 'loading' };
  return { status: downloadQuery.data.isPreparing ? 'preparing' : 'unavailable' };
}
