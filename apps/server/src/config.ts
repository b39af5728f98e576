import { SSO_APP_URL } from '@business-travel/domain/companies';
import { pickBy } from 'es-toolkit';
import * as v from 'valibot';
import {
  createUrlSettingSchema,
  HttpUrlSettingSchema,
  IntegerSettingSchema,
  PortSettingSchema,
} from './config-schemas';
import { OperatorError } from './operator-error';

/** `.env.example` describes each setting. */
const ConfigSchema = v.object(
  {
    DATABASE_URL: createUrlSettingSchema('postgres:', 'postgresql:'),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(PortSettingSchema, '4000'),
    PUBLIC_URL: v.optional(
      v.pipe(
        HttpUrlSettingSchema,
        v.transform((url) => url.replace(/\/$/, '')),
      ),
    ),
    SSO_APP_URL: v.optional(v.pipe(v.string(), v.url('must be a URL')), SSO_APP_URL),
    TRUSTED_PROXY_COUNT: v.optional(IntegerSettingSchema, '0'),
    METRICS_HOST: v.optional(v.string(), '127.0.0.1'),
    METRICS_PORT: v.optional(PortSettingSchema),
    LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error', 'silent']), 'info'),
    SMTP_URL: createUrlSettingSchema('smtps:', 'smtp:'),
    MAIL_FROM: v.string(),
    FORWARDING_DOMAIN: v.pipe(v.string(), v.toLowerCase(), v.domain('must be a domain name')),
    INBOUND_SMTP_HOST: v.optional(v.string(), '127.0.0.1'),
    INBOUND_SMTP_PORT: v.optional(PortSettingSchema, '2525'),
    INBOUND_SMTP_CERTIFICATE_FILE: v.optional(v.string()),
    INBOUND_SMTP_KEY_FILE: v.optional(v.string()),
    INBOUND_SMTP_DNS_SERVER: v.optional(v.pipe(v.string(), v.ip('must be an IP address'))),
    BLOB_DIRECTORY: v.optional(v.string(), '.data/blobs'),
    S3_BUCKET: v.optional(v.string()),
    S3_ENDPOINT: v.optional(HttpUrlSettingSchema),
    EXPO_ACCESS_TOKEN: v.optional(v.string()),
    OPERATOR_CONTACT: v.string(),
    AEROAPI_KEY: v.optional(v.string()),
    AEROAPI_URL: v.optional(HttpUrlSettingSchema, 'https://aeroapi.flightaware.com/aeroapi'),
    AERODATABOX_KEY: v.optional(v.string()),
    AERODATABOX_URL: v.optional(HttpUrlSettingSchema, 'https://api.aerodatabox.com'),
    SWEDAVIA_KEY: v.optional(v.string()),
    SWEDAVIA_URL: v.optional(HttpUrlSettingSchema, 'https://api.swedavia.se/waittimepublic/v2'),
    TSA_WAIT_TIMES_KEY: v.optional(v.string()),
    TSA_WAIT_TIMES_URL: v.optional(HttpUrlSettingSchema, 'https://www.tsawaittimes.com/api'),
    MET_NORWAY_URL: v.optional(HttpUrlSettingSchema),
    GDACS_URL: v.optional(HttpUrlSettingSchema),
    FCDO_URL: v.optional(HttpUrlSettingSchema),
    CDC_URL: v.optional(HttpUrlSettingSchema),
    NWS_URL: v.optional(HttpUrlSettingSchema),
    METEOALARM_URL: v.optional(HttpUrlSettingSchema),
    FRANKFURTER_URL: v.optional(HttpUrlSettingSchema),
    WIKIVOYAGE_URL: v.optional(
      v.pipe(HttpUrlSettingSchema, v.includes('{language}', 'must contain {language}')),
    ),
    TILE_ARCHIVE: v.optional(v.string()),
    OVERPASS_URL: v.optional(HttpUrlSettingSchema),
  },
  'is not set',
);
export type Config = v.InferOutput<typeof ConfigSchema>;

/** An empty variable counts as unset. */
function parseSettings<TSettings>(
  schema: v.GenericSchema<unknown, TSettings>,
  environment: NodeJS.ProcessEnv,
): TSettings {
  const result = v.safeParse(schema, pickBy(environment, Boolean));
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
  throw new OperatorError(['Invalid configuration; see .env.example.', ...problems].join('\n  '));
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  return parseSettings(ConfigSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseSettings(v.pick(ConfigSchema, ['DATABASE_URL']), environment).DATABASE_URL;
}
