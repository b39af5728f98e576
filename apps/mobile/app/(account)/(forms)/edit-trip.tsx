import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditTripScreen } from '../../../src/features/trips';

export default function EditTripRoute(): ReactElement {
  const { tripId = '' } = useLocalSearchParams<{ tripId?: string }>();
  return <EditTripScreen tripId={tripId} />;
}
