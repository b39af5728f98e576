import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SlotProps } from '../services';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './touchable';

type MainTabButtonProps = SlotProps['mainTab'] & {
  /** The name of the route file in `(tabs)`. */
  routeName: string;
  icon: IconComponent;
  label: string;
  badgeCount?: number;
};

const MAX_FONT_SCALE = 1.2;
const MAX_BADGE_COUNT = 99;

export function MainTabButton({
  routeName,
  icon,
  label,
  badgeCount = 0,
  selectedRouteName,
  onSelect,
}: MainTabButtonProps): ReactElement {
  const styles = useStyles();
  const isSelected = routeName === selectedRouteName;
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={() => onSelect(routeName)} style={styles.tab}>
      <View>
        <Icon icon={icon} color={color} size={24} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant="micro" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={1}>
              {Math.min(badgeCount, MAX_BADGE_COUNT)}
            </Text>
          </View>
        )}
      </View>
      <Text variant="micro" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 44,
    minHeight: 50,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  badge: {
    position: 'absolute',
    top: -4,
    start: 14,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
