import type { Coordinates } from '@business-travel/domain/places';
import { isPositionDue, locationConsentsTable } from '@business-travel/domain/safety';
import { getTripStatus } from '@business-travel/domain/trips';
import * as v from 'valibot';
import { UnreachableError } from '../../api';
import { applyWrites, defineLocalValue, findRecord, prepareCreate, prepareUpdate } from '../../database';
import { getDeviceDate } from '../../device-time';
import { reportUnexpectedError } from '../../expected-errors';
import type { AccountServices, AppServices } from '../../services';
import { fetchRecentTripPlans } from '../trips';

const lastPositionSentAt = defineLocalValue('last-position-sent-at', v.nullable(v.number()), null);

/** True only with consent, the system's permission and an active trip. */
async function maySharePosition({ database, adapters, session }: AccountServices): Promise<boolean> {
  const consent = await findRecord(database, locationConsentsTable, session.userId);
  if (!consent?.shareLocation || (await adapters.permissions.getStatus('location')) !== 'granted')
    return false;
  const now = adapters.clock.now();
  const plans = await fetchRecentTripPlans(database);
  return plans.some(
    ({ trip, segments }) => getTripStatus(trip, segments, { now, today: getDeviceDate(now) }) === 'active',
  );
}

export async function findSharedPosition(account: AccountServices): Promise<Coordinates | null> {
  return (await maySharePosition(account)) ? account.adapters.geolocation.getCurrentPosition() : null;
}

async function sendPositionIfDue(
  { database, adapters, api }: AccountServices,
  knownPosition?: Coordinates,
): Promise<void> {
  const previousSentAt = await lastPositionSentAt.readValue(database);
  if (!isPositionDue(previousSentAt, adapters.clock.now())) return;
  const position = knownPosition ?? (await adapters.geolocation.getCurrentPosition());
  // The background task can have sent a position while this call waited for a fix.
  if (!position || (await lastPositionSentAt.readValue(database)) !== previousSentAt) return;

  await lastPositionSentAt.writeValue(database, adapters.clock.now());
  try {
    await api.sendRequest('position', {
      method: 'put',
      json: { lat: position.lat, lng: position.lng },
      retry: 0,
    });
    // The server counts the interval from its receipt, so the phone counts it from the response.
    await lastPositionSentAt.writeValue(database, adapters.clock.now());
  } catch (error) {
    if (error instanceof UnreachableError) await lastPositionSentAt.writeValue(database, previousSentAt);
    throw error;
  }
}

/** Starts or stops the background updates to match the rules, and sends a position if one is due. */
export async function updateLocationSharing(
  account: AccountServices,
  knownPosition?: Coordinates,
): Promise<void> {
  const { backgroundLocation } = account.adapters;
  if (!(await maySharePosition(account))) return backgroundLocation.stopUpdates();
  if (await backgroundLocation.hasPermission()) await backgroundLocation.startUpdates();
  await sendPositionIfDue(account, knownPosition);
}

export function handleBackgroundPositions({ adapters, restoreAccount }: AppServices): void {
  adapters.backgroundLocation.setPositionHandler(async (position) => {
    const account = await restoreAccount();
    if (account) await updateLocationSharing(account.services, position).catch(reportUnexpectedError);
    else await adapters.backgroundLocation.stopUpdates();
  });
}

/** Sharing stops at once. It starts after the next sync, when the server knows of the consent. */
export async function saveLocationConsent(
  { database, adapters, session }: AccountServices,
  shareLocation: boolean,
): Promise<void> {
  const prepareWrite = (await findRecord(database, locationConsentsTable, session.userId))
    ? prepareUpdate
    : prepareCreate;
  await applyWrites(database, [prepareWrite(locationConsentsTable, session.userId, { shareLocation })]);
  if (!shareLocation) await adapters.backgroundLocation.stopUpdates();
}
