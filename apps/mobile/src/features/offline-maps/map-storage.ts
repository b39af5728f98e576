import type { MapFile } from '@business-travel/domain/base-map';
import {
  AirportPackSchema,
  listPackFiles,
  OfflineAreaSchema,
  RegionPackSchema,
  type OfflineArea,
  type RegionPack,
} from '@business-travel/domain/maps';
import { InstantSchema } from '@business-travel/domain/time';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { differenceBy } from 'es-toolkit';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { defineLocalValue } from '../../database';
import { fileRevisionStore, notifyFilesChanged } from '../../files';
import { useAccountServices, type AccountServices } from '../../services';
import { hasMapAssets } from '../base-map';
import { getPackFilePath, listStoredChecksums } from './pack-files';

const StoredAirportPackSchema = v.object({
  ...AirportPackSchema.entries,
  airport: v.string(),
  downloadedAt: InstantSchema,
});
export type StoredAirportPack = v.InferOutput<typeof StoredAirportPackSchema>;

const MapStorageSchema = v.object({
  areas: v.array(OfflineAreaSchema),
  airportPacks: v.array(StoredAirportPackSchema),
  /** The last region whose graphs were fetched for directions without downloading its area. */
  cachedRegion: v.nullable(RegionPackSchema),
});
export type MapStorage = v.InferOutput<typeof MapStorageSchema>;

const storedMaps = defineLocalValue('maps', MapStorageSchema, {
  areas: [],
  airportPacks: [],
  cachedRegion: null,
});

interface ActiveDownload {
  controller: AbortController;
  downloadedBytes: number;
}

/** The downloads that are running in this process, by area id. */
export const activeDownloadsStore = createStore<Partial<Record<string, ActiveDownload>>>(() => ({}));

export function listGraphFiles(pack: RegionPack | null): MapFile[] {
  return pack ? [pack.files.foot, pack.files.car] : [];
}

function listReferencedFiles({ areas, airportPacks, cachedRegion }: MapStorage): MapFile[] {
  return [...areas.map(({ pack }) => pack), ...airportPacks]
    .flatMap(listPackFiles)
    .concat(listGraphFiles(cachedRegion));
}

/** Applies the changes, and deletes the files that nothing refers to any more. */
export async function updateMapStorage(
  account: AccountServices,
  getChanges: (storage: MapStorage) => Partial<MapStorage>,
): Promise<void> {
  let unusedFiles: MapFile[] = [];
  await storedMaps.updateValue(account.database, (storage) => {
    const nextStorage = { ...storage, ...getChanges(storage) };
    unusedFiles = differenceBy(
      listReferencedFiles(storage),
      listReferencedFiles(nextStorage),
      ({ sha256 }) => sha256,
    );
    return nextStorage;
  });
  for (const file of unusedFiles) await account.adapters.fileStore.deleteFile(getPackFilePath(account, file));
  notifyFilesChanged();
}

/** The records as the disk confirms them: a ready area without its files has failed, and an interrupted one is queued. */
export async function readMapStorage(account: AccountServices): Promise<MapStorage> {
  const { areas, airportPacks, cachedRegion } = await storedMaps.readValue(account.database);
  const [checksums, hasAssets] = await Promise.all([listStoredChecksums(account), hasMapAssets(account)]);
  const areStored = (files: MapFile[]): boolean => files.every(({ sha256 }) => checksums.has(sha256));

  function getActualState({ id, state, pack }: OfflineArea): OfflineArea['state'] {
    if (state === 'downloading' && !activeDownloadsStore.getState()[id]) return 'queued';
    return state === 'ready' && !(hasAssets && areStored(listPackFiles(pack))) ? 'failed' : state;
  }

  return {
    areas: areas.map((area) => ({ ...area, state: getActualState(area) })),
    airportPacks: airportPacks.filter((pack) => hasAssets && areStored(listPackFiles(pack))),
    cachedRegion: areStored(listGraphFiles(cachedRegion)) ? cachedRegion : null,
  };
}

export function useMapStorage(): UseQueryResult<MapStorage> {
  const account = useAccountServices();
  return useQuery({
    queryKey: ['map-storage', useStore(fileRevisionStore)],
    queryFn: () => readMapStorage(account),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
