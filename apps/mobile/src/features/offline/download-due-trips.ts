import type { TripPlan } from '@business-travel/domain/trips';
import { difference } from 'es-toolkit';
import { reportUnexpectedError } from '../../expected-errors';
import type { AccountServices } from '../../services';
import { fetchRecentTripPlans } from '../trips';
import {
  deleteDownloadRecords,
  downloadRecords,
  INITIAL_RECORD,
  type DownloadRecord,
} from './download-records';
import { hasBackoffElapsed, isDownloadDue, isRefreshDue, isTripOver } from './download-schedule';
import { activeTripsStore, downloadTrip } from './download-trip';
import { fetchFileItems } from './file-items';
import { isPending, isQueuedArea } from './offline-item';

async function downloadTripIfDue(
  account: AccountServices,
  plan: TripPlan,
  record: DownloadRecord,
): Promise<void> {
  const { clock, network } = account.adapters;
  const now = clock.now();
  const isEnabled = record.mode === 'requested' || (record.mode === 'automatic' && isDownloadDue(plan, now));
  if (!isEnabled || !hasBackoffElapsed(record, now) || activeTripsStore.getState()[plan.trip.id]) return;

  const pendingItems = (await fetchFileItems(account, plan)).filter(isPending);
  const includesAreas =
    pendingItems.some(isQueuedArea) && (record.mode === 'requested' || (await network.isOnWifi()));
  const hasOtherWork = pendingItems.some((item) => !isQueuedArea(item)) || isRefreshDue(record, now);
  if (includesAreas || hasOtherWork) await downloadTrip(account, plan, includesAreas ? 'automatic' : 'skip');
}

/** Runs after each sync. It sends no request and reads no file unless a trip is due. */
export async function downloadDueTrips(account: AccountServices): Promise<void> {
  const { database, adapters, closeSignal } = account;
  const plans = (await fetchRecentTripPlans(database)).filter(
    (plan) => !isTripOver(plan, adapters.clock.now()),
  );
  const records = await downloadRecords.readValue(database);
  const obsoleteIds = difference(
    Object.keys(records),
    plans.map(({ trip }) => trip.id),
  );
  if (obsoleteIds.length > 0) await deleteDownloadRecords(database, obsoleteIds);
  for (const plan of plans) {
    if (closeSignal.aborted) return;
    await downloadTripIfDue(account, plan, records[plan.trip.id] ?? INITIAL_RECORD).catch(
      reportUnexpectedError,
    );
  }
}
