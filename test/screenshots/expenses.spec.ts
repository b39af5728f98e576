import { buildExpense } from '@business-travel/dev-server/src/builders/expenses';
import { expensesTable } from '@business-travel/domain/expenses';
import { downloadSharedFile } from '../support/browser/files';
import { getOutputPath, test } from '../support/browser/screenshot-fixtures';

const NOTES = { en: '=Lunch, "quick"', de: 'Mittagessen', ja: '取引先と昼食', ar: 'غداء مع العميل' };

test('expense list', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, { path: `/trips/${demo.plans.montevideo.trip.id}/expenses` });
  await captureScreen('expenses', phone.getButton(t('expenses:offers.add')));
  await phone.getText('Taxi to the office').click();
  await captureScreen('expense-edit', phone.page.locator('img'));
  await phone.getButton(t('journal:photos.position')).click();
  await captureScreen('receipt-viewer', phone.getButton(t('common:actions.share')));
  await phone.page.mouse.dblclick(160, 300, { delay: 40 });
  await captureScreen('receipt-zoomed', phone.getButton(t('common:actions.share')));
  await phone.restartApp(`/trips/${demo.plans.tokyo.trip.id}/expenses`);
  await captureScreen('expenses-empty', phone.getText(t('expenses:empty.title')));
});

test('expense without a rate', async ({ openPhone, server, demo, t, captureScreen }) => {
  const { trip } = demo.plans.lisbon;
  const expense = buildExpense(trip, { date: trip.startDate, currency: 'NGN', amountMinorUnits: 4_500_000 });
  await server
    .createApi(demo.traveller.token)
    .post('sync', { json: { changes: { [expensesTable.name]: { updated: [expense], deleted: [] } } } });
  const phone = await openPhone(demo.traveller, { path: `/trips/${trip.id}/expenses` });
  await captureScreen('expenses-no-rate', phone.getText(t('expenses:rate.unavailable')));
});

test('expense form', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, { path: `/trips/${demo.plans.montevideo.trip.id}/expenses` });
  await phone.getButton(t('expenses:addExpense')).last().click();
  await phone.goOffline();
  await phone.getButton(t('expenses:form.save')).click();
  await captureScreen('expense-form-error', phone.page.getByRole('alert'));
  await phone.page.getByRole('textbox').first().fill('420');
  await phone.getButton(t('expenses:form.addReceipt')).click();
  await captureScreen('photo-sources', phone.getButton(t('journal:photos.camera')));
  await phone.getButton(t('journal:photos.camera')).click();
  await phone.page.waitForFunction(() => document.querySelector('video')?.videoWidth > 0);
  await captureScreen('camera', phone.getButton(t('journal:photos.shutter')));
  await phone.getButton(t('journal:photos.shutter')).click();
  await captureScreen('expense-form-duplicate', phone.getButton(t('journal:photos.position')));
  await phone.getButton(t('expenses:form.saveAnyway')).click();
  await phone.getButton(t('expenses:offers.add')).click();
  await phone.pickDateOrTime(phone.getButton(t('expenses:columns.date')), demo.today);
  await phone.getButton(t('expenses:form.save')).click();
  await captureScreen('expenses-offline', phone.getButton(t('expenses:export.title')));
});

test('expense offer on a booking', async ({ openPhone, demo, t, captureScreen }) => {
  const hotel = demo.plans.montevideo.segments.find(({ type }) => type === 'hotel');
  const phone = await openPhone(demo.traveller, { path: `/segments/${hotel.id}` });
  await phone.getButton(t('expenses:offers.add')).scrollIntoViewIfNeeded();
  await captureScreen('expense-offer', phone.getButton(t('expenses:offers.add')));
});

test('camera failure', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, {
    path: `/add-expense?tripId=${demo.plans.tokyo.trip.id}&firstField=receipt`,
  });
  await phone.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The camera is in use'));
  });
  await phone.getButton(t('journal:photos.camera')).click();
  await captureScreen('camera-error', phone.getText(t('journal:photos.cameraErrorTitle')));
});

test('expense of a deleted trip', async ({ openPhone, server, demo, t, captureScreen }) => {
  const tripId = demo.plans.tokyo.trip.id;
  const phone = await openPhone(demo.traveller, { path: `/add-expense?tripId=${tripId}` });
  await phone.page.getByRole('textbox').first().fill('4200');
  await phone.goOffline();
  await phone.getButton(t('expenses:form.save')).click();
  const changes = { trips: { updated: [], deleted: [tripId] } };
  await server.createApi(demo.traveller.token).post('sync', { json: { changes } });
  await phone.goOnline();
  await phone.restartApp('/unsynced');
  await captureScreen('expense-rejected', phone.getButton(t('trips:segment.move')));
});

test('expense export', async ({ openPhone, demo, appLocale, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, { path: `/trips/${demo.plans.montevideo.trip.id}/expenses` });
  await phone.getText('Taxi to the office').click();
  await phone.page.locator('img').waitFor();
  await phone.page.getByRole('textbox').last().fill(NOTES[appLocale]);
  await phone.getButton(t('expenses:form.save')).click();
  await phone.getButton(t('expenses:export.title')).click();
  await captureScreen('expense-export', phone.getButton(t('expenses:export.csv')));
  await phone.goOffline();
  const csv = await downloadSharedFile(phone.getButton(t('expenses:export.csv')));
  await csv.saveAs(getOutputPath('expenses', 'csv'));

  // The preview's PDF is one picture, so Chromium also prints the HTML that a phone would print.
  await phone.page.evaluate(() => {
    const recordHtml = () => (window.reportHtml ??= document.querySelector('iframe')?.srcdoc);
    new MutationObserver(recordHtml).observe(document.body, { childList: true });
  });
  await phone.getButton(t('expenses:export.title')).click();
  const previewPdf = await downloadSharedFile(phone.getButton(t('expenses:export.pdf')));
  await previewPdf.saveAs(getOutputPath('expense-report-preview', 'pdf'));
  const printPage = await phone.page.context().newPage();
  await printPage.setContent(await phone.page.evaluate(() => window.reportHtml));
  await printPage.pdf({ path: getOutputPath('expense-report', 'pdf'), preferCSSPageSize: true });
});
