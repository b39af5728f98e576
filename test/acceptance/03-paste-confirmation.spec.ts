import { readFileSync } from 'node:fs';
import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { expect, test } from '../support/browser/fixtures';

const CONFIRMATION = readFileSync(
  'packages/confirmation-parser/fixtures/text-overnight-flight/input.txt',
  'utf8',
);

test('an accepted flight appears in the timeline with its airports', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const trip = buildTrip({ cityName: 'Helsinki', startDate: '2027-04-07', endDate: '2027-04-10' });
  await server.seedTrip(user, trip);
  const phone = await openPhone(user, { path: '/import' });
  await phone.page.getByLabel('Or paste a confirmation here').fill(CONFIRMATION);
  await phone.getButton('Find bookings').click();

  await phone.getButton('Accept').click();

  await phone.page.waitForURL(`/trips/${trip.id}`);
  await expect(phone.getText('JFK → HEL')).toBeVisible();
});
