import type { AppFeature } from '../../services';
import { CalendarFeedSettingsRow, SharingMenuItems } from './sharing-menu-items';

export { CalendarFeedScreen } from './calendar-feed-screen';

export const tripSharingFeature: AppFeature = {
  slots: { tripMenuItem: SharingMenuItems, settingsDataRow: CalendarFeedSettingsRow },
};
