import { accountsTable, profilesTable, type Account, type Profile } from '@business-travel/domain/accounts';
import type { RecordFields } from '@business-travel/domain/records';
import { createContext } from 'react';
import { listRecords, updateRecord } from '../database';
import { useAccountServices, useRequiredContext } from './contexts';
import { defineLocalQuery } from './use-local-query';

export interface CurrentUser {
  account: Account;
  profile: Profile;
}

/** Null until the first sync has delivered both records. */
export const currentUserQuery = defineLocalQuery(
  [accountsTable, profilesTable],
  async (database): Promise<CurrentUser | null> => {
    const [[account], [profile]] = await Promise.all([
      listRecords(database, accountsTable),
      listRecords(database, profilesTable),
    ]);
    return account && profile ? { account, profile } : null;
  },
);

export const CurrentUserContext = createContext<CurrentUser | null>(null);

/** Available on signed-in screens. */
export function useCurrentUser(): CurrentUser {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}

export function useUpdateProfile(): (changes: Partial<RecordFields<Profile>>) => Promise<void> {
  const { database, session } = useAccountServices();
  return (changes) => updateRecord(database, profilesTable, session.userId, changes);
}
