import type { ServerFeature } from '../../feature';
import { accountDataRoutes } from './routes';

export const accountDataFeature: ServerFeature = { routes: accountDataRoutes };
