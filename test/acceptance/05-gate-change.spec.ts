import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { flightStatusesTable } from '@business-travel/domain/flights';
import { HOUR_MS } from '@business-travel/domain/time';
import { trackFlights } from '@business-travel/server/src/features/flights';
import { expect, test } from '../support/browser/fixtures';

/** Resolves once the phone shows gate B2 and has registered for push messages. */
async function openTrackedFlight({ server, openPhone }, designator) {
  const trip = buildTrip();
  const flight = buildFlight(trip, { designator });
  const now = flight.startAt - 5 * HOUR_MS;
  server.adapters.clock.setTime(now);
  server.adapters.flightStatusSource.changeFlight(flight, { gate: 'B2' });
  const user = await server.createUser();
  await server.seedTrip(user, trip, [flight]);
  await trackFlights(server.context, user.userId);
  await expect.poll(() => server.pullRecords(user, flightStatusesTable)).toMatchObject([{ fetchedAt: now }]);

  const phone = await openPhone(user, {
    path: `/segments/${flight.id}`,
    time: now,
    storage: { 'permission:notifications': 'granted' },
  });
  await phone.getText('B2').waitFor();
  await expect
    .poll(() =>
      server.database.selectFrom('pushTokens').select('token').where('userId', '=', user.userId).execute(),
    )
    .toHaveLength(1);
  return phone;
}

test('a gate change arrives as a push message', async ({ server, openPhone }) => {
  const phone = await openTrackedFlight({ server, openPhone }, 'LH 405');

  await server.anonymousApi.post('dev/flight-changes', { json: { flight: 'LH405', gate: 'B4' } });

  await expect(phone.page.getByLabel('Notification', { exact: true })).toContainText('Gate B4, was B2');
});

test('the segment shows the new gate', async ({ server, openPhone }) => {
  const phone = await openTrackedFlight({ server, openPhone }, 'LH 407');

  await server.anonymousApi.post('dev/flight-changes', { json: { flight: 'LH407', gate: 'B4' } });

  await expect(phone.getText('B4')).toBeVisible();
});
