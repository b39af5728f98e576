import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { getTint, radius, spacing, type Tone } from './tokens';

interface BannerProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons under the text. */
  children?: ReactNode;
}

export function Banner({ icon, title, message, tone, children }: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="status"
      style={[styles.banner, { backgroundColor: tone ? colors.surface : colors.surfaceMuted }]}
    >
      {tone && <View style={[StyleSheet.absoluteFill, { backgroundColor: getTint(colors[tone]) }]} />}
      <View style={styles.line}>
        <Icon icon={icon} color={tone ?? 'textSecondary'} size={18} />
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong" color={tone}>
            {title}
          </Text>
          {message && ` · ${message}`}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  line: { flexDirection: 'row', gap: spacing.sm },
});
