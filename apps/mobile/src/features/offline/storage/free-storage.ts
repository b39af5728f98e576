import { listTripCities } from '@business-travel/domain/guides';
import { getPackSizeBytes, listTripAirports, type OfflineArea } from '@business-travel/domain/maps';
import type { TripPlan } from '@business-travel/domain/trips';
import { difference, sumBy } from 'es-toolkit';
import type { AccountServices } from '../../../services';
import { freeDocumentFiles, listTripDocuments } from '../../documents';
import { deleteGuides, getCityKey, type StoredGuide } from '../../guides';
import {
  deleteAirportPack,
  deleteAreas,
  freeTripMaps,
  getTripMaps,
  type StoredAirportPack,
} from '../../offline-maps';
import { fetchRecentTripPlans } from '../../trips';
import { deleteDownloadRecords, updateDownloadRecord } from '../download-records';
import { isDownloadDue } from '../download-schedule';
import { readFileInventory, type FileInventory } from '../file-items';

/** The downloads that no trip uses, such as those of a deleted trip. */
export interface UnusedFiles {
  areas: OfflineArea[];
  airportPacks: StoredAirportPack[];
  guides: StoredGuide[];
  sizeBytes: number;
}

function listCityKeys(plan: TripPlan): string[] {
  return listTripCities(plan).map(getCityKey);
}

/** Deletes the downloads of `plan`, except those that another downloaded, unfinished trip uses. */
export async function freeTripStorage(account: AccountServices, plan: TripPlan): Promise<void> {
  const { database, adapters } = account;
  const tripId = plan.trip.id;
  // A trip that is not due yet keeps its automatic download before departure.
  if (isDownloadDue(plan, adapters.clock.now()))
    await updateDownloadRecord(database, tripId, () => ({ mode: 'paused' }));
  else await deleteDownloadRecords(database, [tripId]);

  const { guides, records } = await readFileInventory(account);
  const retainedPlans = (await fetchRecentTripPlans(database)).filter(
    ({ trip }) => trip.id in records && records[trip.id]?.mode !== 'paused',
  );
  const cityKeys = difference(listCityKeys(plan), retainedPlans.flatMap(listCityKeys));
  const documents = await listTripDocuments(database, tripId);
  await freeDocumentFiles(
    account,
    documents.filter((document) => document.tripId === tripId),
  );
  await deleteGuides(
    account,
    guides.filter(({ cityKey }) => cityKeys.includes(cityKey)),
  );
  await freeTripMaps(account, plan, retainedPlans);
}

export function findUnusedFiles(inventory: FileInventory, plans: TripPlan[]): UnusedFiles {
  const usedAreas = new Set(
    plans.flatMap((plan) => getTripMaps(inventory.maps, plan).areas.map(({ area }) => area)),
  );
  const usedAirports = new Set(plans.flatMap(listTripAirports));
  const usedCityKeys = new Set(plans.flatMap(listCityKeys));
  const areas = inventory.maps.areas.filter((area) => !usedAreas.has(area));
  const airportPacks = inventory.maps.airportPacks.filter(({ airport }) => !usedAirports.has(airport));
  const guides = inventory.guides.filter(({ cityKey }) => !usedCityKeys.has(cityKey));
  const sizeBytes =
    sumBy([...areas.map(({ pack }) => pack), ...airportPacks], getPackSizeBytes) +
    sumBy(guides, (guide) => guide.sizeBytes);
  return { areas, airportPacks, guides, sizeBytes };
}

export async function deleteUnusedFiles(
  account: AccountServices,
  { areas, airportPacks, guides }: UnusedFiles,
): Promise<void> {
  await deleteAreas(
    account,
    areas.map(({ id }) => id),
  );
  for (const { airport } of airportPacks) await deleteAirportPack(account, airport);
  await deleteGuides(account, guides);
}
