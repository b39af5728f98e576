import type { ExpenseLine } from '@business-travel/domain/expenses';
import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { IconTile, spacing, Text, Touchable, useIsLargeText } from '../../../ui';
import { CATEGORY_STYLES } from '../categories';
import type { TripExpenses } from '../queries';

type RowStatus = 'duplicate' | 'unsynced' | 'hasReceipt' | 'noReceipt';

interface ExpenseRowProps {
  line: ExpenseLine;
  status: RowStatus;
  homeCurrency: string;
}

export function getRowStatus(expenseId: string, tripExpenses: TripExpenses): RowStatus {
  if (tripExpenses.duplicateIds.has(expenseId)) return 'duplicate';
  if (tripExpenses.unsyncedIds.has(expenseId)) return 'unsynced';
  return expenseId in tripExpenses.receiptsByExpenseId ? 'hasReceipt' : 'noReceipt';
}

export const ExpenseRow = memo(function ExpenseRow({
  line,
  status,
  homeCurrency,
}: ExpenseRowProps): ReactElement {
  const { t } = useTranslation('expenses');
  const { formatMoney } = useFormatter();
  const { expense, rate, homeMinorUnits } = line;
  const category = t(`categories.${expense.category}`);
  const isWarning = status === 'duplicate' || status === 'noReceipt';
  const isLargeText = useIsLargeText();
  const missingRateText = t(rate ? 'rate.unavailable' : 'rate.pending');
  // Each line divides its own width, so a long amount does not wrap the status under it.
  return (
    <Touchable onPress={() => router.push(`/edit-expense?expenseId=${expense.id}`)} style={styles.row}>
      <IconTile {...CATEGORY_STYLES[expense.category]} />
      <View style={styles.fill}>
        <View style={!isLargeText && styles.line}>
          <Text variant="headline" numberOfLines={2} style={!isLargeText && styles.fill}>
            {expense.note ?? category}
          </Text>
          <Text variant="headline" isTabular>
            {formatMoney(expense.amountMinorUnits, expense.currency)}
          </Text>
        </View>
        <View style={!isLargeText && styles.line}>
          <Text variant="caption" color="textSecondary" style={!isLargeText && styles.fill}>
            {expense.note !== null && `${category} · `}
            <Text
              variant={isWarning ? 'captionStrong' : 'caption'}
              color={isWarning ? 'warning' : 'textSecondary'}
            >
              {t(`status.${status}`)}
            </Text>
          </Text>
          {expense.currency !== homeCurrency && (
            <Text variant="caption" color="textSecondary" isTabular>
              {homeMinorUnits === null ? missingRateText : formatMoney(homeMinorUnits, homeCurrency)}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  line: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
