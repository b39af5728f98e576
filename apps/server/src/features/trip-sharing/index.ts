import type { ServerFeature } from '../../feature';
import { calendarFeedRoutes } from './routes';

export const tripSharingFeature: ServerFeature = { routes: calendarFeedRoutes };
