import type { Config } from '@business-travel/server/src/config';

export type FakeImportProviders = object;

export const createFakeImportProviders: (
  config: Config,
  clock: { now(): number },
) => FakeImportProviders = () => ({});
