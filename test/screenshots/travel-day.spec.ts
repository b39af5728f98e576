import { buildStatusRecord, buildWait } from '@business-travel/dev-server/src/builders/flights';
import {
  buildFlight,
  buildHotel,
  buildMeeting,
  buildTrip,
} from '@business-travel/dev-server/src/builders/trips';
import { flightStatusesTable } from '@business-travel/domain/flights';
import { HOUR_MS, MINUTE_MS } from '@business-travel/domain/time';
import { visaRuleSetsTable } from '@business-travel/domain/visas';
import { airportWaitsTable } from '@business-travel/domain/waits';
import { test as screenshotTest } from '../support/browser/screenshot-fixtures';
import { buildPkpass } from '../support/pkpass';

const GRANTED_NOTIFICATIONS = { 'permission:notifications': 'granted' };
const LIVE_FIELDS = { gate: 'B4', arrivalGate: 'Z52', terminal: '1', aircraftModel: 'Airbus A350-900' };

function getNewYorkInstant(time, day = 15) {
  return Date.parse(`2027-03-${day}T${time}-04:00`);
}

function buildFrankfurtPlan() {
  const trip = buildTrip();
  const segments = [
    buildFlight(trip, { confirmationCode: 'X7Q2LM', seat: '14C' }),
    buildHotel(trip, { from: '2027-03-16', start: { address: 'Untermainkai 12' } }),
    buildMeeting(trip, { to: '2027-03-16 12:00', start: { address: 'Taunusanlage 8' } }),
  ];
  return { trip, segments };
}

const test = screenshotTest.extend({
  /** Opens Trips at `now`, with `live` as the status of the plan's first segment. */
  async openTravelDay({ server, openPhone, appLocale }, provide) {
    await provide(
      async ({ now, live, plan = buildFrankfurtPlan(), waitAgeMin = 4, storage = GRANTED_NOTIFICATIONS }) => {
        const user = await server.createUser({ locale: appLocale });
        const [flight] = plan.segments;
        const measuredAt = now - waitAgeMin * MINUTE_MS;
        const waits = [
          buildWait({ checkpoint: 'Terminal 1', measuredAt }),
          buildWait({ kind: 'reported', minutes: 25, measuredAt }),
        ];
        await server.seedTrip(user, plan.trip, plan.segments);
        await server.seedRecords(user, flightStatusesTable, [
          buildStatusRecord(flight, { ...LIVE_FIELDS, fetchedAt: now - MINUTE_MS, ...live }),
        ]);
        await server.seedRecords(user, airportWaitsTable, [
          {
            id: flight.id,
            segmentId: flight.id,
            updatedAt: now,
            airport: 'JFK',
            waits,
            isUnavailable: false,
          },
        ]);
        return { user, plan, flight, phone: await openPhone(user, { time: now, storage }) };
      },
    );
  },
});

const PHASES = {
  'check-in': { now: getNewYorkInstant('19:00', 14), live: { gate: null, arrivalGate: null } },
  'at-airport': { now: getNewYorkInstant('14:30') },
  boarding: { now: getNewYorkInstant('15:20'), live: { status: 'boarding' } },
  landed: {
    now: getNewYorkInstant('00:20', 16),
    live: { status: 'landed', delayMin: -8, baggageBelt: '14' },
  },
  cancelled: { now: getNewYorkInstant('09:41'), live: { status: 'cancelled' } },
  diverted: { now: getNewYorkInstant('21:30'), live: { status: 'diverted', diversionAirport: 'DUB' } },
};

for (const [name, options] of Object.entries(PHASES)) {
  test(`flight: ${name}`, async ({ openTravelDay, captureScreen }) => {
    const { phone } = await openTravelDay(options);
    await captureScreen(`next-${name}`, phone.getButton(/LH 401/));
    await phone.getButton(/LH 401/).click();
    await captureScreen(`flight-${name}`, phone.getText('X7Q2LM'));
  });
}

test('flight: delayed', async ({ openTravelDay, t, captureScreen }) => {
  const { phone } = await openTravelDay({
    now: getNewYorkInstant('10:41'),
    live: { delayMin: 25, previousGate: 'B2' },
  });
  await captureScreen('next-leave-by', phone.getText(t('travel-day:phases.leaveBy')));
  await phone.getButton(/LH 401/).click();
  await captureScreen('flight-delayed', phone.getText('X7Q2LM'));
  await phone.getText(t('travel-day:leave.estimatedDrive')).click();
  await captureScreen('flight-leave-by', phone.getText(t('travel-day:leave.marginDetail')));
  await phone.page.keyboard.press('Escape');
  await phone.getButton(t('flights:waits.security')).click();
  await captureScreen('flight-waits', phone.getText(t('flights:waits.question')));
  await phone.page.keyboard.press('Escape');
  await phone.getButton(t('flights:checkIn.action')).click();
  await captureScreen('check-in', phone.getButton(t('flights:checkIn.copyCode')));
});

test('flight: in the air', async ({ openTravelDay, captureScreen }) => {
  const now = getNewYorkInstant('20:30');
  const position = { callsign: 'DLH401', latitude: 53.2, longitude: -33.5, reportedAt: now };
  const { phone } = await openTravelDay({ now, live: { status: 'departed' } });
  await phone.page.route('**/flights/position*', async (route) =>
    route.fulfill({ response: await route.fetch(), status: 200, json: position }),
  );
  await captureScreen('next-in-air', phone.getButton(/LH 401/));
  await phone.getButton(/LH 401/).click();
  await captureScreen('flight-in-air', phone.getText(/DLH401/));
});

test('flight: stale', async ({ openTravelDay, t, captureScreen }) => {
  const now = getNewYorkInstant('10:41');
  const { phone } = await openTravelDay({
    now,
    live: { fetchedAt: now - 3 * HOUR_MS, isUnavailable: true },
    waitAgeMin: 130,
    storage: { 'permission:notifications': 'blocked' },
  });
  await phone.getButton(/LH 401/).click();
  await phone.goOffline();
  await captureScreen('flight-stale', phone.getText(t('sync:lastSynced')));
  await phone.getText(/Demo data/).scrollIntoViewIfNeeded();
  await captureScreen('flight-notifications-off', phone.getText(/Demo data/));
});

test('connection', async ({ openTravelDay, t, captureScreen }) => {
  const trip = buildTrip({ cityName: 'Helsinki' });
  const segments = [
    buildFlight(trip),
    buildFlight(trip, { designator: 'LH 848', from: 'FRA 2027-03-16 07:45', to: 'HEL 2027-03-16 11:10' }),
    buildMeeting(trip, { from: '2027-03-16 11:30', to: '2027-03-16 13:00' }),
    buildHotel(trip, { title: 'Hotel Esplanadi', from: '2027-03-16', to: '2027-03-18' }),
  ];
  const { phone } = await openTravelDay({
    now: getNewYorkInstant('02:11', 16),
    plan: { trip, segments },
    live: { status: 'landed', delayMin: 110 },
  });
  await captureScreen('next-connecting', phone.getButton(/LH 848/));
  await phone.getText(trip.title).click();
  await captureScreen('timeline-warnings', phone.getButton(t('travel-day:hotelGap.add')));
  await phone.getButton(t('weather:title')).click();
  await captureScreen('weather-empty', phone.getText(t('weather:emptyTitle')));
  await phone.page.goBack();
  await phone.getButton(t('visas:badges.unknown')).click();
  await captureScreen('visas-no-passport', phone.getText(t('visas:noPassport.title')));
});

test('boarding pass', async ({ openTravelDay, t, captureScreen }) => {
  const { phone } = await openTravelDay({ now: getNewYorkInstant('15:20'), live: { status: 'boarding' } });
  await phone.getButton(/LH 401/).click();
  await phone.getButton(t('flights:pass.add')).click();
  await captureScreen('boarding-pass-empty', phone.getButton(t('flights:pass.chooseFile')));
  await phone.goOffline();
  phone.page.once('filechooser', (chooser) =>
    chooser.setFiles({
      name: 'pass.pkpass',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(buildPkpass()),
    }),
  );
  await phone.getButton(t('flights:pass.chooseFile')).click();
  await captureScreen('boarding-pass-offline', phone.getText(t('flights:pass.barcodePending')));
  await phone.goOnline();
  await captureScreen('boarding-pass', phone.page.getByAltText(t('flights:pass.barcode')));
});

test('demo trips', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.manager);
  await captureScreen('demo-trips', phone.getButton(/LH 1113/));
  await phone.getText('New York investor day').click();
  await captureScreen('demo-timeline', phone.getButton(t('visas:badges.eta')));
  await phone.getButton(t('visas:badges.eta')).click();
  await captureScreen('visas', phone.getText(t('visas:headlines.eta')));
  await phone.page.goBack();
  await phone.getButton(/°/).click();
  await captureScreen('weather', phone.getText(t('weather:updated')));
  await phone.page.goBack();
  await phone.getButton(t('common:actions.more')).click();
  await captureScreen('trip-sharing', phone.getButton(t('travel-day:feed.title')));
  await phone.getButton(t('travel-day:feed.title')).click();
  await captureScreen('calendar-feed-off', phone.getButton(t('travel-day:feed.create')));
  await phone.getButton(t('travel-day:feed.create')).click();
  await captureScreen('calendar-feed', phone.getButton(t('travel-day:feed.copy')));
});

test('expired visa rules', async ({ openPhone, server, appLocale, t, captureScreen }) => {
  const user = await server.createUser({ locale: appLocale, passportCountries: ['GB'] });
  const trip = buildTrip({ cityName: 'Lagos' });
  const rule = {
    passportCountry: 'GB',
    destinationCountry: 'NG',
    requirement: 'required',
    maxStayDays: null,
    checkedAt: '2026-10-02',
  };
  await server.seedTrip(user, trip, [
    buildFlight(trip),
    buildFlight(trip, { designator: 'LH 568', from: 'FRA 2027-03-16 11:00', to: 'LOS 2027-03-16 17:30' }),
  ]);
  await server.seedRecords(user, visaRuleSetsTable, [
    { id: user.userId, updatedAt: 0, cachedAt: 0, rules: [rule] },
  ]);
  const phone = await openPhone(user, { path: `/visas?tripId=${trip.id}` });
  await captureScreen('visas-expired', phone.getText(t('visas:headlines.unknown')));
});

test('flight lookup', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, {
    path: `/add-segment?tripId=${demo.plans.tokyo.trip.id}&type=flight`,
  });
  await phone.page.getByRole('textbox').first().fill('lh400');
  await captureScreen('flight-lookup', phone.getText(t('flights:lookup.filled')));
  await phone.page.getByRole('textbox').first().fill('LH 9999');
  await captureScreen('flight-lookup-empty', phone.getText(t('flights:lookup.notFound')));
});
