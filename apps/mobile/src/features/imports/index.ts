import type { AppFeature } from '../../services';
import { countQueuedFiles, uploadQueuedFiles } from './import-files';
import { ReviewNotice } from './review-notice';

export { EditImportedSegmentScreen } from './edit-imported-segment-screen';
export { ImportDetailScreen } from './import-detail-screen';
export { ImportScreen } from './import-screen';

export const importsFeature: AppFeature = {
  slots: { tripListNotice: ReviewNotice },
  runAfterSync: uploadQueuedFiles,
  countUnsentItems: countQueuedFiles,
};
