import type { ComponentType } from 'react';
import type { BackgroundScheduler } from './background-scheduler';
import type { Clock } from './clock';
import type { DatabaseDriver } from './database-driver';
import type { DateTimePickerProps } from './date-time-picker';
import type { Dialogs } from './dialogs';
import type { LayoutDirection } from './layout-direction';
import type { Network } from './network';
import type { Permissions } from './permissions';
import type { SecureStorage } from './secure-storage';

export interface AppAdapters {
  backgroundScheduler: BackgroundScheduler;
  clock: Clock;
  databaseDriver: DatabaseDriver;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  dialogs: Dialogs;
  layoutDirection: LayoutDirection;
  network: Network;
  permissions: Permissions;
  secureStorage: SecureStorage;
}
