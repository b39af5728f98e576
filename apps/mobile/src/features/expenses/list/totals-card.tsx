import type { ExpenseTotals } from '@business-travel/domain/expenses';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatter } from '../../../i18n';
import { Card, Icon, StackedBar, Text } from '../../../ui';
import { CATEGORY_STYLES } from '../categories';

function CategoryBar({ totals }: { totals: ExpenseTotals }): ReactElement {
  const { t } = useTranslation('expenses');
  const { formatPercent } = useFormatter();
  const parts = totals.byCategory.map(({ category, homeMinorUnits }) => ({
    label: `${t(`categories.${category}`)} ${formatPercent(homeMinorUnits / totals.homeMinorUnits)}`,
    value: homeMinorUnits,
    tone: CATEGORY_STYLES[category].tone,
  }));
  return <StackedBar parts={parts} />;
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
    <Card>
      <View accessible>
        <Text variant="caption" color="textSecondary">
          {t('totalIn', { currency: homeCurrency })}
        </Text>
        <Text variant="display">{hasConvertedLine ? formatMoney(homeMinorUnits, homeCurrency) : '—'}</Text>
        {byCurrency.some(({ currency }) => currency !== homeCurrency) && (
          <Text color="textSecondary">{joinDetails(...subtotals)}</Text>
        )}
      </View>
      {homeMinorUnits > 0 && <CategoryBar totals={totals} />}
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
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
