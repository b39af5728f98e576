import { DAY_MS, getUtcDate, HOUR_MS, type Instant, type IsoDate } from '@business-travel/domain/time';
import type { ServerContext } from '../../context';
import type { PublishedRate } from '../../ports/exchange-rate-source';
import type { CachedDailyRates } from './tables';

/** Central banks publish the rates of a date within this time of its start. */
const PUBLICATION_WINDOW_MS = 2 * DAY_MS;
const PROVISIONAL_LIFETIME_MS = HOUR_MS;

function isCacheValid({ date, rates, fetchedAt }: CachedDailyRates, now: Instant): boolean {
  const isFinal = rates.length > 0 && fetchedAt >= Date.parse(date) + PUBLICATION_WINDOW_MS;
  return isFinal || now - fetchedAt < PROVISIONAL_LIFETIME_MS;
}

/** The last rates on or before `expenseDate`, from a cache that all users share. Empty without a source. */
export async function fetchDailyRates(
  { database, adapters: { clock, exchangeRateSource } }: ServerContext,
  expenseDate: IsoDate,
): Promise<PublishedRate[]> {
  if (!exchangeRateSource) return [];
  const now = clock.now();
  // East of Greenwich, today's expense can be dated after the current UTC date.
  const date = getUtcDate(Math.min(Date.parse(expenseDate), now));
  const cached = await database
    .selectFrom('cachedDailyRates')
    .select(['date', 'rates', 'fetchedAt'])
    .where('date', '=', date)
    .executeTakeFirst();
  if (cached && isCacheValid(cached, now)) return cached.rates;

  const rates = await exchangeRateSource.fetchRates(date);
  const row = { date, rates: JSON.stringify(rates), fetchedAt: now };
  await database
    .insertInto('cachedDailyRates')
    .values(row)
    .onConflict((conflict) => conflict.column('date').doUpdateSet(row))
    .execute();
  return rates;
}
