import { expensesTable } from '@business-travel/domain/expenses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../i18n';
import { useLocalQuery, type SlotProps } from '../../services';
import { RejectedTripRecord } from '../trips';
import { expenseDetailsQuery } from './queries';

export function RejectedExpense({ rejection }: SlotProps['rejectedRecord']): ReactNode {
  const { t } = useTranslation('expenses');
  const { formatMoney } = useFormatter();
  const expense = useLocalQuery(expenseDetailsQuery, rejection.id).data?.expense;
  if (!expense) return null;
  const { id, note, category, amountMinorUnits, currency } = expense;
  return (
    <RejectedTripRecord
      rejection={rejection}
      table={expensesTable}
      title={joinDetails(note ?? t(`categories.${category}`), formatMoney(amountMinorUnits, currency))}
      editHref={`/edit-expense?expenseId=${id}`}
    />
  );
}
