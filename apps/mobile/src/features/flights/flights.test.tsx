import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { buildStatusRecord, buildWait } from '@business-travel/dev-server/src/builders/flights';
import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { HOUR_MS, MINUTE_MS } from '@business-travel/domain/time';
import { segmentsTable } from '@business-travel/domain/trips';
import {
  createBackendResponse,
  pressButton,
  renderApp,
  typeText,
} from '@business-travel/test/app/render-app';
import { buildPkpass } from '@business-travel/test/pkpass';
import { fireEvent, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { THEMES } from '../../ui';

const NOW = Date.parse('2027-03-15T10:00-04:00');
const trip = buildTrip();
const flight = buildFlight(trip, { from: 'JFK 2027-03-15 15:50', confirmationCode: 'X7Q2LM' });

function renderScreen(path, { records, ...options } = {}) {
  return renderApp(path, {
    now: NOW,
    records: { trips: [trip], segments: [flight], ...records },
    ...options,
  });
}

describe('FlightScreen', () => {
  it('says "Scheduled" without live data', async () => {
    await renderScreen(`/segments/${flight.id}`);

    expect(await screen.findByText('Scheduled · No live updates yet')).toBeVisible();
  });

  it.each([
    [
      { gate: 'B4', previousGate: 'B2', delayMin: 25, fetchedAt: NOW },
      '25 min late · Gate was B2 · Updated just now',
    ],
    [{ fetchedAt: NOW }, 'On time · Updated just now'],
    [{ fetchedAt: NOW - 3 * HOUR_MS }, 'Scheduled · Updated 3 hours ago'],
  ])('describes %j as "%s"', async (status, expected) => {
    await renderScreen(`/segments/${flight.id}`, {
      records: { flightStatuses: [buildStatusRecord(flight, status)] },
    });

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('shows a stale wait in grey', async () => {
    const waits = [buildWait({ minutes: 22, measuredAt: NOW - 61 * MINUTE_MS })];
    await renderScreen(`/segments/${flight.id}`, {
      records: {
        airportWaits: [{ id: flight.id, segmentId: flight.id, airport: 'JFK', waits, isUnavailable: false }],
      },
    });

    expect(await screen.findByText('22 min')).toHaveStyle({ color: THEMES.light.colors.textSecondary });
  });
});

describe('CheckInScreen', () => {
  it("opens the airline's check-in page", async () => {
    await renderScreen(`/segments/${flight.id}`);

    await pressButton('Check in');

    expect((await screen.findByTestId('web-view')).props.url).toBe(
      'https://www.lufthansa.com/us/en/online-check-in',
    );
  });

  it('offers a retry when the page fails to load', async () => {
    await renderScreen(`/check-in?segmentId=${flight.id}`);

    fireEvent(await screen.findByTestId('web-view'), 'error');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });
});

describe('FlightLookup', () => {
  const { info } = buildStatusRecord(
    buildFlight(trip, { from: 'FRA 2027-03-15 10:55', to: 'JFK 2027-03-15 14:35' }),
  );
  const handleRequest = ({ url }) =>
    url.includes('flights/status')
      ? createBackendResponse({ flights: url.includes('flightNumber=400&') ? [info] : [] })
      : undefined;

  it('fills in a new flight from its number', async () => {
    const app = await renderScreen(`/add-segment?tripId=${trip.id}&type=flight`, {
      handleRequest,
      records: { segments: [] },
    });

    await typeText('Flight number', 'lh400');
    await screen.findByText('Filled in');
    await pressButton('Save');

    await waitFor(async () =>
      expect(await app.listRecords(segmentsTable)).toMatchObject([
        { arrAirport: 'JFK', startAt: Date.parse('2027-03-15T10:55+01:00') },
      ]),
    );
  });

  it('clears the filled-in flight when another number is not found', async () => {
    await renderScreen(`/add-segment?tripId=${trip.id}&type=flight`, {
      handleRequest,
      records: { segments: [] },
    });
    await typeText('Flight number', 'lh400');
    await screen.findByText('10:55');

    await typeText(/^Flight number/, 'lh4009');

    await waitForElementToBeRemoved(() => screen.getByText('10:55'));
  });

  it('asks before replacing entered times', async () => {
    await renderScreen(`/edit-segment?segmentId=${flight.id}`, { handleRequest });

    await typeText(/^Flight number/, 'lh400');

    expect(await screen.findByText('Fill in')).toBeVisible();
  });
});

describe('BoardingPassScreen', () => {
  const directory = mkdtempSync(`${tmpdir()}/boarding-pass-`);
  afterAll(() => rmSync(directory, { recursive: true }));

  async function pickFile(bytes, { mimeType = 'application/octet-stream', handleRequest } = {}) {
    writeFileSync(`${directory}/pass`, bytes);
    const mediaPicker = {
      downscalePhoto: async (uri) => uri,
      pickFile: async () => ({
        uri: `file://${directory}/pass`,
        name: 'pass',
        mimeType,
      }),
    };
    await renderScreen(`/segments/${flight.id}`, { adapters: { mediaPicker }, handleRequest });
    await pressButton('Add boarding pass');
    await pressButton('Choose a file');
  }

  it('shows the barcode of an imported pass offline', async () => {
    let isOnline = true;
    await pickFile(buildPkpass(), {
      handleRequest: ({ url }) =>
        isOnline && url.endsWith('barcodes')
          ? createBackendResponse({ dataUri: 'data:image/png;base64,AA==' })
          : undefined,
    });
    await screen.findByLabelText('Barcode');
    isOnline = false;

    await pressButton('Close');
    await pressButton('Boarding pass');

    expect(await screen.findByLabelText('Barcode')).toBeVisible();
  });

  it('shows a PDF pass in the viewer', async () => {
    await pickFile('%PDF-1.7', { mimeType: 'application/pdf' });

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  it('shows a screenshot as an image', async () => {
    await pickFile('PNG', { mimeType: 'image/png' });

    expect(await screen.findByRole('img', { name: 'Boarding pass' })).toBeOnTheScreen();
  });

  it('explains why it refuses another kind of file', async () => {
    await pickFile('Dear passenger');

    expect(await screen.findByText(/isn't a boarding pass we can read/)).toBeVisible();
  });
});
