import { profilesTable } from '@business-travel/domain/accounts';
import { expensesTable } from '@business-travel/domain/expenses';
import { SECOND_MS } from '@business-travel/domain/time';
import { segmentsTable, tripsTable } from '@business-travel/domain/trips';
import { debounce } from 'es-toolkit';
import { coalesceCalls } from '../../coalesce-calls';
import { reportUnexpectedError } from '../../expected-errors';
import type { AccountServices } from '../../services';
import { fetchUpcomingTravelDays, TRAVEL_DAY_TABLES } from './queries';
import { createReminderScheduler } from './reminders';
import { updateRouteDurations } from './route-durations';

/** Long enough for the server's jobs to fetch a flight status, forecast, visa rule or exchange rate. */
const FOLLOW_UP_SYNC_DELAY_MS = 4 * SECOND_MS;

/** A change to one of these makes the server fetch data. */
const FOLLOW_UP_TABLES = [tripsTable, segmentsTable, profilesTable, expensesTable];

/** Keeps routes and reminders current. Returns a function that stops. */
function startReminderUpdates(account: AccountServices): () => void {
  const { database, i18n, syncEngine, closeSignal } = account;
  const scheduleReminders = createReminderScheduler(account);
  const updateReminders = coalesceCalls(async () => {
    if (closeSignal.aborted) return;
    await updateRouteDurations(account, await fetchUpcomingTravelDays(database));
    await scheduleReminders(await fetchUpcomingTravelDays(database));
  });
  function requestUpdate(): void {
    updateReminders().catch((error: unknown) => closeSignal.aborted || reportUnexpectedError(error));
  }

  const tableSubscription = database.watermelon
    .withChangesForTables(TRAVEL_DAY_TABLES.map(({ name }) => name))
    .subscribe(requestUpdate);
  // A sync is attempted on each return to the foreground, when a permission or a downloaded map can be new.
  const unsubscribeFromSync = syncEngine.statusStore.subscribe(requestUpdate);
  i18n.on('languageChanged', requestUpdate);
  return () => {
    tableSubscription.unsubscribe();
    unsubscribeFromSync();
    i18n.off('languageChanged', requestUpdate);
  };
}

/** Syncs again soon after a change to `FOLLOW_UP_TABLES`. Returns a function that stops. */
function startFollowUpSyncs({ database, syncEngine }: AccountServices): () => void {
  const requestSync = debounce(() => void syncEngine.requestSync(), FOLLOW_UP_SYNC_DELAY_MS);
  const subscription = database.watermelon
    .withChangesForTables(FOLLOW_UP_TABLES.map(({ name }) => name))
    .subscribe((changes) => {
      if (changes) requestSync();
    });
  return () => {
    subscription.unsubscribe();
    requestSync.cancel();
  };
}

export function startTravelDayWork(account: AccountServices): () => void {
  const stopCallbacks = [startReminderUpdates(account), startFollowUpSyncs(account)];
  return () => stopCallbacks.forEach((stopWork) => stopWork());
}
