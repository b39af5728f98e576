import type { DurationCategory } from '@business-travel/domain/guides';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatter } from '../../../i18n';
import { Button, Card, spacing, Text } from '../../../ui';
import type { CityGuideProps } from '../guide-loader';
import { openItinerary } from '../navigation';
import { DayMap } from './day-map';
import { DurationChips } from './duration-chips';
import { useItineraryText } from './use-itinerary-text';
import { useSuggestion } from './use-suggestion';

/** Renders nothing when the guide has no located sight that is not on the timeline yet. */
export function SuggestionCard(props: CityGuideProps): ReactNode {
  const { t } = useTranslation('guides');
  const { formatDate } = useFormatter();
  const { formatInterval, summarizeStops } = useItineraryText();
  const [chosenCategory, setChosenCategory] = useState<DurationCategory>();
  const { durationCategory, windowOptions, days } = useSuggestion(props, chosenCategory);
  const [firstDay] = days;
  if (!firstDay) return null;

  const hasFreeTime = windowOptions.length > 0;
  const dates = joinDetails(...days.map(({ window }) => formatDate(window.date)));
  const summary =
    days.length === 1
      ? { title: t('plan.free', { dates }), time: formatInterval(firstDay.window, firstDay.window.timeZone) }
      : { title: t('plan.freeTwoDays'), time: dates };
  return (
    <Card style={styles.card}>
      <DayMap stops={firstDay.stops} />
      <View style={styles.content}>
        <View>
          <Text role="heading" variant="title">
            {hasFreeTime ? summary.title : t('plan.noFreeTime')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(hasFreeTime && summary.time, summarizeStops(days.flatMap(({ stops }) => stops)))}
          </Text>
        </View>
        <DurationChips selectedCategory={durationCategory} onSelect={setChosenCategory} />
        <Button
          icon={hasFreeTime ? Plus : undefined}
          variant={hasFreeTime ? 'primary' : 'tonal'}
          label={t(hasFreeTime ? 'plan.addToTrip' : 'plan.view')}
          onPress={() => openItinerary(props, durationCategory)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
