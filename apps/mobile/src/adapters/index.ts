import type { AppAdapters } from '../ports';
import { backgroundScheduler } from './background-scheduler';
import { dialogs } from './dialogs';
import { layoutDirection } from './layout-direction';
import { createNetwork } from './network';
import { permissions } from './permissions';
import { secureStorage } from './secure-storage';
import { sqliteDriver } from './sqlite-driver';
import { SystemDateTimePicker } from './system-date-time-picker';

export function createNativeAdapters(
  apiBaseUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL,
): AppAdapters {
  if (!apiBaseUrl)
    throw new Error('EXPO_PUBLIC_API_URL must be set to the backend address when the app is built');
  return {
    backgroundScheduler,
    clock: Date,
    databaseDriver: sqliteDriver,
    DateTimePicker: SystemDateTimePicker,
    dialogs,
    layoutDirection,
    network: createNetwork(apiBaseUrl),
    permissions,
    secureStorage,
  };
}
