import type { AppFeature } from '../../services';
import { startFileCleanup } from './attachment-files';
import { countPendingUploads, transferAttachments } from './transfer-attachments';

export { discardDraftFiles, getAttachmentPath, storeDraftFile, storeDraftPhoto } from './attachment-files';
export { AttachmentImage, useAttachmentUri } from './attachment-image';
export { attachmentsQuery, listAttachments, prepareAttachmentWrites } from './attachment-records';

export const attachmentsFeature: AppFeature = {
  startAccountWork: startFileCleanup,
  runAfterSync: transferAttachments,
  countUnsentItems: countPendingUploads,
};
