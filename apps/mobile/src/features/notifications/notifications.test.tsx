import { randomUUID } from 'node:crypto';
import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { buildSafetyRequest } from '@business-travel/test/app/alerts';
import {
  createBackendResponse,
  pressButton,
  renderApp,
  startAccount,
} from '@business-travel/test/app/render-app';
import { act, screen, waitFor } from '@testing-library/react-native';
import { registerPushToken } from './register-push-token';

const trip = buildTrip();
const flight = buildFlight(trip);
const alert = buildSafetyRequest(trip);
const alertPayload = { type: 'alert', alertId: alert.id, severity: 'critical' };

/** Accepts the requests to `path`, and collects their bodies. */
function createBackend(path) {
  const bodies = [];
  async function handleRequest(request) {
    if (!request.url.endsWith(path)) return undefined;
    bodies.push(await request.json());
    return createBackendResponse({});
  }
  return { bodies, handleRequest };
}

async function respondToNotification(response, handleRequest = undefined) {
  const app = await renderApp('/settings', {
    account: { companyId: randomUUID() },
    records: { trips: [trip], segments: [flight], alerts: [alert] },
    handleRequest,
  });
  await screen.findByRole('heading', { name: 'Settings' });
  await act(async () => app.adapters.notifications.emitResponse(response));
  return app;
}

describe('a tap on a notification', () => {
  it('opens its flight', async () => {
    const data = { type: 'flight', segmentId: flight.id, title: 'Gate changed', body: 'Now B12' };

    await respondToNotification({ actionId: null, data });

    expect(await screen.findByRole('button', { name: /boarding pass/i })).toBeOnTheScreen();
  });

  it('opens its alert', async () => {
    await respondToNotification({ actionId: null, data: alertPayload });

    expect(await screen.findByText(alert.body)).toBeOnTheScreen();
  });

  it('opens its route', async () => {
    await respondToNotification({ actionId: null, data: { type: 'route', path: '/documents' } });

    expect(await screen.findByRole('heading', { name: 'Documents' })).toBeOnTheScreen();
  });

  it('hides an open sheet', async () => {
    const { adapters } = await renderApp('/settings');
    await pressButton('Units');

    await act(async () =>
      adapters.notifications.emitResponse({ actionId: null, data: { type: 'route', path: '/credits' } }),
    );

    expect(screen.queryByText('Miles and °F', { includeHiddenElements: true })).toBeNull();
  });

  it('stays on the current screen for an unknown payload', async () => {
    await respondToNotification({ actionId: null, data: { type: 'survey' } });

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('an action button of a safety request', () => {
  it.each(['safe', 'help'])('sends the reply "%s"', async (state) => {
    const { bodies, handleRequest } = createBackend('/safety-replies');

    await respondToNotification({ actionId: state, data: alertPayload }, handleRequest);

    await waitFor(() => expect(bodies).toMatchObject([{ alertId: alert.id, state }]));
  });
});

describe('registerPushToken', () => {
  const token = 'ExponentPushToken[abc]';

  async function startAccountWithToken() {
    const { bodies, handleRequest } = createBackend('/push-token');
    const app = await startAccount({ handleRequest });
    app.adapters.notifications.getPushToken = async () => token;
    return { ...app, bodies };
  }

  it('sends the token once per app start', async () => {
    const { adapters, accountServices, bodies } = await startAccountWithToken();
    await adapters.permissions.requestPermission('notifications');

    await registerPushToken(accountServices);
    await registerPushToken(accountServices);

    expect(bodies).toEqual([{ token }]);
  });

  it('sends no token without the permission', async () => {
    const { accountServices, bodies } = await startAccountWithToken();

    await registerPushToken(accountServices);

    expect(bodies).toEqual([]);
  });
});
