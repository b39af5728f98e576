import type { FeedName } from '@business-travel/domain/alerts';
import { DAY_MS, MINUTE_MS } from '@business-travel/domain/time';
import { ARRIVAL_LOOKAHEAD_MS } from '../safety';

/** Travel advice is of use before departure, for example to get a vaccination. */
const ADVICE_LOOKAHEAD_MS = 30 * DAY_MS;

interface FeedPolicy {
  /** How long a successful result is kept before the feed is asked again. */
  cacheMs: number;
  lookaheadMs: number;
}

export const FEED_POLICIES: Record<FeedName, FeedPolicy> = {
  gdacs: { cacheMs: 0, lookaheadMs: ARRIVAL_LOOKAHEAD_MS },
  nws: { cacheMs: 0, lookaheadMs: ARRIVAL_LOOKAHEAD_MS },
  meteoalarm: { cacheMs: 0, lookaheadMs: ARRIVAL_LOOKAHEAD_MS },
  fcdo: { cacheMs: 30 * MINUTE_MS, lookaheadMs: ADVICE_LOOKAHEAD_MS },
  cdc: { cacheMs: DAY_MS, lookaheadMs: ADVICE_LOOKAHEAD_MS },
};
