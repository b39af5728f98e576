import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AddExpenseScreen } from '../../../src/features/expenses';

export default function AddExpenseRoute(): ReactElement {
  const {
    tripId = '',
    segmentId,
    firstField,
  } = useLocalSearchParams<{ tripId?: string; segmentId?: string; firstField?: string }>();
  return (
    <AddExpenseScreen
      tripId={tripId}
      segmentId={segmentId}
      firstField={firstField === 'receipt' ? 'receipt' : 'amount'}
    />
  );
}
