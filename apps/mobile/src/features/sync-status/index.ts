import type { AppFeature } from '../../services';
import { RejectedRecordsNotice } from './rejected-records';

export { FirstSyncScreen } from './first-sync-screen';
export { OfflineBanner } from './offline-banner';
export { RejectedRecordsScreen } from './rejected-records';

export const syncStatusFeature: AppFeature = { slots: { tripListNotice: RejectedRecordsNotice } };
