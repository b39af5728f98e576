import type { AppFeature } from '../../services';
import { SettingsTabButton } from './settings-screen';

export { CreditsScreen } from './credits-screen';
export { EditProfileScreen } from './edit-profile-screen';
export { OnboardingScreen } from './onboarding/onboarding-screen';
export { SettingsScreen } from './settings-screen';

export const settingsFeature: AppFeature = { slots: { mainTab: SettingsTabButton } };
