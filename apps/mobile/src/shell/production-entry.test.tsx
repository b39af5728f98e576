import '@business-travel/test/app/native-module-mocks';
import { randomUUID } from 'node:crypto';
import { readdirSync, rmSync } from 'node:fs';
import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import {
  createBackendResponse,
  DEFAULT_ACCOUNT,
  DEFAULT_PROFILE,
} from '@business-travel/test/app/render-app';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { setItemAsync } from 'expo-secure-store';
import { AppRegistry } from 'react-native';
import { errorListeners } from '../report-error';
import { App } from './app';

const userId = randomUUID();
const trip = buildTrip();
const flight = buildFlight(trip);
const reportedErrors = [];
let RootComponent;
let services;

/** Answers the first pull. After that the app is offline. */
async function fetchFirstPull(request) {
  if (!request.url.includes('sync?since=0')) return new Response('Hotel Wi-Fi');
  const singleton = { id: userId, updatedAt: 1 };
  const account = { ...DEFAULT_ACCOUNT, ...singleton, isManager: true, companyId: randomUUID() };
  const records = {
    accounts: account,
    profiles: { ...DEFAULT_PROFILE, ...singleton },
    trips: trip,
    segments: flight,
  };
  const changes = Object.fromEntries(
    Object.entries(records).map(([name, record]) => [name, { updated: [record], deleted: [] }]),
  );
  return createBackendResponse({
    changes,
    timestamp: 5,
    hasMore: false,
    reset: false,
    epoch: userId,
    serverTime: Date.now(),
  });
}

function listRoutePaths(group) {
  const fileNames = readdirSync(`apps/mobile/app/${group}`, { recursive: true });
  return fileNames
    .filter((name) => /(?<!_layout)\.tsx$/.test(name))
    .map((name) => `/${name.replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`);
}

async function openRoute(path) {
  render(<RootComponent />);
  services = screen.UNSAFE_getByType(App).props.services;
  await screen.findAllByRole('button');
  act(() =>
    router.navigate(
      `${path.replace('[segmentId]', flight.id).replace(/\[\w+\]/g, trip.id)}?tripId=${trip.id}&segmentId=${flight.id}`,
    ),
  );
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toEqual([]));
}

beforeAll(async () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1';
  globalThis.fetch = fetchFirstPull;
  errorListeners.add((error) => reportedErrors.push(error));
  await setItemAsync('session', JSON.stringify({ userId, token: 'test-token', email: 'alex@example.com' }));
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((_name, getComponent) => (RootComponent = getComponent()));
  jest.requireActual('../../index');
});

// Under Node, WatermelonDB creates its file in the working directory.
afterAll(() => rmSync(`account-${userId}.db`));

async function expectNoError(path) {
  await openRoute(path);

  expect(reportedErrors.splice(0)).toEqual([]);
}

describe('the production entry point, signed in', () => {
  it.each(listRoutePaths('(account)'))('renders %s', expectNoError);
});

describe('the production entry point, signed out', () => {
  beforeAll(() => services.sessionManager.signOut());

  it.each(listRoutePaths('(auth)'))('renders %s', expectNoError);
});
