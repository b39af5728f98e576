import type { ServerFeature } from '../feature';
import type { Route } from '../http';
import type { Job } from '../jobs';
import { createSyncRoutes } from '../sync';
import { accountDataFeature } from './account-data';
import { airportsFeature } from './airports';
import { alertFeedsFeature } from './alert-feeds';
import { alertsFeature } from './alerts';
import { attachmentsFeature } from './attachments';
import { authFeature } from './auth';
import { baseMapFeature } from './base-map';
import { companiesFeature } from './companies';
import { documentsFeature } from './documents';
import { expensesFeature } from './expenses';
import { flightsFeature } from './flights';
import { guidesFeature } from './guides';
import { healthFeature } from './health';
import { importsFeature } from './imports';
import { mapsFeature } from './maps';
import { notificationsFeature } from './notifications';
import { safetyFeature } from './safety';
import { tripSharingFeature } from './trip-sharing';
import { visasFeature } from './visas';
import { waitsFeature } from './waits';
import { weatherFeature } from './weather';

export const FEATURES: ServerFeature[] = [
  accountDataFeature,
  airportsFeature,
  alertFeedsFeature,
  alertsFeature,
  attachmentsFeature,
  authFeature,
  baseMapFeature,
  companiesFeature,
  documentsFeature,
  expensesFeature,
  flightsFeature,
  guidesFeature,
  healthFeature,
  importsFeature,
  mapsFeature,
  notificationsFeature,
  safetyFeature,
  tripSharingFeature,
  visasFeature,
  waitsFeature,
  weatherFeature,
];

export const ROUTES: Route[] = [
  ...FEATURES.flatMap((feature) => feature.routes ?? []),
  ...createSyncRoutes(FEATURES.flatMap((feature) => feature.pushListeners ?? [])),
];

export const JOBS: Job[] = FEATURES.flatMap((feature) => feature.jobs ?? []);
