import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { MAX_FONT_SCALES, Text } from './text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, radius, spacing, type ColorName } from './tokens';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  tonal: { background: 'surfaceMuted', foreground: 'accent' },
  surface: { background: 'surface', foreground: 'text' },
  success: { background: 'success', foreground: 'onAccent' },
  danger: { background: 'danger', foreground: 'onAccent' },
  link: { background: null, foreground: 'accent' },
  disabled: { background: 'surfaceMuted', foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  size?: 'regular' | 'compact';
  icon?: IconComponent;
  state?: 'enabled' | 'disabled' | 'busy';
  /** Replaces `label` for screen readers when several buttons share a label. */
  accessibilityLabel?: string;
}

const IsInRowContext = createContext(false);

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  state = 'enabled',
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isInRow = use(IsInRowContext);
  const { background, foreground } = VARIANTS[state === 'disabled' ? 'disabled' : variant];
  const isCompact = size === 'compact' || variant === 'link';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={state === 'busy'}
      disabled={state !== 'enabled'}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isInRow && styles.inRow,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {state === 'busy' && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {state !== 'busy' && icon && <Icon icon={icon} color={foreground} size={isCompact ? 18 : 20} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'headline'}
        color={foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALES.title}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side. They wrap onto further lines when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <IsInRowContext value>{children}</IsInRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TARGET_SIZE, gap: 6, paddingHorizontal: spacing.sm },
  inRow: { flexGrow: 1, maxWidth: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
