import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TripDocumentsScreen } from '../../../../src/features/documents';

export default function TripDocumentsRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <TripDocumentsScreen tripId={tripId} />;
}
