import type { AppFeature } from '../../services';
import { HelpMenuItem, TripSafetySection } from './help-links';
import { LocationSettings } from './location-row';
import { handleBackgroundPositions, updateLocationSharing } from './location-sharing';
import { handleReplyAction, startReplyActions } from './notification-actions';
import { OpenSafetyRequests } from './open-safety-requests';
import { countUnsentReplies, pruneOutbox, startOutbox } from './reply-outbox';

export { useHighlightedAlerts } from './open-safety-requests';
export { ReplyControls } from './reply-controls';
export { SafetyRequestCard } from './safety-request-card';
export { HelpContacts } from './emergency-contacts';
export { HelpScreen } from './help-screen';
export { LocationSharingScreen } from './location-sharing-screen';

export const safetyFeature: AppFeature = {
  slots: {
    tripListAlert: OpenSafetyRequests,
    tripSection: TripSafetySection,
    tripMenuItem: HelpMenuItem,
    settingsSection: LocationSettings,
  },
  initializeApp: handleBackgroundPositions,
  startAccountWork(account) {
    const stopCallbacks = [startOutbox(account), startReplyActions(account)];
    return () => stopCallbacks.forEach((stopWork) => stopWork());
  },
  async runAfterSync(account) {
    await pruneOutbox(account);
    await updateLocationSharing(account);
  },
  handleNotificationAction: handleReplyAction,
  countUnsentItems: countUnsentReplies,
  eraseAccountData: ({ adapters }) => adapters.backgroundLocation.stopUpdates(),
};
