import { randomUUID } from 'node:crypto';
import { profilesTable, type Profile } from '@business-travel/domain/accounts';
import type { Session } from '@business-travel/domain/auth';
import type { SyncedRecord, SyncedTable } from '@business-travel/domain/records';
import type { ServerContext } from '@business-travel/server/src/context';
import { createUser } from '@business-travel/server/src/features/accounts';
import { hashSecret, startSession } from '@business-travel/server/src/features/auth';
import { findRecord, saveRecord, saveRecords } from '@business-travel/server/src/sync';
import { once } from 'es-toolkit';

export const DEMO_PASSWORD = 'business-travel';

const getDemoPasswordHash = once(() => hashSecret(DEMO_PASSWORD));

/** Creates an onboarded user with `DEMO_PASSWORD`, and returns a session for them. */
export async function seedUser(
  context: ServerContext,
  { email = `${randomUUID()}@example.com`, ...profileFields }: Partial<Profile> & { email?: string } = {},
): Promise<Session> {
  const passwordHash = await getDemoPasswordHash();
  const user = await context.database.transaction().execute(async (transaction) => {
    const createdUser = await createUser(context, transaction, {
      email,
      passwordHash,
      displayName: 'Alex Morgan',
      locale: 'en',
    });
    const profile = await findRecord(transaction, profilesTable, createdUser.id, createdUser.id);
    if (profile)
      await saveRecord(transaction, profilesTable, createdUser.id, {
        ...profile,
        isOnboarded: true,
        ...profileFields,
      });
    return createdUser;
  });
  return startSession(context, user);
}

export function seedRecords<TRecord extends SyncedRecord>(
  { database }: ServerContext,
  { userId }: Pick<Session, 'userId'>,
  table: SyncedTable<TRecord>,
  records: TRecord[],
): Promise<void> {
  const rows = records.map((record) => ({ ...record, userId }));
  return database.transaction().execute((transaction) => saveRecords(transaction, table, rows));
}
