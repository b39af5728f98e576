import type { GuideStatus } from '@business-travel/domain/guides';
import type { Instant } from '@business-travel/domain/time';

/** `state` is the outcome of the last build, and `guide` the result of the last successful one. */
export interface CachedGuide extends GuideStatus {
  key: string;
  expiresAt: Instant;
}

declare module '../../database/tables' {
  interface Tables {
    cachedGuides: CachedGuide;
  }
}
