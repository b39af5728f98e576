import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { expensesTable } from '@business-travel/domain/expenses';
import { expect, test } from '../support/browser/fixtures';

test('an expense added offline reaches a second device after reconnecting', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const trip = buildTrip({ cityName: 'Frankfurt' });
  await server.seedTrip(user, trip);
  const path = `/trips/${trip.id}/expenses`;
  const phone = await openPhone(user, { path });
  await phone.getButton('Add expense').click();
  await phone.goOffline();
  await phone.page.getByLabel('Amount').fill('25');
  await phone.getButton('Save expense').click();
  await phone.getText('Waiting to sync').waitFor();

  await phone.goOnline();
  await expect.poll(() => server.pullRecords(user, expensesTable)).toHaveLength(1);

  const secondPhone = await openPhone(user, { path });
  await expect(secondPhone.getButton(/€25\.00/)).toBeVisible();
});
