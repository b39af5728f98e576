import { buildFlight, buildHotel, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { addDays, getUtcDate } from '@business-travel/domain/time';
import { visaRuleSetsTable } from '@business-travel/domain/visas';
import { refreshTripWeather } from '@business-travel/server/src/features/weather';
import { test as baseTest, expect } from '../support/browser/fixtures';
import { createTestCompany } from '../support/companies';

const BUILD_TIMEOUT_MS = 120_000;
const TODAY = getUtcDate(Date.now());
const DATES = { startDate: addDays(TODAY, 2), endDate: addDays(TODAY, 5) };
const VISA_RULE = {
  passportCountry: 'ES',
  destinationCountry: 'UY',
  requirement: 'free',
  maxStayDays: 90,
  checkedAt: TODAY,
};

const test = baseTest.extend({
  async plan({}, provide) {
    const trip = buildTrip({ cityName: 'Montevideo', ...DATES });
    const flight = buildFlight(trip, { from: `MVD ${trip.endDate} 14:05`, to: `EZE ${trip.endDate} 15:00` });
    const hotel = buildHotel(trip, { start: { coordinates: { lat: -34.9059, lng: -56.2005 } } });
    await provide({ trip, flight, hotel });
  },

  /** Has prepared the trip with one tap, opened nothing else, and lost its connection. */
  async phone({ server, openPhone, plan: { trip, flight, hotel } }, provide) {
    const company = await createTestCompany(server);
    const user = await company.createTraveller({ passportCountries: ['ES'] });
    await company.uploadDocument(user, { title: 'Insurance' });
    await server.seedTrip(user, trip, [flight, hotel]);
    await server.seedRecords(user, visaRuleSetsTable, [
      { id: user.userId, updatedAt: Date.now(), cachedAt: Date.now(), rules: [VISA_RULE] },
    ]);
    await refreshTripWeather(server.context, user.userId, trip.id);
    const phone = await openPhone(user, { path: `/trips/${trip.id}` });
    await phone.getButton('Download now').click();
    await phone.getText('Ready offline').waitFor({ timeout: BUILD_TIMEOUT_MS });
    await phone.goOffline();
    await provide(phone);
  },
});

// One worker runs these tests, so the server builds the region once.
test.describe.configure({ mode: 'default', timeout: 2 * BUILD_TIMEOUT_MS });

test('a prepared trip opens its document offline', async ({ phone, plan }) => {
  await phone.restartApp(`/trips/${plan.trip.id}/documents`);

  await phone.getButton('Insurance').click();

  await expect(phone.page.getByTitle('PDF')).toHaveAttribute('src', /^blob:/);
});

test('a prepared trip opens its airport map offline', async ({ phone, plan }) => {
  await phone.restartApp(`/airport-map?segmentId=${plan.flight.id}`);

  await expect(phone.getText('Gates')).toBeVisible();
});

test('a prepared trip opens its visa rule offline', async ({ phone, plan }) => {
  await phone.restartApp(`/visas?tripId=${plan.trip.id}`);

  await expect(phone.getText(/90 days/)).toBeVisible();
});

test('a prepared trip gives directions to a guide place offline', async ({ phone, plan }) => {
  await phone.restartApp(`/trips/${plan.trip.id}/guide`);
  await phone.getButton(/Teatro Solís/).click();

  await phone.getButton('Directions').click();

  await expect(phone.getText(/\d\smin to Teatro Solís/)).toBeVisible();
});

test('a guide that is not bundled downloads before departure without a tap', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const trip = buildTrip({ cityName: 'Tampere', ...DATES });
  await server.seedTrip(user, trip);
  const searchParams = { name: 'Tampere', lat: trip.destinationLat, lng: trip.destinationLng, locale: 'en' };
  await expect.poll(() => user.api.get('guides', { searchParams }).json()).toMatchObject({ state: 'ready' });
  const phone = await openPhone(user, { path: `/trips/${trip.id}` });
  await phone.getText(/on this phone/).waitFor();
  await phone.goOffline();

  await phone.restartApp(`/trips/${trip.id}/guide`);

  await expect(phone.getButton(/Vapriikki/)).toBeVisible();
});
