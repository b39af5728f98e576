import { buildIncidentRequest } from '@business-travel/dev-server/src/builders/incidents';
import { seedCompany } from '@business-travel/dev-server/src/seed/companies';
import { pollFakeFeeds } from '@business-travel/dev-server/src/seed/safety-data';
import { test } from '../support/browser/screenshot-fixtures';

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
  await phone.getTab(t('alerts:title')).click();
  await captureScreen('alerts', phone.getText('Transit strike tomorrow'));
  await phone.goOffline();
  await phone.getButton(t('safety:reply.help')).last().click();
  await captureScreen('alerts-help-unsent', phone.getText(t('safety:delivery.unsent')));
  await phone.goOnline();
  phone.acceptNextDialog();
  await phone.getButton(t('safety:reply.safe')).last().click();
  await captureScreen('alerts-safe', phone.getText(t('safety:delivery.received')));
  await phone.getText(json.title).last().click();
  await phone.waitForMap();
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
  await phone.getTab(t('documents:title')).click();
  await captureScreen('documents-empty', phone.getText(t('documents:empty.title')));
  await phone.getTab(t('alerts:title')).click();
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
