import type { LabelFrame } from '@business-travel/domain/ar';
import type { LocatedPlace } from '@business-travel/domain/guides';
import { isRightToLeft } from '@business-travel/domain/locales';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useLocale } from '../../i18n';
import { Icon, MIN_TARGET_SIZE, radius, spacing, Text, THEMES, Touchable } from '../../ui';

interface DirectionArrowsProps extends Pick<LabelFrame<LocatedPlace>, 'hiddenTargets'> {
  onOpenPlace: (place: LocatedPlace) => void;
}

const ARROW_ICONS = { left: ArrowLeft, right: ArrowRight, up: ArrowUp, down: ArrowDown };

/** Names the nearest hidden place in each direction, and counts the others. */
export function DirectionArrows({ hiddenTargets, onOpenPlace }: DirectionArrowsProps): ReactElement {
  const { formatNumber, formatLeftToRight } = useFormatter();
  // The directions are physical, so a right-to-left layout must not swap them.
  const isMirrored = isRightToLeft(useLocale());

  function renderArrow(direction: keyof typeof ARROW_ICONS): ReactNode {
    const [nearest, ...others] = hiddenTargets[direction];
    if (!nearest) return null;
    const isReversed = (direction === 'right') !== isMirrored;
    return (
      <Touchable
        onPress={() => onOpenPlace(nearest.place)}
        style={[styles.arrow, isReversed && styles.reversed]}
      >
        <Icon icon={ARROW_ICONS[direction]} color="accent" size={18} />
        <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
          {nearest.place.name}
        </Text>
        {others.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {formatLeftToRight(`+${formatNumber(others.length)}`)}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.verticalArrow}>{renderArrow('up') ?? renderArrow('down')}</View>
      <View style={[styles.sideArrows, isMirrored && styles.reversed]}>
        <View style={styles.side}>{renderArrow('left')}</View>
        <View style={styles.side}>{renderArrow('right')}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  verticalArrow: { alignSelf: 'center', maxWidth: '100%' },
  sideArrows: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  side: { maxWidth: '49%' },
  arrow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: THEMES.dark.colors.surface,
  },
  reversed: { flexDirection: 'row-reverse' },
  name: { flexShrink: 1, writingDirection: 'ltr' },
});
