import type { ServerFeature } from '../../feature';
import { pollFeedJobs } from './jobs';
import { feedStatusRoute } from './routes';

export { pollFeed } from './poll-feed';

export const alertFeedsFeature: ServerFeature = { routes: [feedStatusRoute], jobs: pollFeedJobs };
