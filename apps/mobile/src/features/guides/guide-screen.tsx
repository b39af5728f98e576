import { listTripCities } from '@business-travel/domain/guides';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../services';
import { ChoiceChip, IconButton, spacing } from '../../ui';
import { TripTabScreen } from '../trips';
import { getCityKey } from './guide-files';
import { GuideList } from './guide-list';
import { MissingGuideView } from './missing-guide-view';
import { openArView, resolveCity, type TripCity } from './navigation';
import { useGuide } from './use-guide';

function GuideTab({
  plan,
  city,
  onSelectCityKey,
}: TripCity & { onSelectCityKey: (cityKey: string) => void }): ReactElement {
  const cities = listTripCities(plan);
  const result = useGuide(city);
  return (
    <View style={styles.tab}>
      {cities.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.cityStrip}
          contentContainerStyle={styles.cities}
        >
          {cities.map((option) => (
            <ChoiceChip
              key={getCityKey(option)}
              label={option.name}
              isSelected={getCityKey(option) === getCityKey(city)}
              onPress={() => onSelectCityKey(getCityKey(option))}
            />
          ))}
        </ScrollView>
      )}
      {result.status === 'ready' ? (
        <GuideList key={getCityKey(city)} plan={plan} city={city} guide={result.guide} />
      ) : (
        <MissingGuideView plan={plan} city={city} result={result} />
      )}
    </View>
  );
}

export function GuideScreen({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation('guides');
  const { now } = useCurrentTime();
  const [cityKey, setCityKey] = useState<string>();
  return (
    <TripTabScreen
      tripId={tripId}
      tab="guide"
      renderHeaderActions={(plan) => (
        <IconButton
          icon={ScanEye}
          accessibilityLabel={t('ar.title')}
          onPress={() => openArView({ plan, city: resolveCity(plan, cityKey, now) })}
        />
      )}
    >
      {(plan) => <GuideTab plan={plan} city={resolveCity(plan, cityKey, now)} onSelectCityKey={setCityKey} />}
    </TripTabScreen>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, paddingTop: spacing.sm },
  cityStrip: { flexGrow: 0, flexShrink: 0 },
  cities: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
