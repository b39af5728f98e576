import { getDistanceM } from '@business-travel/domain/places';
import type { TravelSummary } from '@business-travel/domain/safety';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../../i18n';
import { Globe, GLOBE_COLORS, radius, spacing, Text, ThemeScope, Touchable } from '../../../ui';

const GLOBE_INSETS = { top: 28, bottom: 84, horizontal: 40 };
/** One side of the globe cannot show cities that are further than this from the busiest one. */
const MAX_MARKER_DISTANCE_M = 7_000_000;

export function TravelSummaryCard({
  summary,
  onPress,
}: {
  summary: TravelSummary;
  onPress: () => void;
}): ReactElement | null {
  const { t } = useTranslation('safety');
  const [busiestCity] = summary.cities;
  if (!busiestCity) return null;
  const markers = summary.cities.filter((city) => getDistanceM(city, busiestCity) <= MAX_MARKER_DISTANCE_M);
  return (
    <ThemeScope scheme="dark">
      <Touchable onPress={onPress} style={styles.card}>
        <Globe routes={[]} markers={markers} insets={GLOBE_INSETS} fadeColor={GLOBE_COLORS.sea} />
        <Text variant="title">{t('team.travellingCount', { count: summary.travellerCount })}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {joinDetails(...summary.cities.map(({ cityName }) => cityName))}
        </Text>
      </Touchable>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 220,
    justifyContent: 'flex-end',
    padding: spacing.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
