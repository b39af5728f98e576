import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radius, spacing, type ColorName } from './tokens';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

interface StatTileProps {
  icon: IconComponent;
  label: string;
  value: string;
  valueColor?: ColorName;
  /** A string, or nested `Text` elements. */
  detail?: ReactNode;
  onPress?: () => void;
}

const MAX_NARROW_VALUE_LENGTH = 10;

export function StatTile({ icon, label, value, valueColor, detail, onPress }: StatTileProps): ReactElement {
  const styles = useStyles();
  const style = [
    styles.tile,
    (useIsLargeText() || value.length > MAX_NARROW_VALUE_LENGTH) && styles.wideTile,
  ];

  const content = (
    <>
      <View style={styles.label}>
        <Icon icon={icon} color="textSecondary" size={15} />
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
      <Text variant="title" color={valueColor}>
        {value}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

/** Tiles in two columns, or in one with large text. */
export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().grid}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '100%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
