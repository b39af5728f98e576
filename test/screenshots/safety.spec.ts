import { buildDocumentPdf } from '@business-travel/dev-server/src/builders/documents';
import { buildIncidentRequest } from '@business-travel/dev-server/src/builders/incidents';
import { seedCompany } from '@business-travel/dev-server/src/seed/companies';
import { pollFakeFeeds } from '@business-travel/dev-server/src/seed/safety-data';
import { test } from '../support/browser/screenshot-fixtures';

/** The map and the PDF viewer report no event to the page when they have drawn. */
const RENDER_TIME_MS = 2000;

function getTab(phone, name) {
  return phone.page.getByRole('tab', { name }).filter({ visible: true }).first();
}

async function chooseFile(phone, fieldButton, name, bytes) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), fieldButton.click()]);
  await chooser.setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) });
}

test('safety request', async ({ openPhone, demo, server, t, captureScreen }) => {
  const json = buildIncidentRequest({
    cityName: 'Montevideo',
    kind: 'weather',
    title: 'Severe storm over Montevideo',
    body: 'The port and the Rambla are flooded. Stay indoors.',
  });
  await server.createApi(demo.manager.token).put(`incidents/${crypto.randomUUID()}`, { json });
  const phone = await openPhone(demo.traveller);
  await captureScreen('safety-request-on-trips', phone.getButton(t('safety:reply.help')));
  await getTab(phone, t('alerts:title')).click();
  await captureScreen('alerts', phone.getText('Transit strike tomorrow'));
  await phone.goOffline();
  await phone.getButton(t('safety:reply.help')).last().click();
  await captureScreen('alerts-help-unsent', phone.getText(t('safety:delivery.unsent')));
  await phone.goOnline();
  phone.acceptNextDialog();
  await phone.getButton(t('safety:reply.safe')).last().click();
  await captureScreen('alerts-safe', phone.getText(t('safety:delivery.received')));
  await phone.getText(json.title).last().click();
  await phone.page.waitForTimeout(RENDER_TIME_MS);
  await captureScreen('alert', phone.getText('Meridian Logistics'));
});

test('help and location', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, { path: '/help' });
  await captureScreen('help', phone.getText('911'));
  await phone.getButton(t('safety:reply.help')).click();
  await captureScreen('help-received', phone.getText(t('safety:delivery.received')));
  await phone.getButton(t('safety:location.title')).click();
  await captureScreen('location-sharing', phone.getText(t('safety:location.headline')));
  await phone.page.evaluate(() => localStorage.setItem('permission:location', 'blocked'));
  await phone.page.getByRole('switch').click();
  await captureScreen('location-denied', phone.getText(t('safety:location.denied')));
});

test('without a company', async ({ openPhone, server, appLocale, t, captureScreen }) => {
  const [manager, user] = [await server.createUser(), await server.createUser({ locale: appLocale })];
  await seedCompany(server.context, manager);
  await manager.api.post('company/invitations', { json: { email: user.email } });
  server.adapters.alertFeeds.gdacs.isFailing = true;
  await pollFakeFeeds(server.context);
  const phone = await openPhone(user);
  await captureScreen('invitation', phone.getButton(t('companies:invitation.decline')));
  await getTab(phone, t('documents:title')).click();
  await captureScreen('documents-empty', phone.getText(t('documents:empty.title')));
  await getTab(phone, t('alerts:title')).click();
  await captureScreen('alerts-failing', phone.getText(t('alerts:feeds.states.failing')));
  await phone.getButton(t('alerts:feeds.title')).click();
  await captureScreen('alert-sources', phone.getText(/GDACS/));
  server.adapters.alertFeeds.gdacs.isFailing = false;
});

test('company sign-on', async ({ openPhone, t, captureScreen }) => {
  const phone = await openPhone(null, { path: '/company-sign-on?email=alex@example.org' });
  await phone.getButton(t('common:actions.continue')).click();
  await captureScreen('company-sign-on', phone.page.getByRole('alert'));
});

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

test('team', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.manager, { path: '/team' });
  await captureScreen('team', phone.getText('Priya Nair'));
  await phone.getText('Strong earthquake near Tokyo').click();
  await phone.page.locator('.maplibregl-marker').first().waitFor();
  await phone.page.waitForTimeout(RENDER_TIME_MS);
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
  await getTab(phone, t('safety:team.travelling')).click();
  await captureScreen('team-travelling', phone.getText('Alex Morgan'));
  await getTab(phone, t('companies:company')).click();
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
  await getTab(phone, t('safety:team.travelling')).click();
  await captureScreen('team-offline', phone.getButton(t('common:actions.retry')));
});
