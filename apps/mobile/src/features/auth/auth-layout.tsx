import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { LightStatusBar, ThemeScope } from '../../ui';

export function AuthLayout(): ReactElement {
  return (
    <ThemeScope scheme="dark">
      <LightStatusBar />
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeScope>
  );
}
