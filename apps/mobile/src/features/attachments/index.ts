import type { AppFeature } from '../../services';
import { startFileCleanup } from './attachment-files';
import { countPendingUploads, transferAttachments } from './transfer-attachments';

export {
  discardDraftFiles,
  getAttachmentPath,
  getAttachmentUri,
  shareAttachment,
  storeDraftFile,
  storeDraftPhoto,
} from './attachment-files';
export { AttachmentImage, useAttachmentUri } from './attachment-image';
export {
  attachmentsQuery,
  listAttachments,
  listAttachmentsByRecordId,
  prepareAttachmentWrites,
} from './attachment-records';
export { PhotoField } from './photo-field';
export { PhotoViewer } from './photo-viewer';
export { usePhotoList } from './use-photo-list';
export { usePhotoPicker } from './use-photo-picker';

export const attachmentsFeature: AppFeature = {
  startAccountWork: startFileCleanup,
  runAfterSync: transferAttachments,
  countUnsentItems: countPendingUploads,
};
