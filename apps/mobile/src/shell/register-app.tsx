import '../polyfills';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { FEATURES } from '../features';
import type { AppAdapters } from '../ports';
import { createAppServices } from '../services';
import { App } from './app';
import { startCrashReporting } from './crash-reporting';

export function registerApp(
  adapters: AppAdapters,
  RootContainer: ComponentType<PropsWithChildren> = Fragment,
): void {
  void preventAutoHideAsync();
  if (process.env.EXPO_PUBLIC_CRASH_REPORTING === 'true') startCrashReporting(adapters.network);
  const services = createAppServices(adapters, FEATURES);
  adapters.backgroundScheduler.scheduleRefresh(async () => {
    const account = await services.restoreAccount();
    await account?.refreshAccount();
  });
  for (const feature of FEATURES) feature.initializeApp?.(services);
  registerRootComponent(() => (
    <RootContainer>
      <App services={services} />
    </RootContainer>
  ));
}
