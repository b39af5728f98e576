import * as v from 'valibot';
import { LocaleSchema } from '../locales';
import { CurrencyCodeSchema } from '../money';
import { AirportCodeSchema, CountryCodeSchema } from '../places';
import { defineSyncedTable, IdSchema, SYNCED_RECORD_ENTRIES } from '../records';
import { createTextSchema, normalizeTypedText } from '../text';

export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_PASSPORT_COUNT = 2;

export const DisplayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH);
export const PhoneNumberSchema = v.pipe(
  v.string(),
  v.transform((text) =>
    normalizeTypedText(text)
      .replace(/[‐-―−]/g, '-')
      .trim(),
  ),
  v.regex(/^\(?\+?\d[\d ()./-]{3,28}\d$/, 'invalidPhone'),
);

/** The server-owned half of a user. Its `id` is the user's id. */
const AccountSchema = v.object({
  ...SYNCED_RECORD_ENTRIES,
  companyId: v.nullable(IdSchema),
  isManager: v.boolean(),
  forwardingAddress: v.string(),
});
export type Account = v.InferOutput<typeof AccountSchema>;
export const accountsTable = defineSyncedTable({
  name: 'accounts',
  owner: 'server',
  isSingleton: true,
  schema: AccountSchema,
});

/** The half of a user that the user edits. Its `id` is the user's id. */
const ProfileSchema = v.object({
  ...SYNCED_RECORD_ENTRIES,
  displayName: DisplayNameSchema,
  locale: LocaleSchema,
  passportCountries: v.pipe(v.array(CountryCodeSchema), v.maxLength(MAX_PASSPORT_COUNT)),
  homeAirport: v.nullable(AirportCodeSchema),
  homeCurrency: CurrencyCodeSchema,
  units: v.picklist(['metric', 'imperial']),
  phoneNumber: v.nullable(PhoneNumberSchema),
  isOnboarded: v.boolean(),
});
export type Profile = v.InferOutput<typeof ProfileSchema>;
export type Units = Profile['units'];
export const profilesTable = defineSyncedTable({
  name: 'profiles',
  owner: 'user',
  isSingleton: true,
  schema: ProfileSchema,
});
