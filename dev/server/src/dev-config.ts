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
  // A server on a random HTTP port takes a random SMTP port too, so that several can run at once.
  return readConfig({
    ...DEFAULT_SETTINGS,
    INBOUND_SMTP_PORT: settings.PORT === '0' ? '0' : '',
    ...settings,
  });
}
