import type { i18n as I18n } from 'i18next';
import { coalesceCalls } from '../coalesce-calls';
import { createI18n } from '../i18n/create-i18n';
import type { AppAdapters } from '../ports';
import type { OpenAccount } from './account-services';
import type { AppFeature } from './feature';
import { createPreferences, type Preferences } from './preferences';
import { createSessionManager, type SessionManager } from './session-manager';

/** Created once, outside React, so that background tasks use the same instances as the screens. */
export interface AppServices {
  adapters: AppAdapters;
  features: AppFeature[];
  i18n: I18n;
  preferences: Preferences;
  sessionManager: SessionManager;
  /** Restores the preferences and the session if that has not happened, and resolves to the signed-in account. */
  restoreAccount: () => Promise<OpenAccount | null>;
}

export function createAppServices(adapters: AppAdapters, features: AppFeature[]): AppServices {
  const i18n = createI18n();
  const preferences = createPreferences(adapters, i18n);
  const sessionManager = createSessionManager(adapters, i18n, features);
  let isRestored = false;

  // A failed attempt can be repeated: secure storage is unreadable until the first unlock after a reboot.
  const restoreState = coalesceCalls(async () => {
    if (isRestored) return;
    await preferences.restorePreferences();
    await sessionManager.restoreSession();
    isRestored = true;
  });

  async function restoreAccount(): Promise<OpenAccount | null> {
    await restoreState();
    return sessionManager.store.getState().account;
  }

  return { adapters, features, i18n, preferences, sessionManager, restoreAccount };
}
