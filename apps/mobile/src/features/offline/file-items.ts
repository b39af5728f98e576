import { listTripCities } from '@business-travel/domain/guides';
import { getPackSizeBytes } from '@business-travel/domain/maps';
import type { Coordinates } from '@business-travel/domain/places';
import type { TripPlan } from '@business-travel/domain/trips';
import { findBundledGuide } from '@business-travel/reference-data/guides';
import { uniqBy } from 'es-toolkit';
import type { AccountServices } from '../../services';
import { getCityKey, listStoredGuides, type StoredGuide } from '../guides';
import { getTripMaps, readMapStorage, type MapStorage } from '../offline-maps';
import { downloadRecords, type DownloadRecord } from './download-records';
import type { ItemKind, OfflineItem } from './offline-item';

export interface FileInventory {
  maps: MapStorage;
  guides: StoredGuide[];
  records: Record<string, DownloadRecord>;
}

export async function readFileInventory(account: AccountServices): Promise<FileInventory> {
  const [maps, guides, records] = await Promise.all([
    readMapStorage(account),
    listStoredGuides(account),
    downloadRecords.readValue(account.database),
  ]);
  return { maps, guides, records };
}

export function getAreaKey({ lat, lng }: Coordinates): string {
  return `${lat},${lng}`;
}

/** The guides, airport maps and map areas of `plan`. */
export function listFileItems({ maps, guides, records }: FileInventory, plan: TripPlan): OfflineItem[] {
  function createItem(kind: ItemKind, key: string, storedBytes: number | null): OfflineItem {
    if (storedBytes !== null) return { kind, state: 'ready', sizeBytes: storedBytes };
    const { state = 'available', sizeBytes = 0 } = records[plan.trip.id]?.remoteStatuses[key] ?? {};
    return { kind, state: state === 'available' ? 'missing' : state, sizeBytes };
  }

  const { areas, airports } = getTripMaps(maps, plan);
  return [
    ...listTripCities(plan).map((city) => {
      const stored = guides.find(({ cityKey }) => cityKey === getCityKey(city));
      return createItem('guides', getCityKey(city), stored?.sizeBytes ?? (findBundledGuide(city) ? 0 : null));
    }),
    ...airports.map(({ airport, pack }) => createItem('airports', airport, pack && getPackSizeBytes(pack))),
    ...uniqBy(areas, ({ anchor, area }) => area ?? anchor).map(({ anchor, area }) =>
      createItem('areas', getAreaKey(anchor), area?.state === 'ready' ? getPackSizeBytes(area.pack) : null),
    ),
  ];
}

export async function fetchFileItems(account: AccountServices, plan: TripPlan): Promise<OfflineItem[]> {
  return listFileItems(await readFileInventory(account), plan);
}
