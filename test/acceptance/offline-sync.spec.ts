import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { expect, test } from '../support/browser/fixtures';

test('a restart in airplane mode shows the trips under the offline banner', async ({ server, openPhone }) => {
  const user = await server.createUser();
  await server.seedTrip(user, buildTrip({ title: 'Board meeting' }));
  const phone = await openPhone(user);
  await phone.getText('Board meeting').waitFor();
  await phone.goOffline();

  await phone.restartApp();

  await expect(phone.page.locator('body')).toContainText(/Offline · Last synced .*Board meeting/);
});

test('an offline edit reaches a second device after reconnecting', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const trip = buildTrip();
  await server.seedTrip(user, trip);
  const phone = await openPhone(user, { path: `/edit-trip?tripId=${trip.id}` });
  await phone.page.getByLabel('Title').fill('Renamed offline');
  await phone.goOffline();
  await phone.getButton('Save trip').click();

  await Promise.all([
    phone.page.waitForResponse((response) => response.url().endsWith('/sync')),
    phone.goOnline(),
  ]);

  const secondPhone = await openPhone(user);
  await expect(secondPhone.getText('Renamed offline')).toBeVisible();
});
