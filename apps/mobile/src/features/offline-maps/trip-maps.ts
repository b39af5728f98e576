import {
  findAreas,
  findCoveringRegion,
  getPackSizeBytes,
  listMapAnchors,
  listTripAirports,
  type MapAnchor,
  type OfflineArea,
} from '@business-travel/domain/maps';
import type { TripPlan } from '@business-travel/domain/trips';
import { compact, difference, sumBy, uniq } from 'es-toolkit';
import type { AccountServices } from '../../services';
import { deleteAirportPack } from './airport-packs';
import { deleteAreas, downloadArea, type AreaRequest } from './area-downloads';
import { readMapStorage, type MapStorage, type StoredAirportPack } from './map-storage';
import { fetchRegionStatus } from './pack-status';

/** What a trip needs, and what the phone has of it. `area` and `pack` are null before a download. */
export interface TripMaps {
  areas: { anchor: MapAnchor; area: OfflineArea | null }[];
  airports: { airport: string; pack: StoredAirportPack | null }[];
  /** The size of the ready areas and the airport packs. */
  sizeBytes: number;
}

export function getTripMaps(storage: MapStorage, plan: TripPlan): TripMaps {
  const areas = listMapAnchors(plan).map((anchor) => {
    const { readyArea, pendingArea } = findAreas(storage.areas, anchor);
    return { anchor, area: readyArea ?? pendingArea ?? null };
  });
  const airports = listTripAirports(plan).map((airport) => ({
    airport,
    pack: storage.airportPacks.find((pack) => pack.airport === airport) ?? null,
  }));
  const packs = [
    ...areas.map(({ area }) => area?.state === 'ready' && area.pack),
    ...airports.map(({ pack }) => pack),
  ];
  return { areas, airports, sizeBytes: sumBy(uniq(compact(packs)), getPackSizeBytes) };
}

/** Omits the regions that the server is still preparing, or has no data for. */
async function listMissingAreas(account: AccountServices, plan: TripPlan): Promise<AreaRequest[]> {
  const requests: AreaRequest[] = [];
  for (const { anchor, area } of getTripMaps(await readMapStorage(account), plan).areas) {
    if (
      area?.state === 'ready' ||
      findCoveringRegion(
        requests.map(({ pack }) => pack),
        anchor,
      )
    )
      continue;
    const { pack } = await fetchRegionStatus(account, anchor);
    if (pack) requests.push({ tripId: plan.trip.id, name: anchor.name, pack });
  }
  return requests;
}

export async function downloadTripAreas(
  account: AccountServices,
  plan: TripPlan,
  options: Pick<AreaRequest, 'isAutomatic'> = {},
): Promise<void> {
  for (const request of await listMissingAreas(account, plan))
    await downloadArea(account, { ...request, ...options });
}

/** Deletes the areas and airport packs of `plan`, except those that `retainedPlans` also use. */
export async function freeTripMaps(
  account: AccountServices,
  plan: TripPlan,
  retainedPlans: TripPlan[],
): Promise<void> {
  const storage = await readMapStorage(account);
  const listAreaIds = (tripPlan: TripPlan): string[] =>
    compact(getTripMaps(storage, tripPlan).areas.map(({ area }) => area?.id));
  await deleteAreas(account, difference(listAreaIds(plan), retainedPlans.flatMap(listAreaIds)));
  for (const airport of difference(listTripAirports(plan), retainedPlans.flatMap(listTripAirports))) {
    await deleteAirportPack(account, airport);
  }
}
