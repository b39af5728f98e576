import { expect, test } from '../support/browser/fixtures';

test('an end date before the start date blocks the save', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createUser(), { path: '/add-trip' });
  await phone.page.getByLabel('Title').fill('Tokyo board meeting');
  await phone.getButton('Destination').click();
  await phone.page.getByRole('searchbox').fill('tokyo');
  await phone.getText('Tokyo').click();
  await phone.pickDateOrTime(phone.getButton('Start date'), '2027-06-14');
  await phone.pickDateOrTime(phone.getButton('End date'), '2027-06-10');

  await phone.getButton('Save trip').click();

  await expect(phone.page.getByRole('alert')).toHaveText("The end date can't be before the start date.");
});
