import { SSO_APP_URL } from '@business-travel/domain/companies';
import * as v from 'valibot';
import { HttpUrlSettingSchema } from '../config-schemas';

export const SAFETY_SETTINGS = {
  /** The address at which a browser reaches this server, without a trailing slash. */
  PUBLIC_URL: v.optional(
    v.pipe(
      HttpUrlSettingSchema,
      v.transform((url) => url.replace(/\/$/, '')),
    ),
  ),
  SSO_APP_URL: v.optional(v.pipe(v.string(), v.url('must be a URL')), SSO_APP_URL),
  GDACS_URL: v.optional(HttpUrlSettingSchema),
  FCDO_URL: v.optional(HttpUrlSettingSchema),
  CDC_URL: v.optional(HttpUrlSettingSchema),
  NWS_URL: v.optional(HttpUrlSettingSchema),
  METEOALARM_URL: v.optional(HttpUrlSettingSchema),
};
