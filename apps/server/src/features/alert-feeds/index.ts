import { FEED_NAMES, FeedStatusSchema } from '@business-travel/domain/alerts';
import * as v from 'valibot';
import type { ServerFeature } from '../../feature';
import { defineRoute } from '../../http';
import { defineScheduledJob } from '../../jobs';
import { POLL_SCHEDULE } from './feed-policies';
import { listFeedStatuses, pollFeed } from './poll-feed';

export { listFeedStatuses, pollFeed };

export const alertFeedsFeature: ServerFeature = {
  routes: [
    defineRoute(
      {
        method: 'GET',
        path: '/alert-feeds',
        summary: 'Get the state of each alert feed',
        response: v.array(FeedStatusSchema),
      },
      ({ context }) => listFeedStatuses(context),
    ),
  ],
  jobs: FEED_NAMES.map((feedName) =>
    defineScheduledJob({ name: `poll-${feedName}`, schedule: POLL_SCHEDULE }, (context) =>
      pollFeed(context, feedName),
    ),
  ),
};
