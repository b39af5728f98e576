import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { test } from '../support/browser/screenshot-fixtures';

const GRANTED = { 'permission:location': 'granted', 'permission:camera': 'granted' };

/** Runs in the page. It replaces Chromium's green test pattern with a drawn skyline. */
function installSkylineCamera() {
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 860 });
    const context = canvas.getContext('2d');
    const stream = canvas.captureStream();
    context.fillStyle = '#7FB0E0';
    context.fillRect(0, 0, 480, 860);
    for (const [index, top] of [250, 330, 200, 360, 290, 230].entries()) {
      context.fillStyle = ['#C9B79C', '#A8977F', '#DDD0BA'][index % 3];
      context.fillRect(index * 80, top, 80, 860);
    }
    context.fillStyle = '#6B6E75';
    context.fillRect(0, 540, 480, 320);
    return stream;
  };
}

function centerElement(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('offline trip with its guide', async ({ demo, openPhone, t, captureScreen }) => {
  test.slow();
  const tripPath = `/trips/${demo.plans.montevideo.trip.id}`;
  const phone = await openPhone(demo.traveller, { path: tripPath });
  await centerElement(phone.getText(t('offline:incomplete')));
  await captureScreen('offline-incomplete', phone.getText(t('offline:incomplete')));
  await phone.getButton(t('offline:download')).click();
  await phone.getText(t('offline:ready')).waitFor({ timeout: 120_000 });
  await phone.getText(t('offline:ready')).click();
  await centerElement(phone.getText(t('offline:kinds.visas')));
  await captureScreen('offline-ready', phone.getText(t('offline:ready')));
  await phone.restartApp(`/trips/${demo.plans.tokyo.trip.id}`);
  await phone.getButton(t('offline:download')).click();
  await phone.getText(t('offline:ready')).waitFor({ timeout: 60_000 });
  await phone.restartApp('/');
  await centerElement(phone.getText(t('offline:saved')).first());
  await captureScreen('offline-badge', phone.getText(t('offline:saved')));
  await phone.restartApp('/offline-storage');
  await captureScreen('offline-storage', phone.getButton(t('offline:storage.free')));

  await phone.restartApp(`${tripPath}/guide`);
  await phone.getButton(t('guides:plan.addToTrip')).click();
  await phone.page.getByRole('checkbox').nth(1).click();
  await phone.waitForMap();
  await captureScreen('guide-itinerary', phone.getText(t('guides:plan.title')));
  await phone.page.goBack();
  await captureScreen('guide', phone.getButton(t('guides:plan.addToTrip')));
  await phone.page.getByRole('searchbox').fill('mercado');
  await captureScreen('guide-search', phone.getButton(/Mercado del Puerto/));
  await phone.getButton(/Mercado del Puerto/).click();
  await phone.waitForMap();
  await captureScreen('guide-place', phone.getButton(t('maps:directions.title')));
});

test('guide states', async ({ server, appLocale, openPhone, t, captureScreen }) => {
  const user = await server.createUser({ locale: appLocale });
  const [tampere, springfield] = ['Tampere', 'Springfield'].map((cityName) =>
    buildTrip({ cityName, startDate: '2020-03-02', endDate: '2020-03-04' }),
  );
  await server.seedTrip(user, tampere);
  await server.seedTrip(user, springfield);
  const phone = await openPhone(user, { path: '/offline-storage' });
  await captureScreen('offline-storage-empty', phone.getText(t('offline:storage.empty')));
  await phone.restartApp(`/trips/${tampere.id}/guide`);
  await captureScreen('guide-preparing', phone.getText(t('guides:preparing.title')));
  await phone.getButton(t('guides:plan.view')).click();
  await captureScreen('guide-itinerary-example', phone.getText(t('guides:plan.example')));
  await phone.page.goBack();
  await phone.page.getByRole('searchbox').fill('tram');
  await phone.getButton(/By tram/).click();
  await captureScreen('guide-place-unlocated', phone.getButton('Wikivoyage'));
  await phone.restartApp(`/trips/${springfield.id}/guide`);
  await captureScreen('guide-empty', phone.getText(t('guides:empty.title')));
  await phone.goOffline();
  await captureScreen('guide-not-downloaded', phone.getText(t('guides:notDownloaded')));
});

test('guides of several cities', async ({ demo, openPhone, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, { path: `/trips/${demo.plans.helsinki.trip.id}/guide` });
  await captureScreen('guide-cities', phone.getButton(t('guides:plan.addToTrip')));
});

test('augmented reality', async ({ demo, openPhone, t, captureScreen }) => {
  test.slow();
  const scenarios = [
    ['ar', 'ready.message', GRANTED],
    [
      'ar-calibration',
      'calibration.title',
      { ...GRANTED, orientation: '{"headingDeg":300,"needsCalibration":true}' },
    ],
    ['ar-nothing-nearby', 'nothingNearby.message', { ...GRANTED, position: '{"lat":-34.8,"lng":-56}' }],
    ['ar-no-compass', 'noCompass.title', { ...GRANTED, orientation: 'null' }],
    ['ar-location-denied', 'locationNeeded', { 'permission:location': 'blocked' }],
    ['ar-camera-denied', 'cameraNeeded', { ...GRANTED, 'permission:camera': 'blocked' }],
  ];
  for (const [name, key, storage] of scenarios) {
    const phone = await openPhone(demo.traveller, {
      path: `/ar?tripId=${demo.plans.montevideo.trip.id}`,
      storage,
      beforeLoad: ({ page }) => page.addInitScript(installSkylineCamera),
    });
    await captureScreen(name, phone.getText(t(`guides:ar.${key}`)));
    await phone.page.close();
  }
});
