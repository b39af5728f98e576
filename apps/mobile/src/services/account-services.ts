import type { Session } from '@business-travel/domain/auth';
import { sum } from 'es-toolkit';
import type { i18n as I18n } from 'i18next';
import type { ApiClient } from '../api';
import { coalesceCalls } from '../coalesce-calls';
import type { LocalDatabase } from '../database';
import { reportUnexpectedError } from '../expected-errors';
import type { AppAdapters } from '../ports';
import { countUnsyncedChanges, createSyncEngine, type SyncEngine } from '../sync';
import type { AppFeature } from './feature';
import { startSyncTriggers } from './sync-triggers';

/** The dependencies of code that works for the signed-in account, inside or outside React. */
export interface AccountServices {
  adapters: AppAdapters;
  features: AppFeature[];
  i18n: I18n;
  session: Session;
  api: ApiClient;
  database: LocalDatabase;
  syncEngine: SyncEngine;
  /** Aborts when the account closes. Long work passes it on, or checks it between steps. */
  closeSignal: AbortSignal;
}

export interface OpenAccount {
  services: AccountServices;
  /** Syncs, and waits for the work that features run after a sync. */
  refreshAccount(): Promise<void>;
  countUnsentItems(): Promise<number>;
  /** Resolves when no work of the account is running. */
  closeAccount(): Promise<void>;
}

export function openAccount(dependencies: Omit<AccountServices, 'syncEngine' | 'closeSignal'>): OpenAccount {
  const { features } = dependencies;
  const closeController = new AbortController();
  const syncEngine = createSyncEngine(dependencies.database, dependencies.api);
  const services = { ...dependencies, syncEngine, closeSignal: closeController.signal };

  const afterSyncTasks = features.flatMap(({ runAfterSync }) =>
    runAfterSync ? [coalesceCalls(() => runAfterSync(services).catch(reportUnexpectedError))] : [],
  );
  let afterSyncWork: Promise<unknown> = Promise.resolve();
  syncEngine.successListeners.add(() => {
    afterSyncWork = Promise.all(afterSyncTasks.map((runTask) => runTask()));
  });
  const stopCallbacks = [
    startSyncTriggers(services),
    ...features.flatMap((feature) => feature.startAccountWork?.(services) ?? []),
  ];

  return {
    services,
    async refreshAccount() {
      await syncEngine.requestSync();
      await afterSyncWork;
    },
    async countUnsentItems() {
      const featureCounts = features.flatMap((feature) => feature.countUnsentItems?.(services) ?? []);
      return sum(await Promise.all([countUnsyncedChanges(services.database), ...featureCounts]));
    },
    async closeAccount() {
      closeController.abort();
      for (const stopWork of stopCallbacks) stopWork();
      await syncEngine.stop();
      await afterSyncWork;
    },
  };
}
