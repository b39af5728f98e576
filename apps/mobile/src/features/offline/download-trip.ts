import { listTripCities, type GuideState } from '@business-travel/domain/guides';
import {
  getPackSizeBytes,
  listTripAirports,
  type AirportPack,
  type PackStatus,
  type RegionPack,
} from '@business-travel/domain/maps';
import type { City } from '@business-travel/domain/places';
import { SECOND_MS } from '@business-travel/domain/time';
import type { TripPlan } from '@business-travel/domain/trips';
import { delay } from 'es-toolkit';
import { createStore } from 'zustand';
import type { AccountServices } from '../../services';
import { downloadDocuments, listTripDocuments } from '../documents';
import { downloadGuide, getCityKey } from '../guides';
import {
  downloadAirportPack,
  downloadTripAreas,
  fetchRegionStatus,
  getTripMaps,
  readMapStorage,
} from '../offline-maps';
import { updateDownloadRecord, type RemoteStatus } from './download-records';
import { fetchFileItems, getAreaKey, listFileItems, readFileInventory } from './file-items';
import { isPending } from './offline-item';

/** `automatic` skips an area at the storage cap, where `interactive` asks. */
type AreaPolicy = 'skip' | 'automatic' | 'interactive';

const POLL_INTERVAL_MS = 3 * SECOND_MS;
const MAX_POLL_COUNT = 40;
const REMOTE_GUIDE_STATES: Record<GuideState, RemoteStatus['state']> = {
  ready: 'available',
  failed: 'available',
  preparing: 'preparing',
  not_found: 'unavailable',
  unavailable: 'unavailable',
};

/** The number of attempts that are running in this process, by trip id. */
export const activeTripsStore = createStore<Partial<Record<string, number>>>(() => ({}));

function changeActiveCount(tripId: string, delta: number): void {
  activeTripsStore.setState((counts) => ({ [tripId]: (counts[tripId] ?? 0) + delta }));
}

function toRemoteStatus({ pack, isPreparing }: PackStatus<AirportPack | RegionPack>): RemoteStatus {
  if (pack) return { state: 'available', sizeBytes: getPackSizeBytes(pack) };
  return { state: isPreparing ? 'preparing' : 'unavailable', sizeBytes: 0 };
}

/** The small downloads are first. */
function listDownloadSteps(
  account: AccountServices,
  plan: TripPlan,
  areaPolicy: AreaPolicy,
): (() => Promise<void>)[] {
  function saveStatus(key: string, status: RemoteStatus): Promise<void> {
    return updateDownloadRecord(account.database, plan.trip.id, ({ remoteStatuses }) => ({
      remoteStatuses: { ...remoteStatuses, [key]: status },
    }));
  }

  async function downloadCityGuide(city: City): Promise<void> {
    await saveStatus(getCityKey(city), {
      state: REMOTE_GUIDE_STATES[await downloadGuide(account, city)],
      sizeBytes: 0,
    });
  }

  async function downloadAirport(airport: string): Promise<void> {
    await saveStatus(airport, toRemoteStatus(await downloadAirportPack(account, airport)));
  }

  async function downloadAreas(): Promise<void> {
    for (const { anchor, area } of getTripMaps(await readMapStorage(account), plan).areas) {
      if (area?.state !== 'ready')
        await saveStatus(getAreaKey(anchor), toRemoteStatus(await fetchRegionStatus(account, anchor)));
    }
    if (areaPolicy !== 'skip')
      await downloadTripAreas(account, plan, { isAutomatic: areaPolicy === 'automatic' });
  }

  return [
    async () => downloadDocuments(account, await listTripDocuments(account.database, plan.trip.id)),
    ...listTripCities(plan).map((city) => () => downloadCityGuide(city)),
    ...listTripAirports(plan).map((airport) => () => downloadAirport(airport)),
    downloadAreas,
  ];
}

/** Makes one attempt at every file of `plan`. It tries all steps before it rejects with the first error. */
export async function downloadTrip(
  account: AccountServices,
  plan: TripPlan,
  areaPolicy: AreaPolicy,
): Promise<void> {
  const { database, adapters, closeSignal } = account;
  const tripId = plan.trip.id;
  await updateDownloadRecord(database, tripId, ({ attemptCount }) => ({
    attemptCount: attemptCount + 1,
    attemptedAt: adapters.clock.now(),
  }));
  const errors: unknown[] = [];
  changeActiveCount(tripId, 1);
  for (const runStep of listDownloadSteps(account, plan, areaPolicy)) {
    if (!closeSignal.aborted) await runStep().catch((error: unknown) => errors.push(error));
  }
  changeActiveCount(tripId, -1);
  if (closeSignal.aborted) return;
  if (!(await fetchFileItems(account, plan)).some(isPending)) {
    await updateDownloadRecord(database, tripId, () => ({ mode: 'automatic', attemptCount: 0 }));
  }
  if (errors.length > 0) throw errors[0];
}

async function isAwaitingBackend(account: AccountServices, plan: TripPlan): Promise<boolean> {
  if (account.closeSignal.aborted) return false;
  const inventory = await readFileInventory(account);
  const isRequested = inventory.records[plan.trip.id]?.mode === 'requested';
  return isRequested && listFileItems(inventory, plan).some(({ state }) => state === 'preparing');
}

/** Downloads everything now, also over mobile data, and waits a while for what the backend is preparing. */
export async function requestTripDownload(account: AccountServices, plan: TripPlan): Promise<void> {
  const { database, adapters, syncEngine } = account;
  const tripId = plan.trip.id;
  // `attemptedAt` keeps the automatic download from starting after this sync.
  await updateDownloadRecord(database, tripId, () => ({
    mode: 'requested',
    attemptCount: 0,
    attemptedAt: adapters.clock.now(),
  }));
  await syncEngine.requestSync();
  await downloadTrip(account, plan, 'interactive');
  for (
    let pollCount = 0;
    pollCount < MAX_POLL_COUNT && (await isAwaitingBackend(account, plan));
    pollCount += 1
  ) {
    // A poll is not a failure, so it does not lengthen the backoff.
    await updateDownloadRecord(database, tripId, () => ({ attemptCount: 0 }));
    await downloadTrip(account, plan, 'automatic');
    if (await isAwaitingBackend(account, plan)) await delay(POLL_INTERVAL_MS);
  }
}
