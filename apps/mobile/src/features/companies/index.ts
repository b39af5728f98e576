import type { AppFeature } from '../../services';
import { CompanySettings } from './company-settings';
import { InvitationCards } from './invitation-cards';
import { refreshInvitations } from './queries';
import { SignOnButton } from './sign-on-screen';
import { TeamTabButton } from './team-tab-button';

export { membershipQuery } from './queries';
export { SignOnScreen } from './sign-on-screen';
export { useRefusalMessage, useThrowRefusal } from './use-refusal-message';

export const companiesFeature: AppFeature = {
  slots: {
    mainTab: TeamTabButton,
    signInOption: SignOnButton,
    tripListNotice: InvitationCards,
    settingsSection: CompanySettings,
  },
  runAfterSync: refreshInvitations,
};
