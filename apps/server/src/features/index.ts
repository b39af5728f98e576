import type { ServerFeature } from '../feature';
import type { Route } from '../http';
import type { Job } from '../jobs';
import { createSyncRoutes } from '../sync';
import { airportsFeature } from './airports';
import { authFeature } from './auth';
import { healthFeature } from './health';
import { importsFeature } from './imports';

export const FEATURES: ServerFeature[] = [airportsFeature, authFeature, healthFeature, importsFeature];

export const ROUTES: Route[] = [
  ...FEATURES.flatMap((feature) => feature.routes ?? []),
  ...createSyncRoutes(FEATURES.flatMap((feature) => feature.pushListeners ?? [])),
];

export const JOBS: Job[] = FEATURES.flatMap((feature) => feature.jobs ?? []);
