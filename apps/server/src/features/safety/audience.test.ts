import { buildCircleArea } from '@business-travel/dev-server/src/builders/incidents';
import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { alertsTable } from '@business-travel/domain/alerts';
import { DAY_MS } from '@business-travel/domain/time';
import { buildActiveTrip, createTestCompany } from '@business-travel/test/companies';
import { setUpTestServer } from '@business-travel/test/server';
import { beforeEach, describe, expect, it } from 'vitest';
import { matchOpenIncidents } from './match-incidents';

const server = await setUpTestServer();
const { clock } = server.adapters;
const TOKYO_POSITION = { lat: 35.68, lng: 139.76 };
let company;

beforeEach(async () => {
  clock.setTime('2027-03-16T06:00Z');
  company = await createTestCompany(server);
});

async function countRecipients(alertFields) {
  return (await company.listRecipients(await company.issueAlert(alertFields))).length;
}

/** Their itinerary says Osaka, but their phone is in Tokyo. */
async function createTravellerOffItinerary() {
  const traveller = await company.createTraveller({
    trip: buildActiveTrip(server, { cityName: 'Osaka' }),
    shareLocation: true,
  });
  await traveller.api.put('position', { json: TOKYO_POSITION });
}

describe("an alert's audience", () => {
  it('includes a traveller who stays in the area', async () => {
    const traveller = await company.createTraveller();

    await company.issueAlert();

    expect(await server.pullRecords(traveller, alertsTable)).toMatchObject([
      { tripId: traveller.trip.id, needsSafetyReply: true },
    ]);
  });

  it("excludes another company's traveller", async () => {
    const traveller = await (await createTestCompany(server)).createTraveller();

    await company.issueAlert();

    expect(await server.pullRecords(traveller, alertsTable)).toEqual([]);
  });

  it.each([
    ['excludes a traveller outside the radius', { cityName: 'Osaka' }, 0],
    ['excludes a traveller who has left', { endDate: '2027-03-15' }, 0],
    ['includes an arrival within 24 hours', { startDate: '2027-03-17' }, 1],
    ['excludes an arrival after 24 hours', { startDate: '2027-03-18' }, 0],
  ])('%s', async (_title, tripFields, expectedCount) => {
    await company.createTraveller({ trip: buildActiveTrip(server, tripFields) });

    expect(await countRecipients()).toBe(expectedCount);
  });

  it('covers a whole country', async () => {
    await company.createTraveller({ trip: buildActiveTrip(server, { cityName: 'Osaka' }) });

    expect(await countRecipients({ area: { type: 'countries', countryCodes: ['JP'] } })).toBe(1);
  });

  it('includes a layover at an airport inside the area', async () => {
    const trip = buildTrip({ cityName: 'Singapore' });
    const segments = [
      buildFlight(trip, { from: 'LAX 2027-03-15 10:00', to: 'NRT 2027-03-16 14:00' }),
      buildFlight(trip, { from: 'NRT 2027-03-16 18:00', to: 'SIN 2027-03-17 00:30' }),
    ];
    await company.createTraveller({ trip, segments });

    const alertId = await company.issueAlert({ area: buildCircleArea('Narita', 10_000) });

    expect(await company.listRecipients(alertId)).toMatchObject([{ stopKind: 'layover' }]);
  });

  it.each([
    ['Suva', 1],
    ['Harare', 0],
  ])('of an area that crosses 180° has, in %s, %i recipients', async (cityName, expectedCount) => {
    await company.createTraveller({ trip: buildActiveTrip(server, { cityName }) });
    const area = { type: 'circle', center: { lat: -18, lng: -179.5 }, radiusM: 300_000 };

    expect(await countRecipients({ area })).toBe(expectedCount);
  });

  it('includes a traveller by device position', async () => {
    await createTravellerOffItinerary();

    expect(await company.listRecipients(await company.issueAlert())).toMatchObject([
      { stopKind: null, position: TOKYO_POSITION },
    ]);
  });

  it('is counted before sending by itineraries only', async () => {
    await company.createTraveller();
    await createTravellerOffItinerary();

    const response = company.manager.api.post('incidents/audience', {
      json: { area: buildCircleArea('Tokyo') },
    });

    expect(await response.json()).toEqual({ recipientCount: 1 });
  });

  it('gains a later arrival', async () => {
    await company.createTraveller({ trip: buildActiveTrip(server, { startDate: '2027-03-18' }) });
    const alertId = await company.issueAlert();

    clock.advanceTime(DAY_MS);
    await matchOpenIncidents(server.context);

    expect(await company.listRecipients(alertId)).toMatchObject([{ status: 'awaiting' }]);
  });

  it('keeps a traveller who deletes the trip', async () => {
    const traveller = await company.createTraveller();
    const alertId = await company.issueAlert();

    await server.pushChanges(traveller, { trips: { deleted: [traveller.trip.id] } });
    await matchOpenIncidents(server.context);

    expect(await company.listRecipients(alertId)).toHaveLength(1);
  });

  it('is found although another trip has an unknown time zone', async () => {
    await company.createTraveller({
      trip: buildActiveTrip(server, { cityName: 'Osaka', destinationTimeZone: 'Asia/Unknown' }),
    });
    await company.createTraveller();

    expect(await countRecipients()).toBe(1);
  });
});

describe('GET /company/travellers', () => {
  it('lists only the members on an active trip', async () => {
    const { userId } = await company.createTraveller();
    await company.createTraveller({ trip: buildActiveTrip(server, { startDate: '2027-03-18' }) });

    expect((await company.manager.api.get('company/travellers').json()).items).toMatchObject([
      { userId, cityName: 'Tokyo' },
    ]);
  });

  it('lists a member who has departed before the first date begins at the destination', async () => {
    const trip = buildActiveTrip(server, { cityName: 'Los Angeles', startDate: '2027-03-16' });
    await company.createTraveller({
      trip,
      segments: [buildFlight(trip, { from: 'HND 2027-03-16 10:00', to: 'LAX 2027-03-16 04:00' })],
    });

    expect((await company.manager.api.get('company/travellers').json()).items).toHaveLength(1);
  });

  it('keeps a member on an overnight flight home', async () => {
    const trip = buildActiveTrip(server, { cityName: 'Singapore', endDate: '2027-03-15' });
    await company.createTraveller({
      trip,
      segments: [buildFlight(trip, { from: 'SIN 2027-03-15 23:55', to: 'LHR 2027-03-16 06:30' })],
    });

    expect((await company.manager.api.get('company/travellers').json()).items).toHaveLength(1);
  });
});
