import { hash } from 'node:crypto';
import { SECOND_MS } from '@business-travel/domain/time';
import { memoize } from 'es-toolkit';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerContext } from '../context';
import { ApiError } from './api-error';

interface RateLimitOptions {
  name: string;
  maxCount: number;
  windowMs: number;
}

export interface RateLimit {
  /** Counts one request for `key`, and throws a 429 `ApiError` once the count exceeds `maxCount`. */
  consumeRequest(context: ServerContext, key: string): Promise<void>;
  resetCount(context: ServerContext, key: string): Promise<void>;
}

/** The counters live in PostgreSQL, so all server processes share them. Keys are stored as hashes. */
export function defineRateLimit({ name, maxCount, windowMs }: RateLimitOptions): RateLimit {
  const getLimiter = memoize(
    (pool: Pool) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: maxCount,
        duration: windowMs / SECOND_MS,
      }),
  );
  return {
    async consumeRequest({ pool }, key) {
      try {
        await getLimiter(pool).consume(hash('sha256', key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const retryAfterSeconds = Math.ceil(error.msBeforeNext / SECOND_MS);
        throw new ApiError(
          429,
          'rate_limited',
          `Rate limit ${name} exceeded; retry in ${retryAfterSeconds} s`,
          {
            'Retry-After': String(retryAfterSeconds),
          },
        );
      }
    },
    async resetCount({ pool }, key) {
      await getLimiter(pool).delete(hash('sha256', key));
    },
  };
}
