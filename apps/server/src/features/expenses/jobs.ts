import { profilesTable } from '@business-travel/domain/accounts';
import { expensesTable } from '@business-travel/domain/expenses';
import { IdSchema } from '@business-travel/domain/records';
import { IsoDateSchema } from '@business-travel/domain/time';
import { uniqBy } from 'es-toolkit';
import * as v from 'valibot';
import type { Database } from '../../database';
import { defineJob, defineScheduledJob, enqueueJobs } from '../../jobs';
import { definePushListener } from '../../sync';
import { listMissingRates, storeMissingRates, type UserDate } from './store-rates';

export const storeRatesJob = defineJob(
  {
    name: 'store-exchange-rates',
    payloadSchema: v.object({ userId: IdSchema, date: IsoDateSchema }),
    maxAttemptCount: 11,
  },
  storeMissingRates,
);

function enqueueRateJobs(database: Database, userDates: UserDate[]): Promise<void> {
  const requests = userDates.map(({ userId, date }) => ({
    payload: { userId, date },
    key: `${userId}/${date}`,
  }));
  const uniqueRequests = uniqBy(requests, ({ key }) => key);
  return enqueueJobs(database, storeRatesJob, uniqueRequests);
}

/** Covers expenses that were dated in the future, long outages and a newly configured source. */
export const retryMissingRatesJob = defineScheduledJob(
  { name: 'retry-missing-exchange-rates', schedule: '20 17 * * *' },
  async ({ database, adapters }) => {
    if (!adapters.exchangeRateSource) return;
    await enqueueRateJobs(database, await listMissingRates(database, adapters.clock.now()));
  },
);

export const rateListeners = [
  definePushListener(expensesTable, ({ transaction, userId, savedRecords }) =>
    enqueueRateJobs(
      transaction,
      savedRecords.map(({ date }) => ({ userId, date })),
    ),
  ),
  definePushListener(profilesTable, async ({ transaction, userId, now }) =>
    enqueueRateJobs(transaction, await listMissingRates(transaction, now, { userId })),
  ),
];
