import type auth from './locales/en/auth.json';
import type common from './locales/en/common.json';
import type imports from './locales/en/imports.json';
import type settings from './locales/en/settings.json';
import type sync from './locales/en/sync.json';
import type trips from './locales/en/trips.json';

/** Makes the compiler check translation keys against the English files. */
declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {
      auth: typeof auth;
      common: typeof common;
      imports: typeof imports;
      settings: typeof settings;
      sync: typeof sync;
      trips: typeof trips;
    };
  }
}
