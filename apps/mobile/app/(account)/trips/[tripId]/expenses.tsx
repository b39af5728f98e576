import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExpenseListScreen } from '../../../../src/features/expenses';

export default function TripExpensesRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <ExpenseListScreen tripId={tripId} />;
}
