import type { CountryEntry } from '@business-travel/domain/visas';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n';
import { Card, Chip, IconTile, spacing, Text } from '../../ui';
import { getEntryPresentation } from './entry-presentation';

export function CountryEntryCard({
  entry,
  isCacheExpired,
}: {
  entry: CountryEntry;
  isCacheExpired: boolean;
}): ReactElement {
  const { t } = useTranslation('visas');
  const { formatCountry, formatDateRange } = useFormatter();
  const { countryCode, isTransit, rule } = entry;
  const { outcome, icon, tone } = getEntryPresentation(entry, isCacheExpired);
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" variant="headline" style={styles.country}>
          {formatCountry(countryCode)}
        </Text>
        {isTransit && <Chip label={t('transit')} />}
      </View>
      <View style={styles.outcome}>
        <Text variant="title" color={tone === 'textSecondary' ? 'text' : tone}>
          {t(`headlines.${outcome}`)}
        </Text>
        <Text color="textSecondary">{t(`advice.${outcome}`)}</Text>
        {isTransit && tone !== 'success' && <Text color="textSecondary">{t('transitAdvice')}</Text>}
      </View>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  country: { flex: 1 },
  outcome: { gap: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
