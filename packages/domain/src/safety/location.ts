import * as v from 'valibot';
import { defineSyncedTable, SYNCED_RECORD_ENTRIES } from '../records';
import { MINUTE_MS, type Instant } from '../time';

export const POSITION_INTERVAL_MS = 30 * MINUTE_MS;

/** Separate from the profile, so that a stale profile edit cannot switch sharing back on. */
const LocationConsentSchema = v.object({ ...SYNCED_RECORD_ENTRIES, shareLocation: v.boolean() });
export const locationConsentsTable = defineSyncedTable({
  name: 'locationConsents',
  owner: 'user',
  isSingleton: true,
  schema: LocationConsentSchema,
});

export function isPositionDue(lastSentAt: Instant | null, now: Instant): boolean {
  return lastSentAt === null || now - lastSentAt >= POSITION_INTERVAL_MS;
}
