import type { AppFeature } from '../services';
import { alertsFeature } from './alerts';
import { attachmentsFeature } from './attachments';
import { companiesFeature } from './companies';
import { documentsFeature } from './documents';
import { expensesFeature } from './expenses';
import { flightsFeature } from './flights';
import { guidesFeature } from './guides';
import { importsFeature } from './imports';
import { journalFeature } from './journal';
import { mapsFeature } from './maps';
import { notificationsFeature } from './notifications';
import { offlineFeature } from './offline';
import { safetyFeature } from './safety';
import { settingsFeature } from './settings';
import { syncStatusFeature } from './sync-status';
import { travelDayFeature } from './travel-day';
import { tripSharingFeature } from './trip-sharing';
import { tripsFeature } from './trips';
import { visasFeature } from './visas';
import { weatherFeature } from './weather';

/** The order here is the order of the tabs and of the components in each slot. */
export const FEATURES: AppFeature[] = [
  tripsFeature,
  syncStatusFeature,
  importsFeature,
  attachmentsFeature,
  notificationsFeature,
  flightsFeature,
  travelDayFeature,
  weatherFeature,
  visasFeature,
  tripSharingFeature,
  alertsFeature,
  documentsFeature,
  companiesFeature,
  safetyFeature,
  expensesFeature,
  journalFeature,
  mapsFeature,
  guidesFeature,
  offlineFeature,
  settingsFeature,
];
