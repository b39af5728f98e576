import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { HOUR_MS } from '@business-travel/domain/time';
import { expect, test } from '../support/browser/fixtures';

async function openFlight30HoursAhead({ server, openPhone }) {
  const user = await server.createUser();
  const trip = buildTrip();
  const flight = buildFlight(trip);
  await server.seedTrip(user, trip, [flight]);
  const phone = await openPhone(user, {
    path: `/segments/${flight.id}`,
    time: flight.startAt - 30 * HOUR_MS,
  });
  await phone.getText(/^Check-in opens/).waitFor();
  return phone;
}

test('check-in is disabled 30 hours before departure', async ({ server, openPhone }) => {
  const phone = await openFlight30HoursAhead({ server, openPhone });

  await expect(phone.getButton('Check in')).toBeDisabled();
});

test('check-in becomes enabled 23 hours before departure', async ({ server, openPhone }) => {
  const phone = await openFlight30HoursAhead({ server, openPhone });

  await phone.page.clock.fastForward(7 * HOUR_MS);

  await expect(phone.getButton('Check in')).toBeEnabled();
});
