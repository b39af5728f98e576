import type { ApiClient } from '../api';
import type { LocalDatabase } from '../database';
import { pullAllPages, ServerResetError } from './pull';
import { pushPendingChanges, replayDeletions } from './push';
import { recoverFromReset } from './recover-from-reset';

async function exchangeChanges(database: LocalDatabase, api: ApiClient): Promise<void> {
  await pullAllPages(database, api);
  const hasPushed = await pushPendingChanges(database, api);
  const hasReplayed = await replayDeletions(database, api);
  if (hasPushed || hasReplayed) await pullAllPages(database, api);
}

/** Pulls, pushes, and pulls the winners of any conflicts. Only one call may run at a time per database. */
export async function runSync(database: LocalDatabase, api: ApiClient): Promise<void> {
  try {
    await exchangeChanges(database, api);
  } catch (error) {
    if (!(error instanceof ServerResetError)) throw error;
    await recoverFromReset(database, error.epoch);
    await exchangeChanges(database, api);
  }
}
