import type { ExchangeRateSource } from './exchange-rate-source';

export interface ExpenseProviders {
  exchangeRateSource: ExchangeRateSource | null;
}
