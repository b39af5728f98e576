import type { AppFeature } from '../../services';
import { ReviewNotice } from './review-notice';

export { EditImportedSegmentScreen } from './edit-imported-segment-screen';
export { ImportScreen } from './import-screen';

export const importsFeature: AppFeature = { slots: { tripListNotice: ReviewNotice } };
