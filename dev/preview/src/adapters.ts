import type { AppAdapters } from '@business-travel/mobile/src/ports';
import { layoutDirection } from './phone-frame';
import { BrowserDateTimePicker } from './stand-ins/date-time-picker';
import { lokiDriver } from './stand-ins/loki-driver';
import { network } from './stand-ins/network';
import { createStoredPermissions } from './stand-ins/permissions';
import { createSecureStorage } from './stand-ins/secure-storage';

export function createPreviewAdapters(): AppAdapters {
  const secureStorage = createSecureStorage(localStorage);
  return {
    // A browser tab gets no background time.
    backgroundScheduler: { scheduleRefresh: () => undefined },
    clock: Date,
    databaseDriver: lokiDriver,
    DateTimePicker: BrowserDateTimePicker,
    dialogs: {
      requestConfirmation: ({ title, message }) => Promise.resolve(confirm(`${title}\n\n${message}`)),
    },
    layoutDirection,
    network,
    permissions: createStoredPermissions(secureStorage),
    secureStorage,
  };
}
