import type { Config } from '@business-travel/server/src/config';
import { FakeGuideSource } from './fake-guide-source';

export interface FakeGuideProviders {
  guideSource: FakeGuideSource;
}

export const createFakeGuideProviders: (
  config: Config,
  clock: { now(): number },
) => FakeGuideProviders = () => ({ guideSource: new FakeGuideSource() });
