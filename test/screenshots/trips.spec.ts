import { buildMeeting } from '@business-travel/dev-server/src/builders/trips';
import { addDays } from '@business-travel/domain/time';
import { segmentsTable } from '@business-travel/domain/trips';
import { test } from '../support/browser/screenshot-fixtures';

test('trip list', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller);
  await captureScreen('trips', phone.getText('Helsinki summit'));
  await phone.goOffline();
  await captureScreen('trips-offline', phone.getText(t('sync:lastSynced')));
  await phone.getButton(t('trips:list.search')).click();
  await phone.page.getByRole('searchbox').fill('esplanadi');
  await captureScreen('trips-search', phone.getText('Helsinki summit'));
  await phone.page.getByRole('searchbox').fill('Oslo');
  await captureScreen('trips-search-empty', phone.getText(t('trips:list.searchHint')));
});

test('first sync', async ({ openPhone, demo, server, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, {
    beforeLoad: ({ page }) => page.context().route(`${server.url}/sync*`, () => undefined),
  });
  await captureScreen('trips-loading', phone.page.getByRole('progressbar'));
  await phone.page.route(`${server.url}/sync*`, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      status: 400,
      json: { error: { code: 'invalid_request', message: 'Refused by the test' } },
    }),
  );
  await phone.restartApp();
  await captureScreen('trips-server-error', phone.getText(t('common:errors.title')));
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.goOffline();
  await phone.restartApp();
  await captureScreen('trips-error', phone.getButton(t('common:actions.retry')));
});

test('trip form', async ({ openPhone, server, appLocale, t, captureScreen }) => {
  const phone = await openPhone(await server.createUser({ locale: appLocale }));
  await captureScreen('trips-empty', phone.getText(t('trips:list.emptyTitle')));
  await phone.getButton(t('trips:addTrip')).click();
  await captureScreen('trip-form', phone.getButton(t('trips:form.save')));
  await phone.page.getByRole('textbox').first().fill('Tokyo board meeting');
  await phone.getButton(t('trips:form.destination')).click();
  await phone.page.getByRole('searchbox').fill('tok');
  await captureScreen('city-picker', phone.getText('Tokyo'));
  await phone.getText('Tokyo').click();
  await phone.pickDateOrTime(phone.getButton(t('trips:form.startDate')), '2027-06-14');
  await phone.pickDateOrTime(phone.getButton(t('trips:form.endDate')), '2027-06-10');
  await phone.page.getByRole('radio').last().click();
  await phone.getButton(t('trips:form.save')).click();
  await captureScreen('trip-form-error', phone.page.getByRole('alert'));
});

test('trip detail', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, { path: `/trips/${demo.plans.montevideo.trip.id}` });
  await captureScreen('trip', phone.getText('Quarterly review'));
  await phone.getButton(t('trips:timeline.addToTrip')).click();
  await captureScreen('trip-add-menu', phone.getButton(t('trips:types.car')));
  await phone.restartApp(`/trips/${demo.plans.tokyo.trip.id}`);
  await captureScreen('trip-empty', phone.getText(t('trips:timeline.emptyTitle')));
});

test('trip with several stops', async ({ openPhone, demo, server, t, captureScreen }) => {
  const { trip } = demo.plans.helsinki;
  await server.seedRecords(demo.traveller, segmentsTable, [
    buildMeeting(trip, { title: 'Debrief', cityName: 'Madrid', from: `${addDays(trip.endDate, 1)} 09:00` }),
  ]);
  const phone = await openPhone(demo.traveller, { path: `/trips/${trip.id}` });
  await captureScreen('trip-extension', phone.getButton(t('trips:extension.confirm')));
  await phone.getText(t('trips:timeline.layover')).scrollIntoViewIfNeeded();
  await captureScreen('trip-stops', phone.getText(t('trips:timeline.layover')));
});

test('segment detail', async ({ openPhone, demo, t, captureScreen }) => {
  const { segments } = demo.plans.montevideo;
  const phone = await openPhone(demo.traveller, { path: `/segments/${segments.at(-1).id}` });
  await captureScreen('segment-flight', phone.getText('X7Q2LM'));
  await phone.restartApp(`/segments/${segments[1].id}`);
  await phone.waitForMap();
  await captureScreen('segment-hotel', phone.getText('84KQ21'));
  await phone.getButton(t('common:actions.more')).click();
  await captureScreen('segment-menu', phone.getButton(t('trips:segment.move')));
  await phone.getButton(t('trips:segment.move')).click();
  await captureScreen('segment-move', phone.getText('Helsinki summit'));
  await phone.restartApp('/segments/deleted');
  await captureScreen('not-found', phone.getText(t('common:notFound.title')));
});

test('segment forms', async ({ openPhone, demo, t, captureScreen }) => {
  const { trip, segments } = demo.plans.montevideo;
  const phone = await openPhone(demo.traveller, { path: `/edit-segment?segmentId=${segments[1].id}` });
  await captureScreen('segment-form-hotel', phone.getButton(t('common:actions.save')));
  for (const type of ['car', 'rail', 'meeting', 'flight']) {
    await phone.restartApp(`/add-segment?tripId=${trip.id}&type=${type}`);
    await captureScreen(`segment-form-${type}`, phone.getButton(t('common:actions.save')));
  }
  await phone.getButton(t('common:actions.save')).click();
  await captureScreen('segment-form-errors', phone.page.getByRole('alert'));
});
