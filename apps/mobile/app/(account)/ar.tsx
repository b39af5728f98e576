import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ArScreen } from '../../src/features/ar';

export default function ArRoute(): ReactElement {
  const { tripId = '', cityKey } = useLocalSearchParams<{ tripId?: string; cityKey?: string }>();
  return <ArScreen tripId={tripId} cityKey={cityKey} />;
}
