import { FEED_NAMES, type FeedStatus } from '@business-travel/domain/alerts';
import { MINUTE_MS } from '@business-travel/domain/time';
import type { ServerContext } from '../../context';
import { FEED_POLICIES } from './feed-policies';

/** A feed whose poll is overdue by this long counts as failing, which also reveals a stopped job runner. */
const MAX_POLL_DELAY_MS = 20 * MINUTE_MS;

export async function listFeedStatuses({ database, adapters }: ServerContext): Promise<FeedStatus[]> {
  const polls = await database.selectFrom('feedPolls').selectAll().execute();
  return FEED_NAMES.map((name) => {
    if (!adapters.alertFeeds[name]) return { name, state: 'unconfigured', lastSuccessAt: null };
    const { isFailing = true, lastSuccessAt = null } = polls.find(({ feedName }) => feedName === name) ?? {};
    const isOverdue =
      adapters.clock.now() - (lastSuccessAt ?? 0) > FEED_POLICIES[name].cacheMs + MAX_POLL_DELAY_MS;
    return { name, state: isFailing || isOverdue ? 'failing' : 'working', lastSuccessAt };
  });
}
