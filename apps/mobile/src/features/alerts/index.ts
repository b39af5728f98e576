import type { AppFeature } from '../../services';
import { AlertsTabButton, TripAlertsBadge } from './alert-counts';

export { AlertFeedScreen } from './alert-feed-screen';
export { AlertScreen } from './alert-screen';

export const alertsFeature: AppFeature = { slots: { mainTab: AlertsTabButton, tripBadge: TripAlertsBadge } };
