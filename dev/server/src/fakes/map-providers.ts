import type { Config } from '@business-travel/server/src/config';

export type FakeMapProviders = { tileStore: null };

export const createFakeMapProviders: (config: Config, clock: { now(): number }) => FakeMapProviders = () => ({
  tileStore: null,
});
