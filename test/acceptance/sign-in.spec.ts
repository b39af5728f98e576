import { DEMO_PASSWORD } from '@business-travel/dev-server/src/seed/users';
import { expect, test } from '../support/browser/fixtures';

async function submitPassword(phone, email, password) {
  await phone.page.getByLabel('Work e-mail').fill(email);
  await phone.page.getByLabel('Password', { exact: true }).fill(password);
  await phone.getButton(/^Sign in$/).click();
}

test('the correct password opens Trips', async ({ server, openPhone }) => {
  const { email } = await server.createUser();
  const phone = await openPhone(null);

  await submitPassword(phone, email, DEMO_PASSWORD);

  await expect(phone.getText('No trips yet')).toBeVisible();
});

test('a wrong password shows an inline error', async ({ server, openPhone }) => {
  const { email } = await server.createUser();
  const phone = await openPhone(null);

  await submitPassword(phone, email, 'wrong password');

  await expect(phone.page.getByRole('alert')).toHaveText("That e-mail and password don't match.");
});

test('signing up with the e-mailed code opens onboarding', async ({ server, openPhone }) => {
  const email = `${crypto.randomUUID()}@example.com`;
  const phone = await openPhone(null, { path: `/sign-up?email=${email}` });
  await phone.page.getByLabel('Name').fill('Alex Morgan');
  await phone.page.getByPlaceholder('At least 10 characters').fill('correct horse');
  await phone.getButton('Send code').click();
  await expect.poll(() => server.adapters.mailer.listMails(email)).toHaveLength(1);

  await phone.page
    .getByLabel('Code', { exact: true })
    .fill(server.adapters.mailer.listMails(email)[0].text.match(/\d{8}/)[0]);

  await expect(phone.getText('Choose your language')).toBeVisible();
});
