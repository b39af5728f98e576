import { IsoDateSchema } from '@business-travel/domain/time';
import { uniqBy } from 'es-toolkit';
import * as v from 'valibot';
import type { ExchangeRateSource } from '../ports/exchange-rate-source';
import { createProviderClient, ProviderError, type ProviderOptions } from './provider-client';

/** Most pegs are to the dollar, so this base keeps their rates exact. */
const BASE_CURRENCY = 'USD';

const RateRowsSchema = v.array(
  v.object({
    date: IsoDateSchema,
    base: v.literal(BASE_CURRENCY),
    quote: v.string(),
    rate: v.pipe(v.number(), v.gtValue(0)),
  }),
);

/** Status 404 means that the date has no data. */
function ignoreMissingData(error: unknown): never[] {
  if (error instanceof ProviderError && error.status === 404) return [];
  throw error;
}

/** Frankfurter's API version 2. `baseUrl` ends in `/v2`. */
export function createFrankfurterSource(options: Omit<ProviderOptions, 'name'>): ExchangeRateSource {
  const client = createProviderClient({ ...options, name: 'Frankfurter' });
  return {
    async fetchRates(date) {
      const rows = await client
        .fetchJson('rates', RateRowsSchema, { searchParams: { date, base: BASE_CURRENCY } })
        .catch(ignoreMissingData);
      if (rows.length === 0) return [];
      const rates = rows.map((row) => ({ currency: row.quote, unitsPerBase: row.rate, date: row.date }));
      // The API's schema does not guarantee a row for the base currency.
      return uniqBy(
        [...rates, { currency: BASE_CURRENCY, unitsPerBase: 1, date }],
        ({ currency }) => currency,
      );
    },
  };
}
