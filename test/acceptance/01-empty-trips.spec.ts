import { expect, test } from '../support/browser/fixtures';

test('a new account sees the empty state with both buttons', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createUser());

  await expect(phone.getText('No trips yet')).toBeVisible();
  await expect(phone.getButton(/^(Forward a confirmation|Add trip)$/)).toHaveCount(2);
});
