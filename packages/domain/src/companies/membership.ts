import * as v from 'valibot';
import { PhoneNumberSchema } from '../accounts';
import { EmailSchema } from '../auth';
import { defineSyncedTable, IdSchema, SYNCED_RECORD_ENTRIES } from '../records';
import { InstantSchema, IsoDateSchema } from '../time';

/** What a member's phone knows about their company. Its `id` is the user's id. */
const MembershipSchema = v.object({
  ...SYNCED_RECORD_ENTRIES,
  companyName: v.string(),
  travelDeskPhone: v.nullable(PhoneNumberSchema),
});
export const membershipsTable = defineSyncedTable({
  name: 'memberships',
  owner: 'server',
  isSingleton: true,
  schema: MembershipSchema,
});

export const CompanyUpdateSchema = v.pick(MembershipSchema, ['travelDeskPhone']);

export const ContactSchema = v.object({
  userId: IdSchema,
  displayName: v.string(),
  email: v.string(),
  phoneNumber: v.nullable(v.string()),
});

export const MemberSchema = v.object({ ...ContactSchema.entries, isManager: v.boolean() });
export type Member = v.InferOutput<typeof MemberSchema>;

/** All that a manager sees of a trip. */
export const MemberTripSchema = v.object({
  tripId: IdSchema,
  destinationCity: v.string(),
  destinationCountry: v.string(),
  startDate: IsoDateSchema,
  endDate: IsoDateSchema,
});
export type MemberTrip = v.InferOutput<typeof MemberTripSchema>;

export const MemberDetailsSchema = v.object({ ...MemberSchema.entries, trips: v.array(MemberTripSchema) });
export type MemberDetails = v.InferOutput<typeof MemberDetailsSchema>;

export const INVITATION_LIFETIME_DAYS = 14;
export const InvitationRequestSchema = v.object({ email: EmailSchema });
export const InvitationSchema = v.object({
  id: IdSchema,
  email: v.string(),
  companyName: v.string(),
  expiresAt: InstantSchema,
});
export type Invitation = v.InferOutput<typeof InvitationSchema>;
