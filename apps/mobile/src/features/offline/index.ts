import type { AppFeature } from '../../services';
import { downloadDueTrips } from './download-due-trips';
import { ReadinessCard } from './readiness-card';
import { SavedBadge } from './saved-badge';
import { StorageSettings } from './storage/storage-settings';

export { StorageScreen } from './storage/storage-screen';

export const offlineFeature: AppFeature = {
  slots: { tripSection: ReadinessCard, tripRowBadge: SavedBadge, settingsDataRow: StorageSettings },
  runAfterSync: downloadDueTrips,
};
