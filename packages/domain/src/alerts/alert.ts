import * as v from 'valibot';
import { defineSyncedTable, IdSchema, SYNCED_RECORD_ENTRIES } from '../records';
import { InstantSchema, type Instant } from '../time';
import { tripsTable } from '../trips';
import { CircleAreaSchema } from './area';

export const ALERT_KINDS = ['flight', 'security', 'health', 'weather'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];
/** In ascending order. */
export const ALERT_SEVERITIES = ['info', 'warning', 'critical'] as const;
export type AlertSeverity = (typeof ALERT_SEVERITIES)[number];

/** One entry in one traveller's feed. All recipients of an alert have an entry with the same `id`. */
const AlertSchema = v.object({
  ...SYNCED_RECORD_ENTRIES,
  tripId: v.nullable(IdSchema),
  /** The flight that a `flight` alert opens. */
  segmentId: v.nullable(IdSchema),
  kind: v.picklist(ALERT_KINDS),
  severity: v.picklist(ALERT_SEVERITIES),
  title: v.string(),
  body: v.string(),
  /** The new gate after a gate change. */
  gate: v.nullable(v.string()),
  /** Null unless the area is a circle. An outline is too large to copy into every recipient's feed. */
  area: v.nullable(CircleAreaSchema),
  areaName: v.nullable(v.string()),
  sourceName: v.nullable(v.string()),
  sourceUrl: v.nullable(v.string()),
  issuedAt: InstantSchema,
  /** When the entry last became news for this traveller. It orders the feed and decides what is unread. */
  deliveredAt: InstantSchema,
  expiresAt: v.nullable(InstantSchema),
  needsSafetyReply: v.boolean(),
});
export type Alert = v.InferOutput<typeof AlertSchema>;

export const alertsTable = defineSyncedTable({
  name: 'alerts',
  owner: 'server',
  schema: AlertSchema,
  parent: { table: tripsTable, column: 'tripId' },
});

export function isAlertActive({ expiresAt }: Pick<Alert, 'expiresAt'>, now: Instant): boolean {
  return expiresAt === null || expiresAt > now;
}

export function isMoreSevere(severity: AlertSeverity, other: AlertSeverity): boolean {
  return ALERT_SEVERITIES.indexOf(severity) > ALERT_SEVERITIES.indexOf(other);
}
