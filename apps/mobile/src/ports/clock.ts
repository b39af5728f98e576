import type { Instant } from '@business-travel/domain/time';

export interface Clock {
  now(): Instant;
}
