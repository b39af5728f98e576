import type { Config } from '@business-travel/server/src/config';

export type FakeTravelDayProviders = object;

export const createFakeTravelDayProviders: (
  config: Config,
  clock: { now(): number },
) => FakeTravelDayProviders = () => ({});
