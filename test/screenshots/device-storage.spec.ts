import { test } from '../support/browser/screenshot-fixtures';

const ERROR_MESSAGE = 'The device storage is unreadable';

test.use({ expectedErrorPattern: new RegExp(`${ERROR_MESSAGE}|driver is not set up`) });

function stallDatabase() {
  indexedDB.open = () => ({});
}

function failDatabase(message) {
  indexedDB.open = () => {
    throw new Error(message);
  };
}

function failSessionRead(message) {
  Storage.prototype.getItem = (key) => {
    if (key === 'session') throw new Error(message);
    return localStorage[key] ?? null;
  };
}

test('slow database', async ({ openPhone, demo, captureScreen }) => {
  const { page } = await openPhone(demo.traveller, {
    beforeLoad: (phone) => phone.page.addInitScript(stallDatabase),
  });
  await captureScreen('database-loading', page.getByRole('progressbar'));
});

test('unreadable database', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, {
    beforeLoad: ({ page }) => page.addInitScript(failDatabase, ERROR_MESSAGE),
  });
  await captureScreen('database-read-error', phone.getText(t('common:errors.localRead')));
});

test('unreadable session', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, {
    beforeLoad: ({ page }) => page.addInitScript(failSessionRead, ERROR_MESSAGE),
  });
  await captureScreen('crash', phone.getText(t('common:errors.crash')));
});
