import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { JournalScreen } from '../../../../src/features/journal';

export default function TripJournalRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <JournalScreen tripId={tripId} />;
}
