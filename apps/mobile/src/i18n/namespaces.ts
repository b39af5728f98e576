import type alerts from './locales/en/alerts.json';
import type auth from './locales/en/auth.json';
import type common from './locales/en/common.json';
import type companies from './locales/en/companies.json';
import type documents from './locales/en/documents.json';
import type expenses from './locales/en/expenses.json';
import type flights from './locales/en/flights.json';
import type guides from './locales/en/guides.json';
import type imports from './locales/en/imports.json';
import type journal from './locales/en/journal.json';
import type maps from './locales/en/maps.json';
import type offline from './locales/en/offline.json';
import type postcards from './locales/en/postcards.json';
import type safety from './locales/en/safety.json';
import type settings from './locales/en/settings.json';
import type sync from './locales/en/sync.json';
import type travelDay from './locales/en/travel-day.json';
import type trips from './locales/en/trips.json';
import type visas from './locales/en/visas.json';
import type weather from './locales/en/weather.json';

/** Makes the compiler check translation keys against the English files. */
declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {
      alerts: typeof alerts;
      auth: typeof auth;
      common: typeof common;
      companies: typeof companies;
      documents: typeof documents;
      expenses: typeof expenses;
      flights: typeof flights;
      guides: typeof guides;
      imports: typeof imports;
      journal: typeof journal;
      maps: typeof maps;
      offline: typeof offline;
      postcards: typeof postcards;
      safety: typeof safety;
      settings: typeof settings;
      sync: typeof sync;
      'travel-day': typeof travelDay;
      trips: typeof trips;
      visas: typeof visas;
      weather: typeof weather;
    };
  }
}
