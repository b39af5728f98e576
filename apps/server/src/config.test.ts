import { describe, expect, it } from 'vitest';
import { readConfig } from './config';

describe('readConfig', () => {
  it.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'FORWARDING_DOMAIN', 'OPERATOR_CONTACT'])(
    'names the missing setting %s',
    (name) => {
      expect(() => readConfig({})).toThrow(`${name}: is not set`);
    },
  );

  it('omits the value of an invalid URL, which can hold a password', () => {
    expect(() => readConfig({ DATABASE_URL: 'mysql://user:secret@localhost' })).toThrow(/^(?!.*secret)/s);
  });
});
