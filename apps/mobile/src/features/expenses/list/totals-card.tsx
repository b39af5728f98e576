import type { ExpenseTotals } from '@business-travel/domain/expenses';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatter } from '../../../i18n';
import { Card, Icon, radius, spacing, Text, useTheme } from '../../../ui';
import { CATEGORY_STYLES } from '../categories';

function CategoryBar({ totals }: { totals: ExpenseTotals }): ReactElement {
  const { t } = useTranslation('expenses');
  const { colors } = useTheme();
  const percentFormat = new Intl.NumberFormat(useFormatter().languageTag, { style: 'percent' });
  const shares = totals.byCategory.map(({ category, homeMinorUnits }) => ({
    category,
    fraction: homeMinorUnits / totals.homeMinorUnits,
    backgroundColor: colors[CATEGORY_STYLES[category].tone],
  }));
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {shares.map(({ category, fraction, backgroundColor }) => (
          <View key={category} style={[styles.share, { flexGrow: fraction * 100, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ category, fraction, backgroundColor }) => (
          <View key={category} style={styles.labelRow}>
            <View style={[styles.share, { backgroundColor }]} />
            <Text variant="caption" color="textSecondary">
              {t(`categories.${category}`)} {percentFormat.format(fraction)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

export function TotalsCard({
  totals,
  homeCurrency,
}: {
  totals: ExpenseTotals;
  homeCurrency: string;
}): ReactElement {
  const { t } = useTranslation('expenses');
  const { formatMoney } = useFormatter();
  const { homeMinorUnits, byCurrency, unconvertedCount } = totals;
  const hasConvertedLine = totals.byCategory.length > 0;
  const subtotals = byCurrency.map(({ minorUnits, currency }) => formatMoney(minorUnits, currency));
  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="caption" color="textSecondary">
          {t('totalIn', { currency: homeCurrency })}
        </Text>
        <Text variant="display">{hasConvertedLine ? formatMoney(homeMinorUnits, homeCurrency) : '—'}</Text>
        {byCurrency.some(({ currency }) => currency !== homeCurrency) && (
          <Text color="textSecondary">{joinDetails(...subtotals)}</Text>
        )}
      </View>
      {hasConvertedLine && <CategoryBar totals={totals} />}
      {unconvertedCount > 0 && (
        <View style={styles.labelRow}>
          <Icon icon={Clock} color="warning" size={15} />
          <Text variant="captionStrong" color="warning">
            {t('awaitingRate', { count: unconvertedCount })}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  bar: { flexDirection: 'row', gap: 3 },
  share: { width: 10, height: 10, borderRadius: radius.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
