import * as v from 'valibot';
import { ALERT_SEVERITIES, AreaSchema, CircleAreaSchema, CountriesAreaSchema } from '../alerts';
import { CoordinatesSchema, MAX_PLACE_NAME_LENGTH } from '../places';
import { IdSchema } from '../records';
import { createTextSchema } from '../text';
import { InstantSchema } from '../time';
import { SafetyStatusSchema } from './travellers';

export const INCIDENT_KINDS = ['security', 'weather', 'health'] as const;
export type IncidentKind = (typeof INCIDENT_KINDS)[number];
export const MAX_INCIDENT_TITLE_LENGTH = 120;
export const MAX_INCIDENT_BODY_LENGTH = 2000;
export const MAX_INCIDENT_DURATION_DAYS = 30;

/** What a manager enters to issue or update an alert. A `critical` one asks for a safety reply. */
export const IncidentRequestSchema = v.object({
  kind: v.picklist(INCIDENT_KINDS),
  severity: v.picklist(ALERT_SEVERITIES),
  title: createTextSchema(MAX_INCIDENT_TITLE_LENGTH),
  body: createTextSchema(MAX_INCIDENT_BODY_LENGTH),
  area: v.variant('type', [CircleAreaSchema, CountriesAreaSchema], 'required'),
  areaName: createTextSchema(MAX_PLACE_NAME_LENGTH),
  /** Counted from the request, also for an update. */
  durationDays: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_INCIDENT_DURATION_DAYS)),
});
export type IncidentRequest = v.InferOutput<typeof IncidentRequestSchema>;

export const AudienceRequestSchema = v.pick(IncidentRequestSchema, ['area']);
export const RecipientCountSchema = v.object({ recipientCount: v.number() });

/** A status without travellers is absent. */
const StatusCountsSchema = v.record(SafetyStatusSchema, v.number());
export type StatusCounts = v.InferOutput<typeof StatusCountsSchema>;

/** An alert for an area as the managers of one company see it. Its recipients' feed entries share its `id`. */
export const IncidentSummarySchema = v.object({
  id: IdSchema,
  kind: v.picklist(INCIDENT_KINDS),
  severity: v.picklist(ALERT_SEVERITIES),
  title: v.string(),
  body: v.string(),
  areaName: v.string(),
  sourceName: v.string(),
  issuedAt: InstantSchema,
  expiresAt: v.nullable(InstantSchema),
  isOpen: v.boolean(),
  isFromFeed: v.boolean(),
  needsSafetyReply: v.boolean(),
  counts: StatusCountsSchema,
});
export type IncidentSummary = v.InferOutput<typeof IncidentSummarySchema>;

export const IncidentDetailsSchema = v.object({
  ...IncidentSummarySchema.entries,
  area: AreaSchema,
  /** The recipients without a visible device position, by the city of their itinerary. */
  clusters: v.array(v.object({ ...CoordinatesSchema.entries, counts: StatusCountsSchema })),
});
export type IncidentDetails = v.InferOutput<typeof IncidentDetailsSchema>;
