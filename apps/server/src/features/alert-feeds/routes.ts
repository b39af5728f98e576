import { FeedStatusSchema } from '@business-travel/domain/alerts';
import * as v from 'valibot';
import { defineRoute } from '../../http';
import { listFeedStatuses } from './feed-statuses';

export const feedStatusRoute = defineRoute(
  {
    method: 'GET',
    path: '/alert-feeds',
    summary: 'Get the state of each alert feed',
    response: v.array(FeedStatusSchema),
  },
  ({ context }) => listFeedStatuses(context),
);
