import { alertsTable, type Alert } from '@business-travel/domain/alerts';
import type { Instant } from '@business-travel/domain/time';
import type { Transaction } from '../../database';
import { saveRecords } from '../../sync';

type NewAlert = Partial<Alert> &
  Pick<Alert, 'id' | 'kind' | 'severity' | 'title' | 'body'> & { userId: string };

const DEFAULT_FIELDS = {
  tripId: null,
  segmentId: null,
  gate: null,
  area: null,
  areaName: null,
  sourceName: null,
  sourceUrl: null,
  expiresAt: null,
  needsSafetyReply: false,
};

/** Adds entries to travellers' feeds, or replaces entries with the same id. It sends no push message. */
export function publishAlerts(transaction: Transaction, alerts: NewAlert[], now: Instant): Promise<void> {
  const records = alerts.map((alert) => ({
    ...DEFAULT_FIELDS,
    issuedAt: now,
    deliveredAt: now,
    ...alert,
    updatedAt: now,
  }));
  return saveRecords(transaction, alertsTable, records);
}
