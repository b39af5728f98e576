import { buildJournalEntry } from '@business-travel/dev-server/src/builders/expenses';
import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { journalEntriesTable } from '@business-travel/domain/journal';
import { expect, test } from '../support/browser/fixtures';

async function deleteOnlyEntry(server, openPhone) {
  const user = await server.createUser();
  const trip = buildTrip();
  await server.seedTrip(user, trip);
  await server.seedRecords(user, journalEntriesTable, [buildJournalEntry(trip)]);
  const phone = await openPhone(user, { path: `/trips/${trip.id}/journal` });
  await phone.getButton('More actions').click();
  await phone.goOffline();
  phone.acceptNextDialog();
  await phone.getButton('Delete').click();
  return { user, phone };
}

test('a deleted journal entry is gone locally', async ({ server, openPhone }) => {
  const { phone } = await deleteOnlyEntry(server, openPhone);

  await expect(phone.getText('Your journal starts here')).toBeVisible();
});

test('a deleted journal entry is gone after sync', async ({ server, openPhone }) => {
  const { user, phone } = await deleteOnlyEntry(server, openPhone);

  await phone.goOnline();

  await expect.poll(() => server.pullRecords(user, journalEntriesTable)).toEqual([]);
});
