import { test } from '../support/browser/screenshot-fixtures';

/** The PDF viewer reports no event to the page when it has drawn. */
const RENDER_TIME_MS = 2000;

test('documents', async ({ openPhone, demo, t, captureScreen }) => {
  const contentPattern = '**/documents/*/content';
  const phone = await openPhone(demo.traveller, {
    path: `/trips/${demo.plans.montevideo.trip.id}/documents`,
    beforeLoad: ({ page }) => page.route(contentPattern, (route) => route.abort()),
  });
  await captureScreen('documents-missing', phone.getText(t('documents:summary.incomplete')));
  await phone.getText('Travel policy').last().click();
  await captureScreen('document-missing', phone.getText(t('documents:missing')));
  await phone.page.unroute(contentPattern);
  await phone.restartApp('/documents');
  await captureScreen('documents', phone.getText(t('documents:summary.complete')));
  await phone.getText('Insurance certificate').click();
  await phone.page.waitForTimeout(RENDER_TIME_MS);
  await captureScreen('document', phone.page.getByTitle('PDF'));
});
