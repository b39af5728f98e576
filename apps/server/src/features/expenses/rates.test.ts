import { buildExpense } from '@business-travel/dev-server/src/builders/expenses';
import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { profilesTable } from '@business-travel/domain/accounts';
import { exchangeRatesTable, expensesTable } from '@business-travel/domain/expenses';
import { HOUR_MS } from '@business-travel/domain/time';
import { setUpTestServer } from '@business-travel/test/server';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { retryMissingRatesJob } from './jobs';

const server = await setUpTestServer();
const { clock, exchangeRateSource } = server.adapters;

beforeEach(async () => {
  vi.restoreAllMocks();
  clock.setTime('2027-03-16T12:00Z');
  exchangeRateSource.unitsPerDollar.GBP = 0.8;
  await server.database.deleteFrom('cachedDailyRates').execute();
});

async function pushRecord(user, table, record) {
  await server.pushChanges(user, { [table.name]: { updated: [record] } });
  await server.runJobs();
}

async function pushExpense(fields = {}) {
  const user = await server.createUser({ homeCurrency: 'GBP' });
  const trip = buildTrip();
  await server.seedTrip(user, trip);
  const expense = buildExpense(trip, { currency: 'USD', amountMinorUnits: 20_000, ...fields });
  await pushRecord(user, expensesTable, expense);
  return {
    user,
    expense,
    pullRates: () => server.pullRecords(user, exchangeRatesTable),
    editExpense: (changes) =>
      pushRecord(user, expensesTable, { ...expense, ...changes, updatedAt: clock.now() }),
  };
}

async function runDailyRetry() {
  await retryMissingRatesJob.runJob(server.context);
  await server.runJobs();
}

describe('exchange rates', () => {
  it('stores the rate of the expense date', async () => {
    const { pullRates } = await pushExpense({ date: '2027-03-15' });

    expect(await pullRates()).toMatchObject([
      { homeCurrency: 'GBP', rateToHome: '0.8', rateDate: '2027-03-15' },
    ]);
  });

  it('leaves the expense record unchanged', async () => {
    const { user, expense } = await pushExpense();

    expect(await server.pullRecords(user, expensesTable)).toEqual([expense]);
  });

  it("uses Friday's rate for a Sunday", async () => {
    const { pullRates } = await pushExpense({ date: '2027-03-14' });

    expect(await pullRates()).toMatchObject([{ date: '2027-03-14', rateDate: '2027-03-12' }]);
  });

  it('keeps a stored rate after the published rate changes', async () => {
    const { pullRates, editExpense } = await pushExpense();
    exchangeRateSource.unitsPerDollar.GBP = 0.78;
    clock.advanceTime(5 * HOUR_MS);

    await editExpense({ note: 'Airport taxi' });

    expect(await pullRates()).toMatchObject([{ rateToHome: '0.8' }]);
  });

  it.each([{ date: '2027-03-15' }, { currency: 'JPY' }])(
    'stores another rate after the edit %j',
    async (changes) => {
      const { pullRates, editExpense } = await pushExpense();

      await editExpense(changes);

      expect(await pullRates()).toContainEqual(expect.objectContaining(changes));
    },
  );

  it('stores another rate for a new home currency', async () => {
    const { user, pullRates } = await pushExpense();
    const [profile] = await server.pullRecords(user, profilesTable);
    clock.advanceTime(HOUR_MS);

    await pushRecord(user, profilesTable, { ...profile, homeCurrency: 'JPY', updatedAt: clock.now() });

    expect(await pullRates()).toMatchObject([
      { homeCurrency: 'GBP', rateToHome: '0.8' },
      { homeCurrency: 'JPY', rateToHome: '150' },
    ]);
  });

  it('requests a date once for all users', async () => {
    const fetchRates = vi.spyOn(exchangeRateSource, 'fetchRates');
    await pushExpense({ date: '2027-03-10' });
    clock.advanceTime(5 * HOUR_MS);

    await pushExpense({ date: '2027-03-10', currency: 'JPY' });

    expect(fetchRates).toHaveBeenCalledTimes(1);
  });

  it('marks a currency that the source lacks as unavailable', async () => {
    const { pullRates } = await pushExpense({ currency: 'KPW' });

    expect(await pullRates()).toMatchObject([{ rateToHome: null }]);
  });

  it('waits for the rate of a future date', async () => {
    const { pullRates } = await pushExpense({ date: '2027-03-18' });
    clock.setTime('2027-03-18T17:20Z');

    await runDailyRetry();

    expect(await pullRates()).toMatchObject([{ rateDate: '2027-03-18' }]);
  });

  it('fills in a rate that was unavailable at first', async () => {
    vi.spyOn(exchangeRateSource, 'fetchRates').mockResolvedValueOnce([]);
    const { pullRates } = await pushExpense();
    clock.advanceTime(5 * HOUR_MS);

    await runDailyRetry();

    expect(await pullRates()).toMatchObject([{ rateToHome: '0.8' }]);
  });
});
