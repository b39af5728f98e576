import { readFileSync } from 'node:fs';
import { test } from '../support/browser/screenshot-fixtures';

const FLIGHT_TEXT = readFileSync(
  'packages/confirmation-parser/fixtures/text-overnight-flight/input.txt',
  'utf8',
);

test('import', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, { path: '/import' });
  await captureScreen('import-empty', phone.getText(t('imports:empty.title')));
  await phone.page.getByRole('textbox').fill('Thanks for subscribing to our newsletter.');
  await phone.getButton(t('imports:paste.submit')).click();
  await captureScreen('import-failed', phone.getText(t('imports:failed.title')));
  await phone.goOffline();
  await phone.page.getByRole('textbox').fill(FLIGHT_TEXT);
  await phone.getButton(t('imports:paste.submit')).click();
  await captureScreen('import-queued', phone.getText(t('imports:queued.title')));
  await phone.goOnline();
  await captureScreen('import-review', phone.getText(/AY 16/));
});
