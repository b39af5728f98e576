import { hash, randomUUID } from 'node:crypto';
import { buildExtract } from '@business-travel/dev-server/src/builders/osm';
import { buildTrip, getCity } from '@business-travel/dev-server/src/builders/trips';
import { createMapBackend } from '@business-travel/test/app/map-backend';
import { pressButton, renderApp, startAccount } from '@business-travel/test/app/render-app';
import { act, screen } from '@testing-library/react-native';
import { readMapStorage } from '../offline-maps';
import { downloadDueTrips } from './download-due-trips';
import { isDownloadDue } from './download-schedule';
import { requestTripDownload } from './download-trip';
import { freeTripStorage } from './storage/free-storage';

const LISBON = getCity('Lisbon');
const TRIP = buildTrip({ cityName: 'Lisbon', startDate: '2027-03-03', endDate: '2027-03-05' });
const PLAN = { trip: TRIP, segments: [] };
const WEATHER = {
  city: LISBON,
  hours: [],
  forecast: [],
  attribution: null,
  fetchedAt: null,
  isUnavailable: true,
};

function createBackend() {
  const backend = createMapBackend(LISBON, buildExtract({}));
  backend.resources.set('/guides', { state: 'not_found', guide: null });
  return backend;
}

async function startTripAccount({ trips = [TRIP], isOnWifi = false } = {}) {
  const backend = createBackend();
  const { adapters, accountServices: account } = await startAccount({
    records: { trips },
    handleRequest: backend.handleRequest,
  });
  adapters.network.isOnWifi = async () => isOnWifi;
  return {
    account,
    backend,
    countGuideRequests: () => backend.requestedPaths.filter((path) => path === '/guides').length,
    countAreas: async () => (await readMapStorage(account)).areas.length,
    async syncAt(...times) {
      for (const time of times) {
        adapters.clock.setTime(`2027-03-01T${time}Z`);
        await downloadDueTrips(account);
      }
    },
  };
}

describe('isDownloadDue', () => {
  it.each([
    [false, '2027-02-27T23:59Z'],
    [true, '2027-02-28T00:00Z'],
    [true, '2027-03-04T12:00Z'],
    [false, '2027-03-07T12:00Z'],
  ])('returns %s at %s', (expected, now) => {
    expect(isDownloadDue(PLAN, Date.parse(now))).toBe(expected);
  });
});

describe('downloadDueTrips', () => {
  it('sends no request for a distant trip', async () => {
    const phone = await startTripAccount({ trips: [buildTrip()] });

    await phone.syncAt('12:00');

    expect(phone.countGuideRequests()).toBe(0);
  });

  it.each([
    [1, true],
    [0, false],
  ])('downloads %i areas when isOnWifi is %s', async (expectedCount, isOnWifi) => {
    const phone = await startTripAccount({ isOnWifi });

    await phone.syncAt('12:00', '12:01');

    expect(await phone.countAreas()).toBe(expectedCount);
  });

  it('sends no further request while it waits for Wi-Fi', async () => {
    const phone = await startTripAccount();

    await phone.syncAt('12:00', '13:00', '18:00');

    expect(phone.countGuideRequests()).toBe(1);
  });

  it('backs off after failures', async () => {
    const phone = await startTripAccount();
    phone.backend.resources.clear();

    await phone.syncAt('12:00', '12:01', '12:02', '12:03', '12:04', '12:05');

    expect(phone.countGuideRequests()).toBe(3);
  });

  it('does not download a freed trip again', async () => {
    const phone = await startTripAccount({ isOnWifi: true });
    await requestTripDownload(phone.account, PLAN);
    await freeTripStorage(phone.account, PLAN);

    await phone.syncAt('13:00', '14:00');

    expect(await phone.countAreas()).toBe(0);
  });
});

describe('freeTripStorage', () => {
  it('keeps an area that a downloaded trip shares', async () => {
    const pastTrip = buildTrip({ cityName: 'Lisbon', startDate: '2027-01-03', endDate: '2027-01-05' });
    const phone = await startTripAccount({ trips: [TRIP, pastTrip] });
    await requestTripDownload(phone.account, PLAN);

    await freeTripStorage(phone.account, { trip: pastTrip, segments: [] });

    expect(await phone.countAreas()).toBe(1);
  });
});

describe('a download that stops after 2 of 5 files', () => {
  async function renderInterruptedDownload(path = `/trips/${TRIP.id}`) {
    const backend = createBackend();
    backend.resources.set('/map/region', { pack: null, isPreparing: false });
    const bytes = new Uint8Array([37, 80, 68, 70]);
    const documents = ['A', 'B', 'C', 'D', 'E'].map((title) => ({
      id: randomUUID(),
      companyId: randomUUID(),
      tripId: TRIP.id,
      uploadedBy: 'Meridian',
      title,
      sizeBytes: bytes.length,
      sha256: hash('sha256', bytes),
    }));
    const serveDocument = ({ id }) => backend.resources.set(`/documents/${id}/content`, bytes);
    documents.slice(0, 2).forEach(serveDocument);
    const { accountServices } = await renderApp(path, {
      records: {
        trips: [TRIP],
        documents,
        tripWeather: [{ id: TRIP.id, tripId: TRIP.id, cities: [WEATHER] }],
      },
      handleRequest: backend.handleRequest,
    });
    await act(() => Promise.allSettled([requestTripDownload(accountServices, PLAN)]));
    return { restoreConnection: () => documents.forEach(serveDocument) };
  }

  it('shows "2 of 5" instead of "Ready offline"', async () => {
    await renderInterruptedDownload();

    await screen.findByText(/^2 of 5/);

    expect(screen.queryByText('Ready offline')).toBeNull();
  });

  it('completes after a retry', async () => {
    const { restoreConnection } = await renderInterruptedDownload();
    restoreConnection();

    await pressButton('Try again');

    expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
  });

  it('can be freed on the storage screen', async () => {
    await renderInterruptedDownload('/offline-storage');

    await pressButton('Delete downloads: Lisbon client week');

    expect(await screen.findByText('No trips downloaded')).toBeOnTheScreen();
  });
});
