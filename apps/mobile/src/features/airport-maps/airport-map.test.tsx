import { buildStatusRecord } from '@business-travel/dev-server/src/builders/flights';
import { buildExtract, createOsmBuilders } from '@business-travel/dev-server/src/builders/osm';
import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { findAirport } from '@business-travel/reference-data/airports';
import { createMapBackend } from '@business-travel/test/app/map-backend';
import { pressButton, renderApp, typeText } from '@business-travel/test/app/render-app';
import { screen } from '@testing-library/react-native';

const airport = findAirport('FRA');
const { buildPoint, buildWay } = createOsmBuilders(airport);
const extract = buildExtract({
  ways: [
    buildWay('0,-10 800,-10 800,10 0,10 0,-10', { aeroway: 'terminal' }),
    buildWay('0,500 90,500 90,590 0,500', { aeroway: 'terminal' }),
    buildWay('0,0 800,0', { highway: 'corridor' }),
  ],
  points: [
    buildPoint('0,0', { amenity: 'security_control' }),
    buildPoint('576,0', { aeroway: 'gate', ref: 'A8' }),
    buildPoint('720,0', { aeroway: 'gate', ref: 'A10' }),
    buildPoint('80,510', { aeroway: 'gate', ref: 'Z1' }),
  ],
});
const trip = buildTrip();
const inbound = buildFlight(trip);
const outbound = buildFlight(trip, {
  designator: 'LH 850',
  from: 'FRA 2027-03-16 08:00',
  to: 'HEL 2027-03-16 11:25',
});

async function renderAirportMap({ gate = 'A10', arrivalGate = null } = {}) {
  const backend = createMapBackend(airport, extract);
  const flightStatuses = [buildStatusRecord(inbound, { arrivalGate }), buildStatusRecord(outbound, { gate })];
  await renderApp(`/airport-map?segmentId=${outbound.id}`, {
    records: { trips: [trip], segments: [inbound, outbound], flightStatuses },
    handleRequest: backend.handleRequest,
  });
  return backend;
}

it("opens with the walk from security to the flight's gate", async () => {
  await renderAirportMap();

  expect(await screen.findByText('10 min walk to your gate')).toBeOnTheScreen();
});

it('starts at the arrival gate on a connection', async () => {
  await renderAirportMap({ arrivalGate: 'A8' });

  expect(await screen.findByText('2 min walk to your gate')).toBeOnTheScreen();
});

it('shows a transfer notice between separate buildings', async () => {
  await renderAirportMap({ arrivalGate: 'Z1' });

  expect(await screen.findByText('No known walkway')).toBeOnTheScreen();
});

it('routes to a searched gate', async () => {
  await renderAirportMap({ gate: null });
  await pressButton('Search FRA');
  await typeText('Gate, lounge, food or exit', 'a 08');

  await pressButton(/Gate A8/);

  expect(await screen.findByText('8 min to Gate A8')).toBeOnTheScreen();
});

it('opens again from the cache without the backend', async () => {
  const backend = await renderAirportMap();
  await screen.findByTestId('map-view');
  backend.resources.clear();
  await pressButton(/^Show Helsinki/);

  await pressButton(/^Show Frankfurt/);

  expect(await screen.findByText('10 min walk to your gate')).toBeOnTheScreen();
});
