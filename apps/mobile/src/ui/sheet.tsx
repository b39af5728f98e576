import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { createThemedStyles, ThemeScope } from './theme';
import { ToastView } from './toast';
import { radius, spacing } from './tokens';
import { useAppColorScheme } from './use-app-color-scheme';
import { useSheetDrag } from './use-sheet-drag';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function SheetContent({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { offset, dragProps } = useSheetDrag(onClose);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[styles.backdrop, { minHeight: top + spacing.xl }]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { transform: [{ translateY: offset }] }]}
      >
        <View style={styles.handle} />
        <View {...dragProps} style={styles.header}>
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
          <IconButton icon={X} accessibilityLabel={t('actions.close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

interface DismissalProps {
  isVisible?: boolean;
  /** On iOS, called once the sheet has disappeared after `isVisible` became false. */
  onDismiss?: () => void;
}

/** A bottom sheet in the app's theme. By default it is open for as long as it is mounted. */
export function Sheet({ isVisible = true, onDismiss, ...props }: SheetProps & DismissalProps): ReactElement {
  const scheme = useAppColorScheme();
  // A tapped notification can open another screen, which the sheet would cover.
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      aria-label={props.title}
      visible={isVisible && isScreenFocused}
      onDismiss={isVisible ? undefined : onDismiss}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <ThemeScope scheme={scheme}>
        <SheetContent {...props} />
        <ToastView />
      </ThemeScope>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 5,
    opacity: 0.4,
    borderRadius: radius.pill,
    backgroundColor: colors.textSecondary,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
    paddingStart: 20,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
