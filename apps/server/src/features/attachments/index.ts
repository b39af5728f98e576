import type { ServerFeature } from '../../feature';
import { deleteBlobJob } from './jobs';
import { orphanedAttachmentListener } from './push-listeners';
import { attachmentRoutes } from './routes';

export { readAttachmentContent, storeAttachmentContent } from './attachment-content';
export { deleteBlobJob } from './jobs';

export const attachmentsFeature: ServerFeature = {
  routes: attachmentRoutes,
  jobs: [deleteBlobJob],
  pushListeners: [orphanedAttachmentListener],
};
