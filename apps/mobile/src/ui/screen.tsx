import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';

/** Room for a button under the focused field. */
const MIN_KEYBOARD_CLEARANCE = 110;

/** The root of a screen. Its content starts under the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View style={[useStyles().screen, { paddingTop: top }]}>{children}</View>;
}

interface ScrollContentProps {
  /** The height of a footer that moves up with the keyboard. */
  footerHeight?: number;
  children: ReactNode;
}

/** Scrolls, and keeps the focused field above the keyboard. */
export function ScrollContent({ footerHeight = 0, children }: ScrollContentProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={Math.max(MIN_KEYBOARD_CLEARANCE, footerHeight + spacing.lg)}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Holds a screen's main buttons within thumb reach, above the home indicator. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[useStyles().footer, { paddingBottom: Math.max(bottom, spacing.md) + spacing.xs }]}>
      {children}
    </View>
  );
}

/** For a screen whose top is dark in both themes. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="light" />;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
