import type { AppFeature } from '../../services';
import { syncDocumentFiles } from './document-files';
import { DocumentsTabButton } from './document-list-screens';

export { downloadDocuments, freeDocumentFiles } from './document-files';
export { DocumentListScreen, TripDocumentsScreen } from './document-list-screens';
export { DocumentScreen } from './document-screen';
export { type DownloadSummary, listTripDocuments, tripDocumentsQuery, useDownloadSummary } from './queries';

export const documentsFeature: AppFeature = {
  slots: { mainTab: DocumentsTabButton },
  tripTab: 'documents',
  runAfterSync: syncDocumentFiles,
};
