import { randomUUID } from 'node:crypto';
import { readdirSync, rmSync } from 'node:fs';
import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { SSO_APP_URL } from '@business-travel/domain/companies';
import { mockSystem } from '@business-travel/test/app/native-module-mocks';
import {
  createBackendResponse,
  DEFAULT_ACCOUNT,
  DEFAULT_PROFILE,
  typeText,
} from '@business-travel/test/app/render-app';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_ACTION_IDENTIFIER } from 'expo-notifications';
import { router } from 'expo-router';
import { setItemAsync } from 'expo-secure-store';
import { Appearance, AppRegistry, Linking } from 'react-native';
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

function listRouteFiles(group) {
  const fileNames = readdirSync(`apps/mobile/app/${group}`, { recursive: true });
  return fileNames.filter((name) => /(?<!_layout)\.tsx$/.test(name)).map((name) => `${group}/${name}`);
}

async function renderRoot() {
  render(<RootComponent />);
  services = screen.UNSAFE_getByType(App).props.services;
  await screen.findAllByRole('button');
}

async function openRoute(path) {
  await renderRoot();
  const pathname = path.replace('[segmentId]', flight.id).replace(/\[\w+\]/g, trip.id);
  const params = pathname === path ? { tripId: trip.id, segmentId: flight.id } : {};
  act(() => router.navigate({ pathname, params }));
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toEqual([]));
}

beforeAll(async () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1';
  globalThis.fetch = jest.fn(fetchFirstPull);
  errorListeners.add((error) => reportedErrors.push(error));
  await setItemAsync('session', JSON.stringify({ userId, token: 'test-token', email: 'alex@example.com' }));
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((_name, getComponent) => (RootComponent = getComponent()));
  jest.requireActual('../../index');
});

// Under Node, WatermelonDB creates its file in the working directory.
afterAll(() => rmSync(`account-${userId}.db`));

afterEach(() => expect(reportedErrors.splice(0)).toEqual([]));

async function expectRouteToRender(fileName) {
  await openRoute(`/${fileName.replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`);

  expect(screen.UNSAFE_queryAllByType(jest.requireActual(`../../app/${fileName}`).default).length).toBe(1);
}

describe('the production entry point, without a React tree', () => {
  it.each(['Locale', 'PluralRules', 'RelativeTimeFormat'])('installs the polyfill for Intl.%s', (name) => {
    expect(Intl[name]).toBeDefined();
  });

  it('syncs in the background task', async () => {
    await mockSystem.tasksByName.get('background-refresh')();

    expect(fetch.mock.calls[0][0].url).toBe('http://127.0.0.1/sync?since=0');
  });
});

describe('the production entry point, signed in', () => {
  it.each(listRouteFiles('(account)'))('renders %s', expectRouteToRender);

  it('passes the appearance setting to the system', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderRoot();

    await act(() => services.preferences.updatePreferences({ appearance: 'dark' }));

    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });
});

describe('the production entry point, with the camera and location permissions', () => {
  beforeAll(() => {
    mockSystem.grantedPermissions = ['camera', 'location'];
    // 50 m south of the Römerberg, which is in the bundled guide to Frankfurt.
    mockSystem.coordinates = { latitude: 50.10995, longitude: 8.6821, accuracy: 5 };
  });

  afterAll(() => {
    mockSystem.grantedPermissions = [];
  });

  it('starts the camera in the AR view', async () => {
    await openRoute('/ar');

    await waitFor(() => expect(screen.UNSAFE_getByType('VisionCameraView')).toHaveProp('isActive', true));
  });

  it('names the nearest place in the AR view', async () => {
    await openRoute('/ar');

    expect(await screen.findByText('Römerberg')).toBeOnTheScreen();
  });
});

describe('the production entry point, started by a tap on a notification', () => {
  beforeEach(() => {
    mockSystem.lastNotificationResponse = {
      actionIdentifier: DEFAULT_ACTION_IDENTIFIER,
      notification: { request: { identifier: '1', content: { data: { type: 'route', path: '/settings' } } } },
    };
  });

  it("opens the notification's screen", async () => {
    await renderRoot();

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('does not repeat the tap when the screens mount again', async () => {
    await renderRoot();
    await screen.findByRole('heading', { name: 'Settings' });
    screen.unmount();
    const pushRoute = jest.spyOn(router, 'push');

    await openRoute('/');

    expect(pushRoute).not.toHaveBeenCalled();
  });
});

describe('the production entry point, signed out', () => {
  beforeAll(() => services.sessionManager.signOut());

  it.each(listRouteFiles('(auth)'))('renders %s', expectRouteToRender);

  // Android also delivers the return URL to the router.
  it('keeps the sign-on form when its return URL arrives', async () => {
    Linking.addEventListener.mockClear();
    await openRoute('/company-sign-on');
    await typeText('Work e-mail', 'sam@example.com');
    const [[, handleUrl]] = Linking.addEventListener.mock.calls.slice(-1);

    await act(async () => handleUrl({ url: `${SSO_APP_URL}?code=abc` }));

    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('sam@example.com');
  });
});
