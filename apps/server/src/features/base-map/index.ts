import type { ServerFeature } from '../../feature';
import { baseMapRoutes } from './routes';

export const baseMapFeature: ServerFeature = { routes: baseMapRoutes };
