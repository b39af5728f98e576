import { SessionSchema, type Session } from '@business-travel/domain/auth';
import { memoize } from 'es-toolkit';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient } from '../api';
import { openLocalDatabase } from '../database';
import { getAccountPath } from '../files';
import type { AppAdapters } from '../ports';
import { reportError } from '../report-error';
import { openAccount, type AccountServices, type OpenAccount } from './account-services';
import type { AppFeature } from './feature';
import { createStoredValue } from './stored-value';
import { createRevocationQueue } from './token-revocation';

interface SessionState {
  account: OpenAccount | null;
  /** The address of the account whose token the server refused. Its local data is kept. */
  expiredEmail: string | null;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  /** Ends the session and erases the account's local data. */
  signOut(): Promise<void>;
}

export function createSessionManager(
  adapters: AppAdapters,
  i18n: I18n,
  features: AppFeature[],
): SessionManager {
  const store = createStore<SessionState>(() => ({ account: null, expiredEmail: null }));
  const storedSession = createStoredValue(adapters.secureStorage, 'session', SessionSchema);
  const revocationQueue = createRevocationQueue(adapters);
  // WatermelonDB cannot close a database, and two instances must not share a file.
  const getDatabase = memoize((userId: string) => openLocalDatabase(adapters, userId));
  let pendingCleanup: Promise<void> = Promise.resolve();

  function revokeQueuedTokens(): void {
    revocationQueue.revokeQueuedTokens().catch(reportError);
  }

  async function expireSession(session: Session): Promise<void> {
    const { account } = store.getState();
    if (account?.services.session !== session) return;
    store.setState({ account: null, expiredEmail: session.email });
    pendingCleanup = account.closeAccount();
    await storedSession.writeValue(null);
  }

  function activateSession(session: Session): void {
    const api = createApiClient(adapters.network, {
      token: session.token,
      onTokenRefused: () => void expireSession(session).catch(reportError),
    });
    const account = openAccount({
      adapters,
      features,
      i18n,
      session,
      api,
      database: getDatabase(session.userId),
    });
    store.setState({ account, expiredEmail: null });
  }

  async function eraseAccountData(services: AccountServices): Promise<void> {
    for (const feature of features) await feature.eraseAccountData?.(services).catch(reportError);
    await adapters.fileStore.deleteDirectory(getAccountPath(services));
    const { watermelon } = services.database;
    await watermelon.write(() => watermelon.unsafeResetDatabase());
  }

  adapters.network.addConnectionListener(revokeQueuedTokens);

  return {
    store,
    async restoreSession() {
      const session = await storedSession.readValue();
      if (session) activateSession(session);
      revokeQueuedTokens();
    },
    async startSession(session) {
      await pendingCleanup;
      await storedSession.writeValue(session);
      activateSession(session);
    },
    async signOut() {
      const { account } = store.getState();
      if (!account) return;
      await revocationQueue.enqueueToken(account.services.session.token);
      await storedSession.writeValue(null);
      store.setState({ account: null });
      revokeQueuedTokens();
      pendingCleanup = account
        .closeAccount()
        .then(() => eraseAccountData(account.services))
        .catch(reportError);
      await pendingCleanup;
    },
  };
}
