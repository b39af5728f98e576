import { createBackgroundLocation } from '@business-travel/dev-preview/src/stand-ins/background-location';
import { createInMemoryNotifications } from '@business-travel/dev-preview/src/stand-ins/notifications';
import { createStoredPermissions } from '@business-travel/dev-preview/src/stand-ins/permissions';
import { createSecureStorage } from '@business-travel/dev-preview/src/stand-ins/secure-storage';
import { FakeClock } from '@business-travel/dev-server/src/fakes/fake-clock';
import { BACKEND_HEADER_NAME } from '@business-travel/domain/api';
import { createElement } from 'react';
import { TextInput, View } from 'react-native';
import { createDirectoryFileStore } from '../directory-file-store';
import { createSqliteDriver } from '../sqlite-driver';

export function createBackendResponse(body, status = 200) {
  return new Response(JSON.stringify(body), { status, headers: { [BACKEND_HEADER_NAME]: '1' } });
}

/** Without `handleRequest`, a captive portal answers every request, so the app is offline. */
function createNetwork(handleRequest) {
  return {
    apiBaseUrl: 'http://127.0.0.1',
    fetch: async (request) => (await handleRequest?.(request)) ?? new Response('Hotel Wi-Fi'),
    addConnectionListener: () => () => undefined,
    isOnWifi: () => Promise.resolve(false),
  };
}

/** Records each confirmation in `shownConfirmations`, and answers with `answer`. */
function createDialogs() {
  const dialogs = {
    answer: true,
    shownConfirmations: [],
    requestConfirmation(confirmation) {
      dialogs.shownConfirmations.push(confirmation);
      return Promise.resolve(dialogs.answer);
    },
  };
  return dialogs;
}

/** A test reads the props that the app passes with `screen.getByTestId(testID).props`. */
function createNativeView(testID) {
  return (props) => createElement(View, { ...props, testID });
}

/** A test that reaches any other port passes its own stand-in. */
export function createTestAdapters({ now, handleRequest }) {
  const storedValues = new Map();
  const secureStorage = createSecureStorage({
    getItem: (key) => storedValues.get(key) ?? null,
    setItem: (key, value) => storedValues.set(key, value),
  });
  const clock = new FakeClock();
  clock.setTime(now);
  const databaseDriver = createSqliteDriver();
  const network = createNetwork(handleRequest);
  return {
    backgroundScheduler: { scheduleRefresh: () => undefined },
    clock,
    databaseDriver,
    DateTimePicker: ({ onConfirm }) =>
      createElement(TextInput, { testID: 'date-time-picker', onChangeText: onConfirm }),
    dialogs: createDialogs(),
    layoutDirection: { applyDirection: () => Promise.resolve() },
    network,
    backgroundLocation: createBackgroundLocation(),
    fileStore: createDirectoryFileStore(`${databaseDriver.directory}/files`, network.fetch),
    geolocation: { getCurrentPosition: () => Promise.resolve(null), watchPosition: () => () => undefined },
    notifications: createInMemoryNotifications(),
    CameraView: createNativeView('camera-view'),
    MapView: createNativeView('map-view'),
    PdfView: createNativeView('pdf-view'),
    WebView: createNativeView('web-view'),
    permissions: createStoredPermissions(secureStorage),
    secureStorage,
    systemAppearance: { applyAppearance: jest.fn() },
  };
}
