import type { ServerFeature } from '../../feature';
import { deleteBlobJob, orphanedAttachmentListener } from './cleanup';
import { attachmentRoutes } from './routes';

export { readAttachmentContent, storeAttachmentContent } from './attachment-content';

export const attachmentsFeature: ServerFeature = {
  routes: attachmentRoutes,
  jobs: [deleteBlobJob],
  pushListeners: [orphanedAttachmentListener],
};
