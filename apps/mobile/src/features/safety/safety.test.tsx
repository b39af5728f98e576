import { randomUUID } from 'node:crypto';
import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { MINUTE_MS } from '@business-travel/domain/time';
import { buildSafetyRequest } from '@business-travel/test/app/alerts';
import {
  createBackendResponse,
  pressButton,
  renderApp,
  startAccount,
} from '@business-travel/test/app/render-app';
import { act, screen } from '@testing-library/react-native';
import { refreshFeedStatuses } from '../alerts/queries';
import { handleBackgroundPositions, saveLocationConsent } from './location-sharing';

const trip = buildTrip({ cityName: 'Tokyo', startDate: '2027-02-27', endDate: '2027-03-03' });
const account = { companyId: randomUUID() };
const alert = buildSafetyRequest(trip);

describe('a safety request on Trips', () => {
  const options = { account, records: { trips: [trip], alerts: [alert] } };

  it('shows a help reply made offline as not sent', async () => {
    await renderApp('/', options);

    await pressButton('I need help');

    expect(await screen.findByText(/Not sent yet/)).toBeOnTheScreen();
  });

  it('shows the local emergency numbers after a help reply made offline', async () => {
    await renderApp('/', options);

    await pressButton('I need help');

    expect(await screen.findByRole('button', { name: /^Fire/ })).toHaveTextContent(/119/);
  });

  it('delivers a reply while sync fails', async () => {
    await renderApp('/', {
      ...options,
      handleRequest: ({ url }) => (url.endsWith('/safety-replies') ? createBackendResponse({}) : undefined),
    });

    await pressButton("I'm safe");

    expect(await screen.findByText(/Received/)).toBeOnTheScreen();
  });
});

describe('AlertFeedScreen', () => {
  it('names a failing feed', async () => {
    const statuses = [{ name: 'gdacs', state: 'failing', lastSuccessAt: null }];
    const { accountServices } = await renderApp('/alerts', {
      handleRequest: ({ url }) =>
        url.endsWith('/alert-feeds') ? createBackendResponse(statuses) : undefined,
    });

    await act(() => refreshFeedStatuses(accountServices));

    expect(await screen.findByText('Not updating · Natural disasters')).toBeOnTheScreen();
  });
});

describe('a background position', () => {
  const POSITION = { lat: 35.68, lng: 139.76 };

  async function startSharing({ shareLocation = true, permission = 'granted', now = undefined } = {}) {
    const sentPositions = [];
    const { adapters, services, accountServices } = await startAccount({
      now,
      account,
      records: { trips: [trip] },
      async handleRequest(request) {
        if (!request.url.endsWith('/position')) return undefined;
        sentPositions.push(await request.json());
        return createBackendResponse({});
      },
    });
    await adapters.secureStorage.setItem('permission:location', permission);
    await saveLocationConsent(accountServices, shareLocation);
    handleBackgroundPositions(services);
    return { ...adapters, sentPositions };
  }

  it.each([
    ['while sharing is off', { shareLocation: false }],
    ['without the permission', { permission: 'blocked' }],
    ['without an active trip', { now: '2027-03-10T12:00Z' }],
  ])('is not sent %s', async (_title, options) => {
    const { backgroundLocation, sentPositions } = await startSharing(options);

    await backgroundLocation.emitPosition(POSITION);

    expect(sentPositions).toEqual([]);
  });

  it.each([
    [29, 1],
    [30, 2],
  ])('that follows another by %i minutes makes %i requests', async (minuteCount, expectedCount) => {
    const { backgroundLocation, clock, sentPositions } = await startSharing();
    await backgroundLocation.emitPosition(POSITION);
    clock.advanceTime(minuteCount * MINUTE_MS);

    await backgroundLocation.emitPosition(POSITION);

    expect(sentPositions).toHaveLength(expectedCount);
  });

  it('stops the updates after the trip', async () => {
    const { backgroundLocation } = await startSharing({ now: '2027-03-10T12:00Z' });
    await backgroundLocation.startUpdates();

    await backgroundLocation.emitPosition(POSITION);

    expect(backgroundLocation.isUpdating).toBe(false);
  });
});
