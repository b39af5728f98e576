import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { MAX_FONT_SCALES, Text } from './text';
import { MIN_TARGET_SIZE, spacing } from './tokens';

/** A screen opened from a link has no history, so it returns to Trips. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ onPress = navigateBack }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton icon={ChevronLeft} accessibilityLabel={t('actions.back')} onPress={onPress} isDirectional />
  );
}

interface HeaderProps {
  title?: string;
  navigation?: 'back' | 'close' | 'none';
  onNavigate?: () => void;
  actions?: ReactNode;
}

export function Header({
  title,
  navigation = 'back',
  onNavigate = navigateBack,
  actions,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {navigation === 'back' && <BackButton onPress={onNavigate} />}
        {navigation === 'close' && (
          <IconButton icon={X} accessibilityLabel={t('actions.close')} onPress={onNavigate} />
        )}
      </View>
      <View style={styles.title}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant="headline"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
            isCentered
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

/** The header of a main tab. */
export function LargeHeader({ title, actions }: { title: string; actions?: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  side: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
});
