import {
  listEmergencyNumbers,
  type EmergencyService,
} from '@business-travel/reference-data/emergency-numbers';
import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import Headset from 'lucide-react-native/icons/headset';
import Info from 'lucide-react-native/icons/info';
import Phone from 'lucide-react-native/icons/phone';
import Shield from 'lucide-react-native/icons/shield';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n';
import { useLocalQuery } from '../../services';
import {
  Banner,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  MIN_TARGET_SIZE,
  spacing,
  Text,
  Touchable,
  usePhoneCall,
  type IconComponent,
} from '../../ui';
import { membershipQuery } from '../companies';
import { useCurrentCountryCode } from './queries';

const SERVICE_ICONS: Record<EmergencyService, IconComponent> = {
  general: Siren,
  police: Shield,
  ambulance: Ambulance,
  fire: Flame,
};
const MAX_SUMMARY_NUMBER_COUNT = 2;

/** The local emergency numbers and the travel desk. A row starts a call. */
export function EmergencyContacts({ countryCode }: { countryCode: string | null }): ReactElement {
  const { t } = useTranslation(['safety', 'companies']);
  const { formatLeftToRight } = useFormatter();
  const startCall = usePhoneCall();
  const travelDeskPhone = useLocalQuery(membershipQuery).data?.travelDeskPhone;
  const numbers = listEmergencyNumbers(countryCode ?? '');
  const callIcon = <Icon icon={Phone} color="accent" />;
  return (
    <>
      {numbers.length === 0 && (
        <Banner icon={Info} title={t('emergency.unknownTitle')} message={t('emergency.unknownMessage')} />
      )}
      <ListCard>
        {numbers.map(({ service, number }) => (
          <ListRow
            key={service}
            leading={<IconTile icon={SERVICE_ICONS[service]} tone="danger" />}
            title={t(`emergency.${service}`)}
            trailing={
              <>
                <Text variant="title" isTabular>
                  {number}
                </Text>
                {callIcon}
              </>
            }
            onPress={() => startCall(number)}
          />
        ))}
        {travelDeskPhone && (
          <ListRow
            leading={<IconTile icon={Headset} tone="accent" />}
            title={t('companies:travelDesk.title')}
            subtitle={formatLeftToRight(travelDeskPhone)}
            trailing={callIcon}
            onPress={() => startCall(travelDeskPhone)}
          />
        )}
      </ListCard>
    </>
  );
}

/** The contacts for the current stop of a trip. */
export function HelpContacts({ tripId }: { tripId: string | null }): ReactElement {
  return <EmergencyContacts countryCode={useCurrentCountryCode(tripId)} />;
}

export function openHelpScreen(tripId: string | null): void {
  router.push(tripId === null ? '/help' : `/help?tripId=${tripId}`);
}

/** One line with the main numbers. It opens the help screen. */
export function EmergencySummary({ tripId }: { tripId: string | null }): ReactElement {
  const { t } = useTranslation('safety');
  const { formatCountry } = useFormatter();
  const countryCode = useCurrentCountryCode(tripId) ?? '';
  const numbers = listEmergencyNumbers(countryCode).slice(0, MAX_SUMMARY_NUMBER_COUNT);
  return (
    <Touchable onPress={() => openHelpScreen(tripId)} style={styles.summary}>
      <Icon icon={Phone} color="textSecondary" size={16} />
      <Text variant="caption" color="textSecondary" style={styles.summaryText}>
        {numbers.length > 0 ? formatCountry(countryCode) : t('help.title')}
        {numbers.flatMap(({ service, number }) => [
          ` · ${t(`emergency.${service}`)}\u00a0`,
          <Text key={service} variant="captionStrong" color="accent">
            {number}
          </Text>,
        ])}
      </Text>
      <Icon icon={ChevronRight} color="textSecondary" size={16} isDirectional />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  summaryText: { flex: 1 },
});
