import { SECOND_MS } from '@business-travel/domain/time';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

interface Toast {
  message: string;
  kind: 'success' | 'error';
}

const APPEARANCES = {
  success: { icon: Check, feedback: NotificationFeedbackType.Success, durationMs: 2.5 * SECOND_MS },
  error: { icon: CircleAlert, feedback: NotificationFeedbackType.Error, durationMs: 6 * SECOND_MS },
};

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<(toast: Toast) => void>(() => undefined);

export function useToast(): (toast: Toast) => void {
  return use(ShowToastContext);
}

/** A modal is a native window above the app's own, so each modal renders one of these too. */
export function ToastView(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = use(ToastContext);
  if (!toast) return null;

  return (
    <View style={[styles.container, { top: top + spacing.sm }]}>
      <View role="alert" style={styles.toast}>
        <Icon icon={APPEARANCES[toast.kind].icon} color="background" />
        <Text variant="bodyStrong" color="background">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    void notificationAsync(APPEARANCES[toast.kind].feedback);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), APPEARANCES[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>
        {children}
        <ToastView />
      </ToastContext>
    </ShowToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
}));
