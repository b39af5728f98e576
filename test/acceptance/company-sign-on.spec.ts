import { expect, test } from '../support/browser/fixtures';
import { createSignOnCompany } from '../support/sign-on';

test("signing in at the company's provider opens Trips", async ({ server, preview, openPhone }) => {
  server.context.config.SSO_APP_URL = `${preview.url}/company-sign-on`;
  const { domain, provider } = await createSignOnCompany(server);
  const { email } = await server.createUser({ email: `alex@${domain}` });
  const phone = await openPhone(null);
  await phone.page.getByLabel('Work e-mail').fill(email);
  await phone.getButton('Use company sign-on').click();
  const [providerPage] = await Promise.all([
    phone.page.waitForEvent('popup'),
    phone.getButton('Continue').click(),
  ]);

  await providerPage.getByRole('button', { name: 'Sign in' }).click();

  await expect(phone.getText('No trips yet')).toBeVisible();
  provider.stop();
});
