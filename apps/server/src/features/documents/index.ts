import type { ServerFeature } from '../../feature';
import { documentRoutes } from './routes';

export { publishDocument, readDocumentContent } from './documents';

export const documentsFeature: ServerFeature = { routes: documentRoutes };
