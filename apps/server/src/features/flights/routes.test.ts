import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { MINUTE_MS } from '@business-travel/domain/time';
import { setUpTestServer } from '@business-travel/test/server';
import { describe, expect, it } from 'vitest';
import { trackFlights } from './track-flights';

const server = await setUpTestServer();
const { clock } = server.adapters;

describe('GET /flights/status', () => {
  it('lists every leg of the flight number', async () => {
    const user = await server.createUser();

    const { flights } = await user.api
      .get('flights/status?carrierCode=QF&flightNumber=1&date=2027-03-15')
      .json();

    expect(flights.map(({ departure }) => departure.airport)).toEqual(['SYD', 'SIN']);
  });

  it('refuses a malformed flight number', async () => {
    const user = await server.createUser();

    expect(
      (await user.api.get('flights/status?carrierCode=LH&flightNumber=4/0&date=2027-03-15')).status,
    ).toBe(400);
  });
});

describe('GET /flights/position', () => {
  async function trackFlightAt(designator, time) {
    clock.setTime(time);
    const user = await server.createUser();
    const trip = buildTrip();
    const segment = buildFlight(trip, { designator, from: 'JFK 2027-03-15 15:50' });
    await server.seedTrip(user, trip, [segment]);
    await trackFlights(server.context, user.userId);
    await server.runJobs();
    return { user, path: `flights/position?segmentId=${segment.id}` };
  }

  it('returns the position of an airborne flight', async () => {
    const { user, path } = await trackFlightAt('LH 1', '2027-03-15T20:00-04:00');

    expect(await user.api.get(path).json()).toMatchObject({
      callsign: 'DLH1',
      latitude: expect.closeTo(53, 0),
    });
  });

  it('returns null before departure', async () => {
    const { user, path } = await trackFlightAt('LH 2', '2027-03-15T12:00-04:00');

    expect(await user.api.get(path).json()).toBeNull();
  });

  it('serves a second request from the cache', async () => {
    const { user, path } = await trackFlightAt('LH 3', '2027-03-15T20:00-04:00');
    const firstPosition = await user.api.get(path).json();
    clock.advanceTime(MINUTE_MS);

    expect(await user.api.get(path).json()).toEqual(firstPosition);
  });

  it("returns 404 for another user's segment", async () => {
    const { path } = await trackFlightAt('LH 4', '2027-03-15T20:00-04:00');

    expect((await (await server.createUser()).api.get(path)).status).toBe(404);
  });
});

describe('POST /barcodes', () => {
  it.each(['Aztec', 'QR', 'PDF417', 'Code128'])('draws the %s format as a PNG', async (name) => {
    const user = await server.createUser();

    const { dataUri } = await user.api
      .post('barcodes', { json: { format: `PKBarcodeFormat${name}`, message: 'M1MÜLLER/JO ^1' } })
      .json();

    expect(dataUri).toMatch(/^data:image\/png;base64,iVBORw0KGgo/);
  });

  it('refuses a message over 1,000 characters', async () => {
    const user = await server.createUser();

    expect(
      (await user.api.post('barcodes', { json: { format: 'PKBarcodeFormatQR', message: 'A'.repeat(1001) } }))
        .status,
    ).toBe(400);
  });
});
