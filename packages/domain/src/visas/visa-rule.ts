import * as v from 'valibot';
import { CountryCodeSchema } from '../places';
import { defineSyncedTable, SYNCED_RECORD_ENTRIES } from '../records';
import { DAY_MS, InstantSchema, IsoDateSchema, type Instant } from '../time';

/** In ascending order of what the traveller must do before departure. */
export const VISA_REQUIREMENTS = [
  'citizen',
  'free',
  'on_arrival',
  'eta',
  'e_visa',
  'required',
  'no_admission',
] as const;
export type VisaRequirement = (typeof VISA_REQUIREMENTS)[number];

const VISA_CACHE_LIFETIME_MS = 30 * DAY_MS;

const VisaRuleSchema = v.object({
  passportCountry: CountryCodeSchema,
  destinationCountry: CountryCodeSchema,
  requirement: v.picklist(VISA_REQUIREMENTS),
  maxStayDays: v.nullable(v.number()),
  /** The date of the source. Null for `citizen`, which needs no source. */
  checkedAt: v.nullable(IsoDateSchema),
});
export type VisaRule = v.InferOutput<typeof VisaRuleSchema>;

/** The rules of a user's passports for every destination, so a trip that is added offline has its rules too. */
const VisaRuleSetSchema = v.object({
  ...SYNCED_RECORD_ENTRIES,
  rules: v.array(VisaRuleSchema),
  cachedAt: InstantSchema,
});
export type VisaRuleSet = v.InferOutput<typeof VisaRuleSetSchema>;

export const visaRuleSetsTable = defineSyncedTable({
  name: 'visaRuleSets',
  owner: 'server',
  isSingleton: true,
  schema: VisaRuleSetSchema,
});

export function isVisaCacheExpired(cachedAt: Instant, now: Instant): boolean {
  return now - cachedAt > VISA_CACHE_LIFETIME_MS;
}
