import { readConfig, type Config } from '@business-travel/server/src/config';
import { DATABASE_URL } from './databases';

/** The fake mailer never connects to `SMTP_URL`. */
const DEFAULT_SETTINGS = {
  DATABASE_URL,
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Business Travel <no-reply@example.com>',
  FORWARDING_DOMAIN: 'trips.example.com',
  OPERATOR_CONTACT: 'operator@example.com',
  LOG_LEVEL: 'warn',
};

export function readDevConfig(settings: NodeJS.ProcessEnv): Config {
  return readConfig({ ...DEFAULT_SETTINGS, ...settings });
}
