import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ImportScreen } from '../../../src/features/imports';

export default function ImportRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId?: string }>();
  return <ImportScreen preferredTripId={tripId} />;
}
