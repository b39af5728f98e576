import { FEED_NAMES } from '@business-travel/domain/alerts';
import { defineScheduledJob } from '../../jobs';
import { pollFeed } from './poll-feed';

export const pollFeedJobs = FEED_NAMES.map((feedName) =>
  defineScheduledJob({ name: `poll-${feedName}`, schedule: '*/5 * * * *' }, (context) =>
    pollFeed(context, feedName),
  ),
);
