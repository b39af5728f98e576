import type { ServerFeature } from '../../feature';
import { buildGuideJob } from './guide-cache';
import { guideRetentionJob } from './retention';
import { guideRoutes } from './routes';

export const guidesFeature: ServerFeature = { routes: guideRoutes, jobs: [buildGuideJob, guideRetentionJob] };
