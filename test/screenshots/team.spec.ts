import { buildDocumentPdf } from '@business-travel/dev-server/src/builders/documents';
import { seedCompany } from '@business-travel/dev-server/src/seed/companies';
import { pollFakeFeeds } from '@business-travel/dev-server/src/seed/safety-data';
import { test } from '../support/browser/screenshot-fixtures';

async function chooseFile(phone, fieldButton, name, bytes) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), fieldButton.click()]);
  await chooser.setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) });
}

test('team', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.manager, { path: '/team' });
  await captureScreen('team', phone.getText('Priya Nair'));
  await phone.getText('Strong earthquake near Tokyo').click();
  await phone.page.locator('.maplibregl-marker').first().waitFor();
  await phone.waitForMap();
  await captureScreen('incident', phone.getText('Jonas Weber'));
  await phone.getText('Priya Nair').last().click();
  await captureScreen('incident-help', phone.getText(/Hotel evacuated/));
  await phone.page.keyboard.press('Escape');
  await phone.getText('Jonas Weber').click();
  await captureScreen('incident-no-reply', phone.getButton(t('safety:actions.markHelp')));
  await phone.page.keyboard.press('Escape');
  await phone.goOffline();
  await captureScreen('incident-stale', phone.getText(t('common:errors.offline')));
});

test('new alert', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.manager, { path: '/issue-alert' });
  await phone.getButton(t('safety:form.send')).click();
  await captureScreen('issue-alert-errors', phone.page.getByRole('alert'));
  await phone.page.getByLabel(t('safety:form.title')).fill('Typhoon approaching Tokyo');
  await phone.page.getByLabel(t('safety:form.body')).fill('Stay at your hotel tonight.');
  await phone.getButton(t('safety:form.area')).click();
  await phone.getButton(t('safety:form.city')).click();
  await phone.page.getByRole('searchbox').fill('tokyo');
  await phone.getText('Tokyo').first().click();
  await captureScreen('issue-alert', phone.getText(t('safety:form.asksForReply')));
});

test('members', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.manager, { path: '/team' });
  await phone.getTab(t('safety:team.travelling')).click();
  await captureScreen('team-travelling', phone.getText('Alex Morgan'));
  await phone.getTab(t('companies:company')).click();
  await phone.getButton(t('companies:invite.title')).click();
  await phone.page.getByLabel(t('auth:fields.email')).fill('noor@example.com');
  await captureScreen('team-invite', phone.getButton(t('companies:invite.send')));
  await phone.getButton(t('companies:invite.send')).click();
  await captureScreen('team-company', phone.getText('noor@example.com'));
  await phone.getText('Alex Morgan').click();
  await captureScreen('member', phone.getText('Travel policy'));
  await phone.getButton(t('documents:upload.title')).last().click();
  const fileField = phone.getButton(t('documents:upload.file'));
  await chooseFile(phone, fileField, 'notes.pdf', 'Plain text');
  await captureScreen('upload-refused', phone.getText(t('documents:upload.notPdf')));
  await chooseFile(phone, fileField, 'Visa letter.pdf', await buildDocumentPdf('Visa letter'));
  await phone.page.route('**/documents/*title=*', () => undefined);
  await phone.getButton(t('documents:upload.send')).click();
  await captureScreen('upload', phone.page.getByRole('progressbar'));
});

test('new company', async ({ openPhone, server, appLocale, t, captureScreen }) => {
  const manager = await server.createUser({ locale: appLocale });
  await seedCompany(server.context, manager);
  await pollFakeFeeds(server.context);
  const phone = await openPhone(manager, { path: '/team' });
  await captureScreen('team-empty', phone.getText(t('safety:team.empty.title')));
  await phone.goOffline();
  await phone.getTab(t('safety:team.travelling')).click();
  await captureScreen('team-offline', phone.getButton(t('common:actions.retry')));
});

test('slow connection', async ({ openPhone, demo, server, captureScreen }) => {
  const phone = await openPhone(demo.manager, {
    path: '/team',
    beforeLoad: ({ page }) => page.route(`${server.url}/{company/*,incidents*}`, () => undefined),
  });
  await captureScreen('team-loading', phone.page.getByRole('tablist'));
});
