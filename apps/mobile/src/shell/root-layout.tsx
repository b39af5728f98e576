import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../services';
import { AppearanceProvider } from './appearance-provider';

type StartupState = { status: 'loading' | 'ready' } | { status: 'failed'; error: unknown };

/** Keeps the splash screen up until the fonts and the session are loaded. A failure reaches the error boundary. */
function useIsStarted(): boolean {
  const { restoreAccount } = useAppServices();
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    void Promise.all([
      restoreAccount(),
      loadAsync({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold }),
    ])
      .then(() => setState({ status: 'ready' }))
      .catch((error: unknown) => setState({ status: 'failed', error }))
      .then(hideAsync);
  }, [restoreAccount]);

  if (state.status === 'failed') throw state.error;
  return state.status === 'ready';
}

export function RootLayout(): ReactNode {
  const isStarted = useIsStarted();
  const { account } = useStore(useAppServices().sessionManager.store);
  if (!isStarted) return null;
  return (
    <AppearanceProvider>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={account !== null}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={account === null}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </AppearanceProvider>
  );
}
