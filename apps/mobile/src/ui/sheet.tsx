import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { createThemedStyles, ThemeScope } from './theme';
import { radius, spacing } from './tokens';
import { useAppColorScheme } from './use-app-color-scheme';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function SheetContent({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[styles.backdrop, { minHeight: top + spacing.xl }]}
      />
      <View style={styles.sheet}>
        <View style={styles.header}>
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
      </View>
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
  return (
    <Modal
      visible={isVisible}
      onDismiss={isVisible ? undefined : onDismiss}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <ThemeScope scheme={scheme}>
        <SheetContent {...props} />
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
