import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HelpScreen } from '../../../src/features/safety';

export default function HelpRoute(): ReactElement {
  const { tripId = null } = useLocalSearchParams<{ tripId?: string }>();
  return <HelpScreen tripId={tripId} />;
}
