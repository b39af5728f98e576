import { buildStatusRecord } from '@business-travel/dev-server/src/builders/flights';
import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { flightStatusesTable } from '@business-travel/domain/flights';
import { test } from '../support/browser/screenshot-fixtures';

/** An earlier scenario can have built the airport's pack already. */
async function answerPreparing(route) {
  await route.fulfill({ response: await route.fetch(), json: { pack: null, isPreparing: true } });
}

test('airport map', async ({ server, appLocale, openPhone, t, captureScreen }) => {
  const user = await server.createUser({ locale: appLocale });
  const trip = buildTrip({ startDate: '2040-03-15', endDate: '2040-03-19' });
  const flight = buildFlight(trip, { from: 'MVD 2040-03-15 14:05', to: 'MAD 2040-03-16 06:00' });
  await server.seedTrip(user, trip, [flight]);
  await server.seedRecords(user, flightStatusesTable, [buildStatusRecord(flight, { gate: '7' })]);
  const path = `/airport-map?segmentId=${flight.id}`;
  const statusUrl = `${server.url}/map/airports/*`;
  const phone = await openPhone(user, {
    path,
    beforeLoad: ({ page }) => page.route(statusUrl, answerPreparing),
  });
  await captureScreen('airport-preparing', phone.getText(t('maps:airport.preparingTitle')));
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.restartApp(path);
  await phone.getButton(t('maps:start.choose')).click({ timeout: 60_000 });
  await captureScreen('airport-search', phone.getButton(/1-2/));
  await phone.getButton(/1-2/).click();
  await captureScreen('airport-route', phone.getText(t('maps:airport.toGate')));
  await phone.getButton(t('maps:airport.switch')).click();
  await captureScreen('airport-unavailable', phone.getText(t('maps:airport.unavailable')));
});
