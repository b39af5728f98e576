import type { TripPlan } from '@business-travel/domain/trips';
import type { CountryEntry } from '@business-travel/domain/visas';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n';
import { Card, CardHeading, Chip, IconTile, spacing, Text } from '../../ui';
import { GlobeHero } from '../trips';
import { getEntryPresentation } from './entry-presentation';

interface CountryEntryProps {
  entry: CountryEntry;
  isCacheExpired: boolean;
}

/** The requirement with its advice, maximum stay, passport and source date. */
function EntryDetails({ entry, isCacheExpired }: CountryEntryProps): ReactElement {
  const { t } = useTranslation('visas');
  const { formatCountry, formatDateRange } = useFormatter();
  const { isTransit, rule } = entry;
  const { outcome, icon, tone } = getEntryPresentation(entry, isCacheExpired);

  return (
    <View style={styles.details}>
      <CardHeading
        variant="headline"
        leading={<IconTile icon={icon} tone={tone} />}
        title={t(`headlines.${outcome}`)}
        titleColor={tone === 'textSecondary' ? 'text' : tone}
        subtitle={isTransit && t('transit')}
      />
      <Text color="textSecondary">{t(`advice.${outcome}`)}</Text>
      {isTransit && tone !== 'success' && <Text color="textSecondary">{t('transitAdvice')}</Text>}
      {rule && (
        <View style={styles.facts}>
          {rule.maxStayDays !== null && (
            <Chip icon={CalendarDays} tone="text" label={t('maxStay', { count: rule.maxStayDays })} />
          )}
          <Chip icon={BookUser} tone="text" label={formatCountry(rule.passportCountry)} />
        </View>
      )}
      {rule?.checkedAt && (
        <Text variant="caption" color="textSecondary">
          {t('sourceDate', { date: formatDateRange({ startDate: rule.checkedAt, endDate: rule.checkedAt }) })}
        </Text>
      )}
    </View>
  );
}

export function CountryEntryHero({ plan, ...props }: CountryEntryProps & { plan: TripPlan }): ReactElement {
  return (
    <GlobeHero plan={plan} title={useFormatter().formatCountry(props.entry.countryCode)}>
      <View style={styles.heroContent}>
        <EntryDetails {...props} />
      </View>
    </GlobeHero>
  );
}

export function CountryEntryCard(props: CountryEntryProps): ReactElement {
  return (
    <Card>
      <CardHeading title={useFormatter().formatCountry(props.entry.countryCode)} />
      <EntryDetails {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heroContent: { paddingVertical: spacing.sm },
  details: { gap: spacing.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
