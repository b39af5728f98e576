import { findCountryLocale, getLocationName } from '@business-travel/domain/maps';
import type { Segment } from '@business-travel/domain/trips';
import { useKeepAwake } from 'expo-keep-awake';
import type { i18n as I18n } from 'i18next';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n';
import { useLocalQuery } from '../../services';
import {
  Button,
  Card,
  Footer,
  Header,
  RecordLoader,
  Screen,
  ScrollContent,
  spacing,
  Text,
  usePhoneCall,
} from '../../ui';
import { segmentQuery } from '../trips';

function translateRequest(i18n: I18n, countryCode: string): string {
  const lng = findCountryLocale(countryCode);
  // Translations are bundled, so they load synchronously.
  void i18n.loadLanguages(lng);
  return i18n.t('maps:taxi.request', { lng });
}

/** The driver needs the venue of a meeting, not its subject. */
function TaxiCard({ segment }: { segment: Segment }): ReactElement {
  const { t, i18n } = useTranslation('maps');
  const { formatLeftToRight } = useFormatter();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const callNumber = usePhoneCall();
  const { startLocation: location, phoneNumber } = segment;
  const name = segment.type === 'meeting' ? location.name : getLocationName(segment, location);
  const request = t('taxi.request');
  const localRequest = translateRequest(i18n, location.city.countryCode);
  return (
    <Screen>
      <Header title={t('taxi.title')} />
      <ScrollContent>
        <Card style={styles.card}>
          <View>
            <Text variant="title" color="accent" isCentered>
              {localRequest}
            </Text>
            {localRequest !== request && (
              <Text color="textSecondary" isCentered>
                {request}
              </Text>
            )}
          </View>
          {name !== null && (
            <Text selectable variant="display" isCentered style={styles.name}>
              {formatLeftToRight(name)}
            </Text>
          )}
          <View style={styles.address}>
            {location.address !== null && (
              <Text selectable variant="display" isCentered>
                {formatLeftToRight(location.address)}
              </Text>
            )}
            <Text variant="title" color="textSecondary" isCentered>
              {location.city.name}
            </Text>
          </View>
        </Card>
      </ScrollContent>
      {phoneNumber !== null && (
        <Footer>
          <Button
            label={formatLeftToRight(phoneNumber)}
            icon={Phone}
            variant="secondary"
            onPress={() => callNumber(phoneNumber)}
          />
        </Footer>
      )}
    </Screen>
  );
}

export function TaxiCardScreen({ segmentId }: { segmentId: string }): ReactElement {
  return (
    <RecordLoader query={useLocalQuery(segmentQuery, segmentId)}>
      {({ segment }) => <TaxiCard segment={segment} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20 },
  name: { maxWidth: '100%', fontSize: 42, lineHeight: 48 },
  address: { maxWidth: '100%', gap: spacing.sm },
});
