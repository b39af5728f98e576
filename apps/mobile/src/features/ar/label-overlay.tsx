import { LABEL_SIZE, layOutLabels, type LabelTarget, type Viewport } from '@business-travel/domain/ar';
import type { LocatedPlace } from '@business-travel/domain/guides';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinDetails, useDistanceFormatter } from '../../i18n';
import { Icon, radius, spacing, Text, THEMES, Touchable } from '../../ui';
import { SECTION_STYLES } from '../guides';
import { DirectionArrows } from './direction-arrows';
import { StatusCard } from './status-card';
import { useOrientation } from './use-orientation';

interface LabelOverlayProps {
  /** Null until the first position arrives. */
  targets: LabelTarget<LocatedPlace>[] | null;
  viewport: Viewport;
  onOpenPlace: (place: LocatedPlace) => void;
}

/** A label has a fixed height, which larger text would overflow. */
const MAX_FONT_SCALE = 1.25;

export function LabelOverlay({ targets, viewport, onOpenPlace }: LabelOverlayProps): ReactElement {
  const formatDistance = useDistanceFormatter();
  const { bottom } = useSafeAreaInsets();
  const orientation = useOrientation();
  const frame = targets && orientation && layOutLabels(targets, orientation, viewport);
  return (
    <View style={styles.overlay}>
      {frame?.labels.map(({ target: { place, distanceM }, x, y }) => (
        // An offset from the centre is not mirrored in a right-to-left layout.
        <View
          key={place.id}
          style={[
            styles.anchor,
            { transform: [{ translateX: x - viewport.width / 2 }, { translateY: y - viewport.height / 2 }] },
          ]}
        >
          <Touchable
            aria-label={joinDetails(place.name, formatDistance(distanceM))}
            onPress={() => onOpenPlace(place)}
            style={styles.label}
          >
            <Text
              variant="captionStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.name}
            >
              {place.name}
            </Text>
            <View style={styles.distance}>
              <Icon
                icon={SECTION_STYLES[place.section].icon}
                color={SECTION_STYLES[place.section].tone}
                size={14}
              />
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {formatDistance(distanceM)}
              </Text>
            </View>
          </Touchable>
        </View>
      ))}
      <View style={[styles.footer, { bottom: bottom + spacing.lg }]}>
        {frame && <DirectionArrows hiddenTargets={frame.hiddenTargets} onOpenPlace={onOpenPlace} />}
        <StatusCard targetCount={targets?.length} needsCalibration={orientation?.needsCalibration} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  anchor: { position: 'absolute' },
  label: {
    maxWidth: LABEL_SIZE.width,
    height: LABEL_SIZE.height,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: `${THEMES.dark.colors.surface}F2`,
  },
  distance: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  name: { writingDirection: 'ltr' },
  footer: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
