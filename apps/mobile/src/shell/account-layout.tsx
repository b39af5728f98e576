import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { OnboardingScreen } from '../features/settings';
import { FirstSyncScreen } from '../features/sync-status';
import { useLocale } from '../i18n';
import { reportError } from '../report-error';
import {
  AccountContext,
  CurrentUserContext,
  currentUserQuery,
  Slot,
  useAppServices,
  useCurrentUser,
  useLocalQuery,
} from '../services';

/** The profile's language applies on every device of the account. */
function useProfileLocale(): void {
  const { preferences } = useAppServices();
  const { locale } = useCurrentUser().profile;
  const currentLocale = useLocale();
  useEffect(() => {
    if (locale !== currentLocale) preferences.updatePreferences({ locale }).catch(reportError);
  }, [preferences, locale, currentLocale]);
}

/** Routes in the `(forms)` group slide up; the others slide in from the side. */
function AccountNavigator(): ReactElement {
  useProfileLocale();
  const isMotionReduced = useReducedMotion();
  if (!useCurrentUser().profile.isOnboarded) return <OnboardingScreen />;
  function getAnimation(routeName: string): 'fade' | 'slide_from_bottom' | 'default' {
    if (isMotionReduced) return 'fade';
    return routeName.startsWith('(forms)') ? 'slide_from_bottom' : 'default';
  }

  return (
    <>
      <Stack screenOptions={({ route }) => ({ headerShown: false, animation: getAnimation(route.name) })} />
      <Slot name="accountEffect" props={{}} />
    </>
  );
}

function AccountContent(): ReactElement {
  const userQuery = useLocalQuery(currentUserQuery);
  // The API client retries, and reports an unreachable backend as an error.
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } }),
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  if (!userQuery.data) return <FirstSyncScreen userQuery={userQuery} />;
  return (
    <QueryClientProvider client={queryClient}>
      <CurrentUserContext value={userQuery.data}>
        <AccountNavigator />
      </CurrentUserContext>
    </QueryClientProvider>
  );
}

export function AccountLayout(): ReactNode {
  const { account } = useStore(useAppServices().sessionManager.store);
  if (!account) return null;
  return (
    <AccountContext key={account.services.session.userId} value={account.services}>
      <AccountContent />
    </AccountContext>
  );
}
