import type { ServerFeature } from '../../feature';
import { startMetricsServer } from './metrics-server';
import { failedJobRetentionJob } from './retention';
import { healthRoutes } from './routes';

export const healthFeature: ServerFeature = {
  routes: healthRoutes,
  startService: startMetricsServer,
  jobs: [failedJobRetentionJob],
};
