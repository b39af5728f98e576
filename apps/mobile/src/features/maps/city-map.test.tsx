import { existsSync } from 'node:fs';
import { buildExtract, createOsmBuilders } from '@business-travel/dev-server/src/builders/osm';
import { buildHotel, buildMeeting, buildTrip, getCity } from '@business-travel/dev-server/src/builders/trips';
import { segmentsTable } from '@business-travel/domain/trips';
import { createMapBackend } from '@business-travel/test/app/map-backend';
import { pressButton, renderApp, typeText } from '@business-travel/test/app/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range, uniq } from 'es-toolkit';

const city = getCity('Frankfurt');
const { getCoordinates, buildPoint, buildWay } = createOsmBuilders(city);
const extract = buildExtract({
  ways: [
    buildWay('0,0 400,0', { highway: 'residential', name: 'Zeil' }),
    buildWay('400,0 400,400', { highway: 'residential', name: 'Hasengasse' }),
    buildWay('800,0 400,0', { highway: 'residential', name: 'Ostend' }),
  ],
  points: [buildPoint('240,0', { amenity: 'cafe', name: 'Café Wacker' })],
});
const trip = buildTrip();
const hotel = buildHotel(trip, {
  start: { address: 'Hasengasse 4', coordinates: getCoordinates('400,400') },
});

/** Location is granted, and `moveTo` reports a new position. */
function createLocationAdapters() {
  let listener;
  const moveTo = (offset) => listener({ ...getCoordinates(offset), accuracyM: 5 });
  const watchPosition = (nextListener) => {
    listener = nextListener;
    moveTo('0,0');
    return () => undefined;
  };
  return { permissions: { getStatus: async () => 'granted' }, geolocation: { watchPosition, moveTo } };
}

async function renderMap({ adapters = createLocationAdapters(), isOnline = true } = {}) {
  const backend = createMapBackend(city, extract);
  const handleRequest = isOnline ? backend.handleRequest : undefined;
  const app = await renderApp(`/map?tripId=${trip.id}`, {
    records: { trips: [trip], segments: [hotel] },
    handleRequest,
    adapters,
  });
  return { ...app, backend };
}

async function renderDownloadedMap() {
  const { backend } = await renderMap();
  await pressButton(/^Download area · \d+ KB$/);
  await screen.findByText('Works offline');
  backend.resources.clear();
}

/** Every URL that MapLibre can request for `style`. */
function listResourceUrls({ sources, layers, glyphs, sprite }) {
  const fontStacks = uniq(JSON.stringify(layers).match(/"text-font":.*?\]/g)).map((match) =>
    JSON.parse(match.slice('"text-font":'.length)).join(),
  );
  return [
    ...Object.values(sources).flatMap(({ url, tiles }) => url?.replace('pmtiles://', '') ?? tiles ?? []),
    ...['.json', '.png', '@2x.json', '@2x.png'].map((suffix) => sprite + suffix),
    ...fontStacks.flatMap((fontStack) =>
      range(0, 65_536, 256).map((start) =>
        glyphs.replace('{fontstack}', fontStack).replace('{range}', `${start}-${start + 255}`),
      ),
    ),
  ];
}

it('gives the native map only existing local files for a downloaded area', async () => {
  await renderDownloadedMap();

  const urls = listResourceUrls(screen.getByTestId('map-view').props.mapStyle);

  expect(
    urls.filter((url) => !(url.startsWith('file://') && existsSync(url.slice('file://'.length)))),
  ).toEqual([]);
});

it('routes to a place found by searching a downloaded area', async () => {
  await renderDownloadedMap();
  await pressButton(/^Search Frankfurt/);
  await typeText('Place, street or address', 'cafe');

  await pressButton(/Café Wacker/);

  expect(await screen.findByText('3 min to Café Wacker')).toBeOnTheScreen();
});

it('reroutes when the traveller leaves the route', async () => {
  const { adapters } = await renderMap();
  await pressButton(/Hotel am Mainufer/);
  await screen.findByText('Turn left onto Hasengasse');

  act(() => adapters.geolocation.moveTo('700,0'));

  expect(await screen.findByText('Turn right onto Hasengasse')).toBeOnTheScreen();
});

it("gives the arrival time in the city's zone", async () => {
  await renderMap();

  await pressButton(/Hotel am Mainufer/);

  expect(await screen.findByText(/^800 m · arrive (13:10|1:10\sPM)$/)).toBeOnTheScreen();
});

it('centres on the hotel without the location permission', async () => {
  await renderMap({ adapters: {} });

  const { lat, lng } = hotel.startLocation.coordinates;
  expect((await screen.findByTestId('map-view')).props.camera.center).toEqual([lng, lat]);
});

it('says that the map is unavailable offline outside a downloaded area', async () => {
  await renderMap({ isOnline: false });

  expect(await screen.findByText('Map unavailable')).toBeOnTheScreen();
});

it('saves a dropped pin as the coordinates of a meeting', async () => {
  const meeting = buildMeeting(trip);
  const app = await renderApp(`/segments/${meeting.id}`, { records: { trips: [trip], segments: [meeting] } });
  await pressButton(/Search or drop a pin/);
  fireEvent(await screen.findByTestId('map-view'), 'press', { lat: 50.1, lng: 8.7 });

  await pressButton('Save location');

  await waitFor(async () =>
    expect(await app.listRecords(segmentsTable)).toMatchObject([
      { startLocation: { coordinates: { lat: 50.1, lng: 8.7 } } },
    ]),
  );
});

it("addresses a taxi driver in the country's language", async () => {
  await renderApp(`/taxi-card?segmentId=${hotel.id}`, { records: { trips: [trip], segments: [hotel] } });

  expect(await screen.findByText('Bitte fahren Sie mich zu dieser Adresse')).toBeOnTheScreen();
});
