import type { ServerFeature } from '../../feature';
import { deleteOrphanedContentJob } from './document-content';
import { documentRoutes } from './routes';

export { readDocumentContent } from './document-content';
export { publishDocument } from './documents';

export const documentsFeature: ServerFeature = { routes: documentRoutes, jobs: [deleteOrphanedContentJob] };
