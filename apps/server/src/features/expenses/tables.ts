import type { ExchangeRate, Expense } from '@business-travel/domain/expenses';
import type { Instant, IsoDate } from '@business-travel/domain/time';
import type { JSONColumnType, Selectable } from 'kysely';
import type { SyncedRow } from '../../database';
import type { PublishedRate } from '../../ports/exchange-rate-source';

interface CachedDailyRatesTable {
  date: IsoDate;
  rates: JSONColumnType<PublishedRate[]>;
  fetchedAt: Instant;
}

export type CachedDailyRates = Selectable<CachedDailyRatesTable>;

declare module '../../database/tables' {
  interface Tables {
    expenses: SyncedRow<Expense>;
    exchangeRates: SyncedRow<ExchangeRate>;
    cachedDailyRates: CachedDailyRatesTable;
  }
}
