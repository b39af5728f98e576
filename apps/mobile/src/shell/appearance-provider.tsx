import { isRightToLeft } from '@business-travel/domain/locales';
import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useLocale } from '../i18n';
import { THEMES, ThemeScope, ToastProvider, useAppColorScheme } from '../ui';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const scheme = useAppColorScheme();
  const locale = useLocale();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: THEMES[scheme].colors.background } };
  }, [scheme]);

  return (
    <KeyboardProvider>
      <LocaleProvider direction={isRightToLeft(locale) ? 'rtl' : 'ltr'}>
        <ThemeProvider value={navigationTheme}>
          <ThemeScope scheme={scheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <ToastProvider>{children}</ToastProvider>
          </ThemeScope>
        </ThemeProvider>
      </LocaleProvider>
    </KeyboardProvider>
  );
}
