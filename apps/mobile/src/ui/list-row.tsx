import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { spacing, type ColorName } from './tokens';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

export interface ListRowProps {
  title: ReactNode;
  titleColor?: ColorName;
  /** A string, or nested `Text` elements. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row without an `action`. Pass null for nothing. */
  trailing?: ReactNode;
  /** An `IconButton` beside the row, which a screen reader reaches on its own. */
  action?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  action,
  onPress,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const showsChevron = trailing === undefined && onPress !== undefined && !action && !isLargeText;
  const style = [
    styles.content,
    Boolean(action) && styles.besideAction,
    isLargeText && styles.wrappingContent,
  ];

  const content = (
    <>
      {leading}
      <View style={[styles.text, isLargeText && styles.largeText]}>
        <Text variant="headline" color={titleColor} numberOfLines={isLargeText ? undefined : 3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {showsChevron && <Icon icon={ChevronRight} color="textSecondary" isDirectional />}
      {Boolean(trailing) && (
        <View style={[styles.trailing, isLargeText && styles.largeTrailing]}>{trailing}</View>
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {Boolean(action) && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.lg,
    paddingVertical: spacing.md,
  },
  wrappingContent: { flexWrap: 'wrap', alignContent: 'center' },
  besideAction: { paddingEnd: spacing.xs },
  text: { flex: 1 },
  largeText: { minWidth: '70%' },
  trailing: { maxWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  largeTrailing: { maxWidth: '100%' },
  action: { paddingEnd: spacing.sm },
});
