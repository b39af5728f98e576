import type { Config } from '@business-travel/server/src/config';
import { FakeExchangeRateSource } from './fake-exchange-rate-source';

export interface FakeExpenseProviders {
  exchangeRateSource: FakeExchangeRateSource;
}

export const createFakeExpenseProviders: (
  config: Config,
  clock: { now(): number },
) => FakeExpenseProviders = () => ({ exchangeRateSource: new FakeExchangeRateSource() });
