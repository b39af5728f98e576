import type { Config } from '@business-travel/server/src/config';

export type FakeExpenseProviders = object;

export const createFakeExpenseProviders: (
  config: Config,
  clock: { now(): number },
) => FakeExpenseProviders = () => ({});
