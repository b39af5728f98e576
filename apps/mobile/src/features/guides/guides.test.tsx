import { buildHotel, buildMeeting, buildTrip, getCity } from '@business-travel/dev-server/src/builders/trips';
import { segmentsTable } from '@business-travel/domain/trips';
import {
  createBackendResponse,
  pressButton,
  renderApp,
  typeText,
} from '@business-travel/test/app/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

const TRIP = buildTrip({ cityName: 'Lisbon', startDate: '2027-03-15', endDate: '2027-03-16' });
const POSITION = { lat: 38.7094, lng: -9.1335 };
const records = {
  trips: [TRIP],
  segments: [
    buildHotel(TRIP, { start: { coordinates: POSITION } }),
    buildMeeting(TRIP, { from: '2027-03-15 09:00', to: '2027-03-15 14:00' }),
  ],
};

function renderRemoteGuide(status) {
  const trip = buildTrip({ cityName: 'Graz' });
  return renderApp(`/trips/${trip.id}/guide`, {
    records: { trips: [trip] },
    handleRequest: ({ url }) =>
      status && url.includes('/guides?') ? createBackendResponse(status) : undefined,
  });
}

describe('GuideScreen', () => {
  it('shows the distance from the hotel offline', async () => {
    await renderApp(`/trips/${TRIP.id}/guide`, { records });

    expect(await screen.findByRole('button', { name: /São Jorge Castle/ })).toHaveTextContent(/500\sm/);
  });

  it('searches every section', async () => {
    await renderApp(`/trips/${TRIP.id}/guide`, { records });

    await typeText('Search Lisbon', 'custard');

    expect(await screen.findByText(/Pastéis de Belém/)).toBeOnTheScreen();
  });

  it('labels a downloaded guide in another language', async () => {
    const { lat, lng } = getCity('Graz');
    const places = [
      { id: 'see:uhrturm', name: 'Uhrturm', section: 'see', lat, lng, address: null, text: '' },
    ];

    await renderRemoteGuide({
      state: 'ready',
      guide: { city: 'Graz', language: 'de', places, sourceUrl: 'https://de.wikivoyage.org/wiki/Graz' },
    });

    expect(await screen.findByText('Not translated · Deutsch')).toBeOnTheScreen();
  });

  it.each([
    ['No guide to Graz yet', { state: 'not_found', guide: null }],
    ["This guide isn't downloaded yet", null],
  ])('shows "%s" for the response %j', async (expectedTitle, status) => {
    await renderRemoteGuide(status);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('ItineraryScreen', () => {
  it('adds only the selected stops, after the meeting', async () => {
    const app = await renderApp(`/itinerary?tripId=${TRIP.id}`, { records });
    fireEvent.press((await screen.findAllByRole('checkbox'))[1]);

    await pressButton('Add 3 stops');

    await screen.findByText('Added to your trip');
    const activities = (await app.listRecords(segmentsTable)).filter(({ type }) => type === 'activity');
    expect(activities.map(({ startAt }) => startAt > Date.parse('2027-03-15T14:00Z'))).toEqual([
      true,
      true,
      true,
    ]);
  });
});

describe('ArScreen', () => {
  async function renderArView(blockedPermission = null) {
    const listeners = new Set();
    const adapters = {
      permissions: { getStatus: async (name) => (name === blockedPermission ? 'blocked' : 'granted') },
      geolocation: {
        watchPosition(listener) {
          listener(POSITION);
          return () => undefined;
        },
      },
      orientationSensor: {
        watchOrientation(listener) {
          listeners.add(listener);
          listener({ headingDeg: 359, pitchDeg: 0, needsCalibration: false });
          return () => listeners.delete(listener);
        },
      },
    };
    await renderApp(`/ar?tripId=${TRIP.id}`, { records, adapters });
    return {
      countOpenDevices: () =>
        listeners.size + screen.queryAllByTestId('camera-view', { includeHiddenElements: true }).length,
    };
  }

  it('opens the place of a label', async () => {
    await renderArView();

    await pressButton(/São Jorge Castle · 500\sm/);

    expect(await screen.findByText(/Hilltop ramparts/)).toBeOnTheScreen();
  });

  it('releases its devices under another screen', async () => {
    const { countOpenDevices } = await renderArView();

    await pressButton(/São Jorge Castle/);

    await waitFor(() => expect(countOpenDevices()).toBe(0));
  });

  it('releases its devices in the background', async () => {
    AppState.addEventListener.mockClear();
    const { countOpenDevices } = await renderArView();
    await screen.findByText('São Jorge Castle');

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );

    expect(countOpenDevices()).toBe(0);
  });

  it.each([
    ['location', 'Allow location to look around'],
    ['camera', 'Allow the camera to look around'],
  ])('explains a blocked %s permission', async (permission, expectedTitle) => {
    await renderArView(permission);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});
