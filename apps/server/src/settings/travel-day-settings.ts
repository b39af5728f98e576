import * as v from 'valibot';
import { HttpUrlSettingSchema } from '../config-schemas';

export const TRAVEL_DAY_SETTINGS = {
  AEROAPI_KEY: v.optional(v.string()),
  AEROAPI_URL: v.optional(HttpUrlSettingSchema, 'https://aeroapi.flightaware.com/aeroapi'),
  AERODATABOX_KEY: v.optional(v.string()),
  AERODATABOX_URL: v.optional(HttpUrlSettingSchema, 'https://api.aerodatabox.com'),
  MET_NORWAY_URL: v.optional(HttpUrlSettingSchema),
  SWEDAVIA_KEY: v.optional(v.string()),
  SWEDAVIA_URL: v.optional(HttpUrlSettingSchema, 'https://api.swedavia.se/waittimepublic/v2'),
  TSA_WAIT_TIMES_KEY: v.optional(v.string()),
  TSA_WAIT_TIMES_URL: v.optional(HttpUrlSettingSchema, 'https://www.tsawaittimes.com/api'),
};
