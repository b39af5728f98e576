import type { Config } from '@business-travel/server/src/config';

export type FakeGuideProviders = object;

export const createFakeGuideProviders: (
  config: Config,
  clock: { now(): number },
) => FakeGuideProviders = () => ({});
