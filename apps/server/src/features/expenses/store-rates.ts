import { randomUUID } from 'node:crypto';
import { exchangeRatesTable, type ExchangeRate } from '@business-travel/domain/expenses';
import { computeCrossRate } from '@business-travel/domain/money';
import { getUtcDate, HOUR_MS, type Instant, type IsoDate } from '@business-travel/domain/time';
import type { ServerContext } from '../../context';
import type { Database } from '../../database';
import type { PublishedRate } from '../../ports/exchange-rate-source';
import { lockUsers, saveRecords } from '../../sync';
import { fetchDailyRates } from './daily-rates';

export interface UserDate {
  userId: string;
  date: IsoDate;
}

interface MissingRate extends UserDate, Pick<ExchangeRate, 'currency' | 'homeCurrency'> {
  /** The record of an earlier lookup that found no rate. */
  id: string | null;
}

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** The rates that expenses need and lack. A date that has not begun in any time zone needs none yet. */
export function listMissingRates(
  database: Database,
  now: Instant,
  { userId, date }: Partial<UserDate> = {},
): Promise<MissingRate[]> {
  let query = database
    .selectFrom('expenses')
    .innerJoin('profiles', 'profiles.userId', 'expenses.userId')
    .leftJoin('exchangeRates as rates', (join) =>
      join
        .onRef('rates.userId', '=', 'expenses.userId')
        .onRef('rates.date', '=', 'expenses.date')
        .onRef('rates.currency', '=', 'expenses.currency')
        .onRef('rates.homeCurrency', '=', 'profiles.homeCurrency'),
    )
    .select(['rates.id', 'expenses.userId', 'expenses.date', 'expenses.currency', 'profiles.homeCurrency'])
    .distinct()
    .whereRef('expenses.currency', '!=', 'profiles.homeCurrency')
    .where('expenses.date', '<=', getUtcDate(now + MAX_UTC_OFFSET_MS))
    .where('rates.rateToHome', 'is', null);
  if (userId !== undefined) query = query.where('expenses.userId', '=', userId);
  if (date !== undefined) query = query.where('expenses.date', '=', date);
  return query.execute();
}

function deriveRate(
  { currency, homeCurrency }: MissingRate,
  publishedRates: PublishedRate[],
): Pick<ExchangeRate, 'rateToHome' | 'rateDate'> {
  const source = publishedRates.find((rate) => rate.currency === currency);
  const target = publishedRates.find((rate) => rate.currency === homeCurrency);
  if (!source || !target) return { rateToHome: null, rateDate: null };
  return {
    rateToHome: computeCrossRate(source.unitsPerBase, target.unitsPerBase),
    rateDate: source.date < target.date ? source.date : target.date,
  };
}

/** Stores the rates that the user's expenses of one date lack. A stored rate is never replaced. */
export async function storeMissingRates(context: ServerContext, userDate: UserDate): Promise<void> {
  const now = context.adapters.clock.now();
  if ((await listMissingRates(context.database, now, userDate)).length === 0) return;
  const publishedRates = await fetchDailyRates(context, userDate.date);
  await context.database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [userDate.userId]);
    const records = (await listMissingRates(transaction, now, userDate)).map((missingRate) => ({
      ...missingRate,
      ...deriveRate(missingRate, publishedRates),
      id: missingRate.id ?? randomUUID(),
      updatedAt: now,
    }));
    await saveRecords(transaction, exchangeRatesTable, records);
  });
}
