import type { GuideSource } from './guide-source';

export interface GuideProviders {
  guideSource: GuideSource | null;
}
