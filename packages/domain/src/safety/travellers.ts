import * as v from 'valibot';
import { ContactSchema, MemberTripSchema, PageQuerySchema } from '../companies';
import { CoordinatesSchema } from '../places';
import { HOUR_MS, InstantSchema } from '../time';

/** An unanswered safety request is `awaiting` for this long, and then `no_reply`. */
export const REPLY_TIMEOUT_MS = 2 * HOUR_MS;

/** In order of urgency. `notified` is for an alert that asks for no reply. */
export const SAFETY_STATUSES = ['help', 'no_reply', 'awaiting', 'notified', 'safe'] as const;
export type SafetyStatus = (typeof SAFETY_STATUSES)[number];
export const SafetyStatusSchema = v.picklist(SAFETY_STATUSES);

const DevicePositionSchema = v.object({
  ...CoordinatesSchema.entries,
  cityName: v.nullable(v.string()),
  recordedAt: InstantSchema,
});
export type DevicePosition = v.InferOutput<typeof DevicePositionSchema>;

const HelpRequestSchema = v.object({
  note: v.nullable(v.string()),
  repliedAt: InstantSchema,
  receivedAt: InstantSchema,
  isAcknowledged: v.boolean(),
});
export type HelpRequest = v.InferOutput<typeof HelpRequestSchema>;

/** A recipient of an alert, or a traveller with an open help request. */
export const TravellerStatusSchema = v.object({
  ...ContactSchema.entries,
  status: SafetyStatusSchema,
  /** The three stop fields are null when only the device position places the traveller. */
  stopKind: v.nullable(v.picklist(['stay', 'layover'])),
  stopCityName: v.nullable(v.string()),
  stopArrivesAt: v.nullable(InstantSchema),
  position: v.nullable(DevicePositionSchema),
  /** True when the manager may see a position, but the traveller shares none. */
  isLocationOff: v.boolean(),
  helpRequest: v.nullable(HelpRequestSchema),
});
export type TravellerStatus = v.InferOutput<typeof TravellerStatusSchema>;

export const RecipientQuerySchema = v.object({
  ...PageQuerySchema.entries,
  status: v.optional(SafetyStatusSchema),
});
export type RecipientQuery = v.InferOutput<typeof RecipientQuerySchema>;

export const ActiveTravellerSchema = v.object({
  ...ContactSchema.entries,
  ...v.pick(MemberTripSchema, ['startDate', 'endDate']).entries,
  /** The current stop, or the first one before the traveller arrives. */
  cityName: v.string(),
  countryCode: v.string(),
});
export type ActiveTraveller = v.InferOutput<typeof ActiveTravellerSchema>;

export const TravelSummarySchema = v.object({
  travellerCount: v.number(),
  /** The cities with the most travellers first. */
  cities: v.array(v.object({ ...CoordinatesSchema.entries, cityName: v.string() })),
});
export type TravelSummary = v.InferOutput<typeof TravelSummarySchema>;
