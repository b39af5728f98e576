import path from 'node:path';
import { choosePictures, downloadSharedFile } from '../support/browser/files';
import { test } from '../support/browser/screenshot-fixtures';

const MESSAGES = {
  en: 'Deal signed. Sunset on the Rambla, home Friday!',
  de: 'Vertrag unterschrieben! Grüße von der Rambla, wo die Sonne über dem Río de la Plata untergeht. Morgen noch der Workshop im Hafen, danach ein großes Asado. Am Freitag bin ich wieder zu Hause.',
  ja: '契約がまとまりました。ランブラの夕日がきれいです。金曜日に帰ります！',
  ar: 'وقّعنا الاتفاق. الغروب رائع على الكورنيش، أعود يوم الجمعة!',
};
const NOTES = { en: '=Lunch, "quick"', de: 'Mittagessen', ja: '取引先と昼食', ar: 'غداء مع العميل' };

function getOutputPath(name, extension) {
  return path.join(process.env.SCREENSHOT_DIRECTORY, `${name}.${test.info().project.name}.${extension}`);
}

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

test('journal timeline', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, { path: `/trips/${demo.plans.montevideo.trip.id}/journal` });
  await captureScreen('journal', phone.page.locator('img').nth(2));
  await phone.getButton(t('journal:photos.position')).nth(1).click();
  await phone.getButton(t('journal:photos.next')).click();
  await captureScreen('journal-viewer', phone.getButton(t('journal:photos.next')));
  await phone.getButton(t('common:actions.close')).click();
  await phone.getButton(t('common:actions.more')).first().click();
  await captureScreen('journal-menu', phone.getButton(t('journal:share.text')));
  await phone.getButton(t('journal:share.postcard')).click();
  await captureScreen('postcard-from-entry', phone.getButton(t('postcards:save')));
});

test('journal form', async ({ openPhone, demo, appLocale, t, captureScreen }) => {
  const journalPath = `/trips/${demo.plans.tokyo.trip.id}/journal`;
  const phone = await openPhone(demo.traveller, { path: journalPath });
  await captureScreen('journal-empty', phone.getText(t('journal:empty.title')));
  await phone.getButton(t('journal:newEntry')).click();
  await phone.getButton(t('journal:form.save')).click();
  await captureScreen('journal-form-error', phone.page.getByRole('alert'));
  await phone.page.getByRole('textbox').fill(MESSAGES[appLocale]);
  await phone.getButton(t('journal:form.addPhotos')).click();
  await choosePictures(phone.getButton(t('journal:photos.gallery')), 'night', 'morning');
  await captureScreen('journal-form', phone.page.locator('img').nth(1));
  await phone.goOffline();
  await phone.restartApp(journalPath);
  await captureScreen('journal-draft', phone.getButton(t('common:actions.continue')));
});

test('postcard', async ({ openPhone, demo, appLocale, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, {
    path: `/trips/${demo.plans.montevideo.trip.id}/journal`,
    storage: { 'permission:camera': 'blocked' },
  });
  await phone.getButton(t('postcards:title')).click();
  await captureScreen('postcard-camera-denied', phone.getText(t('journal:photos.cameraDenied')));
  await choosePictures(phone.getButton(t('journal:photos.gallery')), 'sunset');
  await captureScreen('postcard-blank', phone.getButton(t('postcards:save')));
  await phone.getButton(t('postcards:crop')).click();
  await phone.page.getByRole('textbox').fill(MESSAGES[appLocale]);
  await captureScreen('postcard', phone.getButton(t('postcards:save')));
  for (const frame of ['classic', 'film', 'vintage', 'airmail']) {
    await phone.page.getByRole('radio', { name: t(`postcards:frames.${frame}`) }).click();
    const image = await downloadSharedFile(phone.getButton(t('common:actions.share')));
    await image.saveAs(getOutputPath(`postcard-${frame}`, 'jpg'));
  }
  await phone.getButton(t('postcards:save')).click();
  await captureScreen('journal-postcard', phone.getButton(t('journal:newEntry')));
});
