import { randomUUID } from 'node:crypto';
import type { AlertSeverity } from '@business-travel/domain/alerts';
import { getCurrentValues, getFlightDurationMs } from '@business-travel/domain/flights';
import type { Instant } from '@business-travel/domain/time';
import { uniqBy } from 'es-toolkit';
import type { Transaction } from '../../database';
import { publishAlerts } from '../alerts';
import { enqueueNotifications } from '../notifications';
import type { FlightUpdate } from './apply-reply';
import { describeUpdate } from './describe-update';
import type { Passenger } from './passengers';

function getSeverity({ changes, previousValues }: FlightUpdate): AlertSeverity {
  if (changes.status === 'cancelled' || changes.status === 'diverted') return 'critical';
  const isGateChange = changes.gate !== undefined && previousValues.gate !== null;
  const isLater =
    (changes.departureAt ?? 0) > previousValues.departureAt ||
    (changes.arrivalAt ?? 0) > (previousValues.arrivalAt ?? 0);
  return changes.status === 'delayed' || isGateChange || isLater ? 'warning' : 'info';
}

/** Gives each traveller one feed entry and one push message, even if they entered the flight twice. */
export async function announceUpdate(
  transaction: Transaction,
  passengers: Passenger[],
  update: FlightUpdate,
  now: Instant,
): Promise<void> {
  const { departureAt, arrivalAt } = getCurrentValues(update.info);
  const alerts = uniqBy(passengers, ({ userId }) => userId).map(({ userId, locale, segment }) => ({
    ...describeUpdate(update, segment, locale),
    id: randomUUID(),
    userId,
    tripId: segment.tripId,
    segmentId: segment.id,
    kind: 'flight' as const,
    severity: getSeverity(update),
    gate: update.changes.gate ?? null,
    expiresAt: arrivalAt ?? departureAt + getFlightDurationMs(segment),
  }));
  await publishAlerts(transaction, alerts, now);
  await enqueueNotifications(
    transaction,
    alerts.map(({ userId, segmentId, title, body }) => ({
      userId,
      title,
      body,
      data: { type: 'flight', segmentId, title, body },
      channelId: 'flights',
      collapseId: `flight-${segmentId}`,
    })),
  );
}
