import type { GuidePlace } from '@business-travel/domain/guides';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDistanceFormatter, useFormatter } from '../../i18n';
import { IconTile, spacing, Text, Touchable, useIsLargeText } from '../../ui';
import { getSummary, SECTION_STYLES } from './place-presentation';

interface PlaceRowProps {
  place: GuidePlace;
  distanceM: number | null;
  onPress: () => void;
}

export function PlaceRow({ place, distanceM, onPress }: PlaceRowProps): ReactElement {
  const formatDistance = useDistanceFormatter();
  const { formatLeftToRight } = useFormatter();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile {...SECTION_STYLES[place.section]} />
      <View style={[styles.text, useIsLargeText() && styles.largeText]}>
        <Text variant="headline" numberOfLines={2}>
          {formatLeftToRight(place.name)}
        </Text>
        {place.text !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {formatLeftToRight(getSummary(place.text))}
          </Text>
        )}
      </View>
      {distanceM !== null && (
        <Text variant="caption" color="textSecondary">
          {formatDistance(distanceM)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  largeText: { flexBasis: '100%' },
});
