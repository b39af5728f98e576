import type { Config } from '@business-travel/server/src/config';

export type FakeSafetyProviders = object;

export const createFakeSafetyProviders: (
  config: Config,
  clock: { now(): number },
) => FakeSafetyProviders = () => ({});
