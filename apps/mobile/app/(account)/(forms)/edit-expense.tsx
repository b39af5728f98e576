import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditExpenseScreen } from '../../../src/features/expenses';

export default function EditExpenseRoute(): ReactElement {
  const { expenseId = '' } = useLocalSearchParams<{ expenseId?: string }>();
  return <EditExpenseScreen expenseId={expenseId} />;
}
