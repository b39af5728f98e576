import { test } from '../support/browser/screenshot-fixtures';

const LOCATION_GRANTED = { 'permission:location': 'granted' };
const BUILD_TIMEOUT_MS = 60_000;

async function openMontevideo(openPhone, demo, t, storage = LOCATION_GRANTED) {
  const phone = await openPhone(demo.traveller, {
    path: `/map?tripId=${demo.plans.montevideo.trip.id}`,
    storage,
  });
  await phone.getButton(t('maps:area.download')).waitFor({ timeout: BUILD_TIMEOUT_MS });
  await phone.waitForMap();
  return phone;
}

test('city map online', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openMontevideo(openPhone, demo, t);
  await captureScreen('map-overview', phone.getButton(t('maps:area.download')));
  await phone.getButton(t('maps:search.label')).click();
  await phone.page.getByRole('searchbox').fill('teatro');
  await captureScreen('map-search', phone.getText(/Teatro Sol/));
  await phone.page.getByRole('searchbox').fill('MVD');
  await phone.page
    .getByRole('dialog')
    .getByText(/Carrasco/)
    .first()
    .click();
  await phone.getText(t('maps:directions.inDistance')).first().waitFor();
  await phone.waitForMap();
  await captureScreen('map-drive', phone.getText(t('maps:directions.noTraffic')));
});

test('city map download', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openMontevideo(openPhone, demo, t);
  let fileCount = 0;
  await phone.page.route('**/map/packs/**', (route) => ++fileCount !== 3 && route.fallback());
  await phone.getButton(t('maps:area.download')).click();
  await phone.page.waitForRequest(() => fileCount === 2);
  await captureScreen('map-downloading', phone.getButton(t('maps:area.cancel')));
  await phone.getButton(t('maps:area.cancel')).click();
  await captureScreen('map-paused', phone.getButton(t('maps:area.resume')));
});

test('city map offline', async ({ openPhone, demo, t, captureScreen }) => {
  const tripId = demo.plans.montevideo.trip.id;
  const phone = await openMontevideo(openPhone, demo, t);
  await phone.getButton(t('maps:area.download')).click();
  await phone.getText(t('maps:area.ready')).waitFor();
  await phone.goOffline();
  await phone.restartApp(`/trips/${tripId}`);
  await phone.getText(t('maps:travelTime.foot')).last().scrollIntoViewIfNeeded();
  await captureScreen('map-timeline', phone.getText(t('maps:travelTime.foot')));
  await phone.restartApp(`/map?tripId=${tripId}`);
  await phone.getText(t('maps:area.ready')).waitFor();
  await phone.waitForMap();
  await captureScreen('map-downloaded', phone.getText(t('maps:area.ready')));
  await phone.getButton(/Hotel Plaza Matriz/).click();
  await phone.waitForMap();
  await captureScreen('map-walk-offline', phone.getText(t('maps:directions.toHotel')));
  await phone.getButton(t('maps:directions.inDistance')).last().click();
  await captureScreen('map-steps', phone.getText(t('maps:steps.arrive')));
  await phone.page.evaluate(() => localStorage.setItem('position', '{"lat":-34.8382,"lng":-56.0158}'));
  await phone.restartApp(`/map?tripId=${tripId}`);
  await phone.getText(t('maps:area.ready')).waitFor();
  await phone.waitForMap();
  await captureScreen('map-outskirts', phone.getText(t('maps:area.ready')));
  await phone.restartApp(`/map?tripId=${demo.plans.helsinki.trip.id}`);
  await captureScreen('map-unavailable', phone.getButton(t('common:actions.retry')));
});

test('city map without location', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openMontevideo(openPhone, demo, t, { 'permission:location': 'blocked' });
  await captureScreen('map-no-location', phone.getText(t('maps:location.blocked')));
  await phone.getButton(/Hotel Plaza Matriz/).click();
  await captureScreen('map-needs-start', phone.getText(t('maps:directions.needsStart')));
});

test('hotel on the map', async ({ openPhone, demo, t, captureScreen }) => {
  const hotel = demo.plans.montevideo.segments.find(({ type }) => type === 'hotel');
  const phone = await openPhone(demo.traveller, { path: `/segments/${hotel.id}` });
  await phone.getButton(t('maps:taxi.title')).scrollIntoViewIfNeeded();
  await captureScreen('map-segment', phone.getButton(t('maps:taxi.title')));
  await phone.getButton(t('maps:taxi.title')).click();
  await captureScreen('map-taxi-card', phone.getText(/Por favor/));
  await phone.page.goBack();
  await phone.getButton(t('maps:pin.move')).click();
  await phone.waitForMap();
  await captureScreen('map-set-location', phone.getButton(t('maps:pin.save')));
});
