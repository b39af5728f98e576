import type { ServerFeature } from '../../feature';
import { baseMapRoutes } from './routes';

export { extractTileArchive } from './tile-archive';

export const baseMapFeature: ServerFeature = { routes: baseMapRoutes };
