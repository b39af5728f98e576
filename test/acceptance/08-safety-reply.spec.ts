import { expect, test } from '../support/browser/fixtures';
import { createTestCompany } from '../support/companies';

const GRANTED_PERMISSIONS = { 'permission:notifications': 'granted', 'permission:location': 'granted' };

async function openTravellerPhone(server, openPhone, company) {
  const traveller = await company.createTraveller({ shareLocation: true });
  const phone = await openPhone(traveller, {
    storage: { ...GRANTED_PERMISSIONS, position: '{"lat":35.68,"lng":139.76}' },
  });
  const pushTokens = server.database
    .selectFrom('pushTokens')
    .select('token')
    .where('userId', '=', traveller.userId);
  await expect.poll(() => pushTokens.execute()).toHaveLength(1);
  return phone;
}

test('"I\'m safe" on a manager\'s critical alert shows as safe in the console', async ({
  server,
  openPhone,
}) => {
  const company = await createTestCompany(server);
  const travellerPhone = await openTravellerPhone(server, openPhone, company);
  const managerPhone = await openPhone(company.manager, { path: '/issue-alert' });
  await managerPhone.page.getByLabel('What happened?').fill('Strong earthquake');
  await managerPhone.page.getByLabel('What should travellers do?').fill('Stay away from the coast.');
  await managerPhone.getButton('Area').click();
  await managerPhone.getButton('Around a city').click();
  await managerPhone.page.getByRole('searchbox').fill('tokyo');
  await managerPhone.getText('Tokyo').first().click();
  await managerPhone.getText('1 traveller in the area').waitFor();
  await managerPhone.getButton('Send alert').click();
  await travellerPhone.getText('Your travel team wants to know you are safe.').waitFor();

  await travellerPhone.getButton("I'm safe").first().click();

  await expect(managerPhone.getButton(/^Alex Morgan Safe/)).toBeVisible();
});

test('"I need help" on the notification shows in the console', async ({ server, openPhone }) => {
  const company = await createTestCompany(server);
  const phone = await openTravellerPhone(server, openPhone, company);
  const alertId = await company.issueAlert();

  await phone.page.getByLabel('Notification').getByRole('button', { name: 'I need help' }).click();

  await expect.poll(() => company.listRecipients(alertId)).toMatchObject([{ status: 'help' }]);
});

test('a help reply made offline survives a restart to reach the console', async ({ server, openPhone }) => {
  const company = await createTestCompany(server);
  const traveller = await company.createTraveller();
  const alertId = await company.issueAlert();
  const phone = await openPhone(traveller);
  await phone.getButton('I need help').waitFor();
  await phone.goOffline();
  await phone.getButton('I need help').click();
  await phone.restartApp();
  await phone.getText(/Not sent yet/).waitFor();

  await phone.goOnline();

  await expect.poll(() => company.listRecipients(alertId)).toMatchObject([{ status: 'help' }]);
});
