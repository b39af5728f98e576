import type { ServerFeature } from '../../feature';
import { departureListener, refreshAllWaitsJob, refreshWaitsJob } from './jobs';
import { waitRetentionJob } from './retention';
import { reportWaitRoute } from './routes';

export { refreshWaits } from './refresh-waits';

export const waitsFeature: ServerFeature = {
  routes: [reportWaitRoute],
  jobs: [refreshWaitsJob, refreshAllWaitsJob, waitRetentionJob],
  pushListeners: [departureListener],
};
