import { test } from '../support/browser/screenshot-fixtures';

test('rejected record', async ({ openPhone, demo, server, t, captureScreen }) => {
  const tripId = demo.plans.tokyo.trip.id;
  const phone = await openPhone(demo.traveller, { path: `/add-segment?tripId=${tripId}&type=hotel` });
  await phone.page.getByRole('textbox').first().fill('Hotel Marunouchi');
  await phone.goOffline();
  await phone.getButton(t('common:actions.save')).click();
  await server
    .createApi(demo.traveller.token)
    .post('sync', { json: { changes: { trips: { updated: [], deleted: [tripId] } } } });
  await phone.restartApp('/unsynced');
  await captureScreen('unsynced-empty', phone.getText(t('sync:rejected.emptyTitle')));
  await phone.goOnline();
  await captureScreen('unsynced', phone.getText('Hotel Marunouchi'));
});

test('record that has not been pulled', async ({ openPhone, demo, server, captureScreen }) => {
  const phone = await openPhone(demo.traveller);
  await phone.page.getByRole('tab').first().waitFor();
  await phone.page.route(`${server.url}/sync*`, () => undefined);
  await phone.restartApp(`/segments/${crypto.randomUUID()}`);
  await captureScreen('record-loading', phone.page.getByRole('progressbar'));
});
