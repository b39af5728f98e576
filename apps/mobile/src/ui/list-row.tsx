import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { spacing, type ColorName } from './tokens';
import { Touchable } from './touchable';

interface ListRowProps {
  title: ReactNode;
  titleColor?: ColorName;
  /** A string, or nested `Text` elements. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const showsChevron = trailing === undefined && onPress !== undefined;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="headline" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {showsChevron ? <Icon icon={ChevronRight} color="textSecondary" isDirectional /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
