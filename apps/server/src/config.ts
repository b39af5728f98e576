import { pickBy } from 'es-toolkit';
import * as v from 'valibot';
import {
  createUrlSettingSchema,
  HttpUrlSettingSchema,
  IntegerSettingSchema,
  PortSettingSchema,
} from './config-schemas';
import { OperatorError } from './operator-error';
import { EXPENSE_SETTINGS } from './settings/expense-settings';
import { GUIDE_SETTINGS } from './settings/guide-settings';
import { IMPORT_SETTINGS } from './settings/import-settings';
import { MAP_SETTINGS } from './settings/map-settings';
import { SAFETY_SETTINGS } from './settings/safety-settings';
import { TRAVEL_DAY_SETTINGS } from './settings/travel-day-settings';

/** `.env.example` describes each setting. */
const ConfigSchema = v.object(
  {
    DATABASE_URL: createUrlSettingSchema('postgres:', 'postgresql:'),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(PortSettingSchema, '4000'),
    TRUSTED_PROXY_COUNT: v.optional(IntegerSettingSchema, '0'),
    METRICS_HOST: v.optional(v.string(), '127.0.0.1'),
    METRICS_PORT: v.optional(PortSettingSchema),
    LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error', 'silent']), 'info'),
    SMTP_URL: createUrlSettingSchema('smtps:', 'smtp:'),
    MAIL_FROM: v.string(),
    FORWARDING_DOMAIN: v.pipe(v.string(), v.toLowerCase(), v.domain('must be a domain name')),
    BLOB_DIRECTORY: v.optional(v.string(), '.data/blobs'),
    S3_BUCKET: v.optional(v.string()),
    S3_ENDPOINT: v.optional(HttpUrlSettingSchema),
    EXPO_ACCESS_TOKEN: v.optional(v.string()),
    OPERATOR_CONTACT: v.string(),
    ...IMPORT_SETTINGS,
    ...TRAVEL_DAY_SETTINGS,
    ...SAFETY_SETTINGS,
    ...EXPENSE_SETTINGS,
    ...MAP_SETTINGS,
    ...GUIDE_SETTINGS,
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
