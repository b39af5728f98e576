import {
  BYTES_PER_MB,
  getPackSizeBytes,
  listPackFiles,
  MAX_OFFLINE_AREAS_MB,
  selectAreasToEvict,
  type OfflineArea,
  type RegionPack,
} from '@business-travel/domain/maps';
import { tripsTable } from '@business-travel/domain/trips';
import { Q } from '@nozbe/watermelondb';
import { useStore } from 'zustand';
import { listRecords } from '../../database';
import { getDeviceDate } from '../../device-time';
import { FileTooLargeError } from '../../files';
import { createFormatter } from '../../i18n';
import type { AccountServices } from '../../services';
import { activeDownloadsStore, readMapStorage, updateMapStorage } from './map-storage';
import { downloadPackFiles, downloadSharedAssets } from './pack-files';

export interface AreaRequest {
  tripId: string;
  name: string;
  pack: RegionPack;
  /** A download that the user did not start is skipped at the cap, instead of asking. */
  isAutomatic?: boolean;
}

const MAX_OFFLINE_AREAS_BYTES = MAX_OFFLINE_AREAS_MB * BYTES_PER_MB;

export function useDownloadedFraction({ id, pack }: OfflineArea): number {
  return useStore(
    activeDownloadsStore,
    (downloads) => (downloads[id]?.downloadedBytes ?? 0) / getPackSizeBytes(pack),
  );
}

export function cancelAreaDownload(areaId: string): void {
  activeDownloadsStore.getState()[areaId]?.controller.abort();
}

export function deleteAreas(account: AccountServices, areaIds: string[]): Promise<void> {
  areaIds.forEach(cancelAreaDownload);
  return updateMapStorage(account, ({ areas }) => ({
    areas: areas.filter(({ id }) => !areaIds.includes(id)),
  }));
}

/** Asks before deleting other areas. Resolves to false when the area would exceed the cap. */
async function enforceStorageCap(
  account: AccountServices,
  area: OfflineArea,
  isAutomatic: boolean,
): Promise<boolean> {
  const { adapters, database, i18n } = account;
  const otherAreas = (await readMapStorage(account)).areas.filter(({ pack }) => pack.id !== area.pack.id);
  const unfinishedTrips = await listRecords(
    database,
    tripsTable,
    Q.where('endDate', Q.gte(getDeviceDate(adapters.clock.now()))),
  );
  const evictedAreas = selectAreasToEvict(
    otherAreas,
    area.sizeMb,
    unfinishedTrips.map(({ id }) => id),
  );
  if (evictedAreas.length === 0) return true;
  if (isAutomatic) return false;

  const { formatFileSize } = createFormatter(i18n, adapters.clock);
  const isConfirmed = await adapters.dialogs.requestConfirmation({
    title: i18n.t('maps:area.capTitle'),
    message: i18n.t('maps:area.capMessage', {
      limit: formatFileSize(MAX_OFFLINE_AREAS_BYTES),
      areas: evictedAreas
        .map(({ name, sizeMb }) => `${name} (${formatFileSize(sizeMb * BYTES_PER_MB)})`)
        .join(', '),
    }),
    confirmLabel: i18n.t('common:actions.delete'),
    cancelLabel: i18n.t('common:actions.cancel'),
    isDestructive: true,
  });
  if (isConfirmed)
    await deleteAreas(
      account,
      evictedAreas.map(({ id }) => id),
    );
  return isConfirmed;
}

/** A ready area replaces the older versions of its region, which stay usable until then. */
async function finishDownload(
  account: AccountServices,
  area: OfflineArea,
  state: OfflineArea['state'],
): Promise<void> {
  if (account.closeSignal.aborted) return;
  await updateMapStorage(account, ({ areas }) => ({
    areas: areas
      .filter(({ id, pack }) => id === area.id || state !== 'ready' || pack.id !== area.pack.id)
      .map((stored) => (stored.id === area.id ? { ...stored, state } : stored)),
  }));
}

async function transferArea(
  account: AccountServices,
  area: OfflineArea,
  controller: AbortController,
): Promise<void> {
  const { signal } = controller;
  await updateMapStorage(account, ({ areas }) => ({
    areas: [
      ...areas.filter(
        ({ id, pack, state }) => id !== area.id && (pack.id !== area.pack.id || state === 'ready'),
      ),
      area,
    ],
  }));
  try {
    await downloadSharedAssets(account, signal);
    await downloadPackFiles(account, area.pack.id, listPackFiles(area.pack), {
      signal,
      onProgress: (downloadedBytes) =>
        activeDownloadsStore.setState({ [area.id]: { controller, downloadedBytes } }),
    });
    await finishDownload(account, area, 'ready');
  } catch (error) {
    await finishDownload(account, area, signal.aborted ? 'queued' : 'failed');
    if (!signal.aborted) throw error;
  }
}

/** Starts or resumes a download. It resolves when the area is ready, cancelled or declined, and rejects when it fails. */
export async function downloadArea(
  account: AccountServices,
  { tripId, name, pack, isAutomatic = false }: AreaRequest,
): Promise<void> {
  const id = `${pack.id}/${pack.version}`;
  const sizeBytes = getPackSizeBytes(pack);
  if (sizeBytes > MAX_OFFLINE_AREAS_BYTES) throw new FileTooLargeError(sizeBytes, MAX_OFFLINE_AREAS_BYTES);
  if (activeDownloadsStore.getState()[id]) return;

  const createdAt = account.adapters.clock.now();
  const area: OfflineArea = {
    id,
    tripId,
    name,
    bounds: pack.bounds,
    sizeMb: sizeBytes / BYTES_PER_MB,
    state: 'downloading',
    createdAt,
    pack,
  };
  const controller = new AbortController();
  activeDownloadsStore.setState({ [id]: { controller, downloadedBytes: 0 } });
  try {
    if (await enforceStorageCap(account, area, isAutomatic)) await transferArea(account, area, controller);
  } finally {
    activeDownloadsStore.setState({ [id]: undefined });
  }
}
