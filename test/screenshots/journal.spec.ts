import { choosePictures, downloadSharedFile } from '../support/browser/files';
import { getOutputPath, test } from '../support/browser/screenshot-fixtures';

const MESSAGES = {
  en: 'Deal signed. Sunset on the Rambla, home Friday!',
  de: 'Vertrag unterschrieben! Grüße von der Rambla, wo die Sonne über dem Río de la Plata untergeht. Morgen noch der Workshop im Hafen, danach ein großes Asado. Am Freitag bin ich wieder zu Hause.',
  ja: '契約がまとまりました。ランブラの夕日がきれいです。金曜日に帰ります！',
  ar: 'وقّعنا الاتفاق. الغروب رائع على الكورنيش، أعود يوم الجمعة!',
};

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

test('unreadable photo', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, { path: `/postcard?tripId=${demo.plans.tokyo.trip.id}` });
  await captureScreen('postcard-start', phone.getButton(t('journal:photos.camera')));
  phone.page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from('Plain text') }),
  );
  await phone.getButton(t('journal:photos.gallery')).click();
  await captureScreen('postcard-photo-error', phone.getText(t('postcards:photoError')));
});
