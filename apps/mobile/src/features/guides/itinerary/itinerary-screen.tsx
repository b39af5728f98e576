import {
  DURATION_CATEGORIES,
  type DurationCategory,
  type ItineraryDay,
} from '@business-travel/domain/guides';
import { xor } from 'es-toolkit';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatter } from '../../../i18n';
import { Banner, Card, Footer, Header, Screen, ScrollContent, SectionHeader, spacing } from '../../../ui';
import { GuideLoader, type CityGuideProps, type GuideRouteProps } from '../guide-loader';
import { Attribution } from '../guide-source';
import { openPlace } from '../navigation';
import { AddStopsButton } from './add-stops-button';
import { DayMap } from './day-map';
import { DurationChips } from './duration-chips';
import { StopRow } from './stop-row';
import { useItineraryText } from './use-itinerary-text';
import { useSuggestion } from './use-suggestion';
import { WindowPicker } from './window-picker';

function ItineraryEditor({
  initialCategory,
  ...props
}: CityGuideProps & { initialCategory: DurationCategory | undefined }): ReactElement {
  const { t } = useTranslation('guides');
  const { formatDate } = useFormatter();
  const { summarizeStops } = useItineraryText();
  const [choice, setChoice] = useState({ category: initialCategory, optionIndex: 0 });
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const { durationCategory, windowOptions, days } = useSuggestion(props, choice.category, choice.optionIndex);
  const hasFreeTime = windowOptions.length > 0;
  const selectedStops = days
    .flatMap(({ stops }) => stops)
    .filter(({ place }) => !excludedIds.includes(place.id));

  function renderDay({ window, stops }: ItineraryDay, dayIndex: number): ReactElement {
    return (
      <Fragment key={dayIndex}>
        <SectionHeader
          title={joinDetails(
            hasFreeTime && days.length > 1 && formatDate(window.date),
            summarizeStops(stops),
          )}
        />
        <Card style={styles.card}>
          <DayMap stops={stops} />
          <View>
            {stops.map((stop, index) => (
              <StopRow
                key={stop.place.id}
                stop={stop}
                index={index}
                timeZone={window.timeZone}
                isSelected={selectedStops.includes(stop)}
                onOpen={() => openPlace(props, stop.place)}
                onToggle={hasFreeTime ? () => setExcludedIds(xor(excludedIds, [stop.place.id])) : undefined}
              />
            ))}
          </View>
        </Card>
      </Fragment>
    );
  }

  return (
    <Screen>
      <Header title={t('plan.title')} />
      <ScrollContent>
        <DurationChips
          selectedCategory={durationCategory}
          onSelect={(category) => setChoice({ category, optionIndex: 0 })}
        />
        {hasFreeTime ? (
          <WindowPicker
            options={windowOptions}
            selectedWindows={days.map(({ window }) => window)}
            onSelect={(optionIndex) => setChoice({ ...choice, optionIndex })}
          />
        ) : (
          <Banner icon={CalendarClock} title={t('plan.noFreeTime')} message={t('plan.example')} />
        )}
        {days.map(renderDay)}
        <Attribution guide={props.guide} />
      </ScrollContent>
      {hasFreeTime && (
        <Footer>
          <AddStopsButton {...props} stops={selectedStops} />
        </Footer>
      )}
    </Screen>
  );
}

export function ItineraryScreen({
  durationCategory,
  ...route
}: GuideRouteProps & { durationCategory: string | undefined }): ReactElement {
  const initialCategory = DURATION_CATEGORIES.find((category) => category === durationCategory);
  return (
    <GuideLoader {...route}>
      {(props) => <ItineraryEditor {...props} initialCategory={initialCategory} />}
    </GuideLoader>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 0, paddingBottom: spacing.sm, overflow: 'hidden' },
});
