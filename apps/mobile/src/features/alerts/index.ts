import type { AppFeature } from '../../services';
import { AlertsTabButton, TripAlertsBadge } from './alert-counts';
import { refreshFeedStatuses } from './queries';

export { AlertFeedScreen } from './alert-feed-screen';
export { KIND_ICONS, SEVERITY_TONES } from './alert-row';
export { AlertScreen } from './alert-screen';
export { AreaMap } from './area-map';
export { FailingFeedsBanner } from './feed-status';

export const alertsFeature: AppFeature = {
  slots: { mainTab: AlertsTabButton, tripBadge: TripAlertsBadge },
  runAfterSync: refreshFeedStatuses,
};
