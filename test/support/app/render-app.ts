import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { accountsTable, profilesTable } from '@business-travel/domain/accounts';
import { SYNCED_TABLES } from '@business-travel/domain/sync';
import { applyWrites, listRecords, prepareCreate } from '@business-travel/mobile/src/database';
import { FEATURES } from '@business-travel/mobile/src/features';
import { createAppServices } from '@business-travel/mobile/src/services';
import { ServicesProvider } from '@business-travel/mobile/src/shell/services-provider';
import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import { createElement } from 'react';
import { createTestAdapters } from './test-adapters';

export { createBackendResponse } from './test-adapters';

export const DEFAULT_ACCOUNT = {
  companyId: null,
  isManager: false,
  forwardingAddress: 'k7m2q9@trips.example.com',
};
export const DEFAULT_PROFILE = {
  displayName: 'Alex Morgan',
  locale: 'en',
  passportCountries: [],
  homeAirport: null,
  homeCurrency: 'GBP',
  units: 'metric',
  phoneNumber: null,
  isOnboarded: true,
};

const startedServices = [];

// In development, WatermelonDB starts a timer for each queued write and never clears it. It would keep Jest's worker alive.
const QUEUE_WARNING_DELAY_MS = 1500;
const startTimer = setTimeout;
globalThis.setTimeout = (callback, delayMs, ...callbackArguments) => {
  const timer = startTimer(callback, delayMs, ...callbackArguments);
  return delayMs === QUEUE_WARNING_DELAY_MS ? timer.unref() : timer;
};

// SQLite and the file system answer between the steps of a test, where no `act` can wrap the update.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  for (const { sessionManager, adapters } of startedServices.splice(0)) {
    await sessionManager.store.getState().account?.closeAccount();
    adapters.databaseDriver.deleteDirectory();
  }
});

/**
 * Signs in to a new account on real SQLite, without rendering. `records` maps table names to their
 * records, and `adapters` replaces stand-ins.
 */
export async function startAccount({
  now = '2027-03-01T12:00Z',
  records = {},
  profile = {},
  account = {},
  handleRequest = undefined,
  adapters: adapterOverrides = {},
} = {}) {
  const adapters = { ...createTestAdapters({ now, handleRequest }), ...adapterOverrides };
  const services = createAppServices(adapters, FEATURES);
  startedServices.push(services);
  const userId = randomUUID();
  await services.restoreAccount();
  await services.sessionManager.startSession({ userId, token: 'test-token', email: 'alex@example.com' });

  const accountServices = services.sessionManager.store.getState().account.services;
  await applyWrites(accountServices.database, [
    prepareCreate(accountsTable, userId, { ...DEFAULT_ACCOUNT, ...account }),
    prepareCreate(profilesTable, userId, { ...DEFAULT_PROFILE, ...profile }),
    ...SYNCED_TABLES.flatMap((table) =>
      (records[table.name] ?? []).map((record) => prepareCreate(table, record.id, record)),
    ),
  ]);
  return {
    adapters,
    services,
    accountServices,
    listRecords: (table) => listRecords(accountServices.database, table),
  };
}

/** Renders the app's real routes at `path`. It takes the options of `startAccount`. */
export async function renderApp(path, options = {}) {
  const app = await startAccount(options);
  const root = createElement(ExpoRoot, {
    context: requireContext(resolve('apps/mobile/app')),
    location: path,
  });
  render(createElement(ServicesProvider, { services: app.services }, root));
  return app;
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** On iOS the action runs when the native modal reports its dismissal, which Jest's modal never does. */
export async function selectMenuItem(name) {
  await pressButton(name);
  const [dismissedModal] = screen.UNSAFE_queryAllByProps({ visible: false, transparent: true });
  if (dismissedModal) fireEvent(dismissedModal, 'dismiss');
}

/** `index` selects among fields with the same label. */
export async function pickDateOrTime(label, value, index = 0) {
  fireEvent.press((await screen.findAllByRole('button', { name: label }))[index]);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
}
