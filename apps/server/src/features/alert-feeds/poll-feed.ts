import { type FeedName } from '@business-travel/domain/alerts';
import type { ServerContext } from '../../context';
import type { FeedResult } from '../../ports/alert-feed';
import { listDestinations } from '../safety';
import { FEED_POLICIES } from './feed-policies';
import { expireOmittedAlerts, importAlerts } from './import-alerts';

/** After any failure, the feed's stored alerts stay in force and the feed is marked as failing. */
export async function pollFeed(context: ServerContext, feedName: FeedName): Promise<void> {
  const { database, adapters, logger } = context;
  const feed = adapters.alertFeeds[feedName];
  if (!feed) return;
  const now = adapters.clock.now();
  const { cacheMs, lookaheadMs } = FEED_POLICIES[feedName];
  const lastPoll = await database
    .selectFrom('feedPolls')
    .selectAll()
    .where('feedName', '=', feedName)
    .executeTakeFirst();
  const lastSuccessAt = lastPoll?.lastSuccessAt ?? null;
  if (cacheMs > 0 && lastSuccessAt !== null && now - lastSuccessAt < cacheMs) return;

  const destinations = await listDestinations(context, lookaheadMs);
  const result = await feed
    .fetchAlerts({ now, destinations })
    .catch((error: unknown): FeedResult => ({ alerts: [], errors: [error] }));
  const storedItem = await database
    .selectFrom('feedItems')
    .select('key')
    .where('feedName', '=', feedName)
    .limit(1)
    .executeTakeFirst();
  const isFirstImport = lastSuccessAt === null && !storedItem;
  const errors = [
    ...result.errors,
    ...(await importAlerts(context, { feedName, isFirstImport }, result.alerts)),
  ];
  const isFailing = errors.length > 0;
  for (const error of errors) logger.error({ error, feedName }, 'An alert feed failed');
  if (!isFailing) await expireOmittedAlerts(context, feedName, result.alerts);

  const poll = { isFailing, lastSuccessAt: isFailing ? lastSuccessAt : now };
  await database
    .insertInto('feedPolls')
    .values({ feedName, ...poll })
    .onConflict((conflict) => conflict.column('feedName').doUpdateSet(poll))
    .execute();
}
