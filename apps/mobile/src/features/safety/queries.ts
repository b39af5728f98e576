import { accountsTable } from '@business-travel/domain/accounts';
import { alertsTable } from '@business-travel/domain/alerts';
import {
  isOpenHelpRequest,
  locationConsentsTable,
  safetyRepliesTable,
  type NewReply,
  type SafetyReply,
} from '@business-travel/domain/safety';
import { deriveStops, getCurrentCity, getTripStatus } from '@business-travel/domain/trips';
import { Q } from '@nozbe/watermelondb';
import { listRecords, localValuesTable, type LocalDatabase } from '../../database';
import { defineLocalQuery, useCurrentTime, useLocalQuery } from '../../services';
import { recentTripPlansQuery } from '../trips';
import { outbox } from './reply-outbox';

export interface CurrentReply extends NewReply, Pick<SafetyReply, 'resolvedAt'> {
  delivery: 'unsent' | 'received' | 'seen';
}

/** The reply that stands for each alert. The key null holds a call for help without an alert. */
async function fetchCurrentReplies(database: LocalDatabase): Promise<Map<string | null, CurrentReply>> {
  const [account] = await listRecords(database, accountsTable);
  const outboxEntries = await outbox.readValue(database);
  const records = await listRecords(
    database,
    safetyRepliesTable,
    Q.where('companyId', account?.companyId ?? null),
    Q.sortBy('repliedAt'),
  );
  const syncedReplies = records.map((reply): CurrentReply => ({
    ...reply,
    delivery: reply.seenAt === null ? 'received' : 'seen',
  }));
  const pendingReplies = outboxEntries
    .filter(({ reply }) => !records.some(({ id }) => id === reply.id))
    .map(({ reply, isReceived }): CurrentReply => ({
      ...reply,
      resolvedAt: null,
      delivery: isReceived ? 'received' : 'unsent',
    }));
  // A later entry replaces an earlier one with the same key.
  const replies = [...syncedReplies, ...syncedReplies.filter(isOpenHelpRequest), ...pendingReplies];
  return new Map(replies.map((reply) => [reply.alertId, reply]));
}

export const currentRepliesQuery = defineLocalQuery(
  [accountsTable, safetyRepliesTable, localValuesTable],
  fetchCurrentReplies,
);

export const safetyRequestsQuery = defineLocalQuery([alertsTable], (database) =>
  listRecords(database, alertsTable, Q.where('needsSafetyReply', true), Q.sortBy('deliveredAt', Q.desc)),
);

export const shareLocationQuery = defineLocalQuery([locationConsentsTable], async (database) => {
  const [consent] = await listRecords(database, locationConsentsTable);
  return consent?.shareLocation ?? false;
});

export function useOpenHelpRequests(): CurrentReply[] {
  return [...(useLocalQuery(currentRepliesQuery).data?.values() ?? [])].filter(isOpenHelpRequest);
}

/** The country of the current stop of `tripId`, or else of the first active trip. */
export function useCurrentCountryCode(tripId: string | null): string | null {
  const currentTime = useCurrentTime();
  const plans = useLocalQuery(recentTripPlansQuery).data ?? [];
  const plan =
    plans.find(({ trip }) => trip.id === tripId) ??
    plans.find(({ trip, segments }) => getTripStatus(trip, segments, currentTime) === 'active');
  if (!plan) return null;
  return getCurrentCity(plan.trip, deriveStops(plan.trip, plan.segments), currentTime.now).countryCode;
}
