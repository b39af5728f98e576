import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { VisaScreen } from '../../src/features/visas';

export default function VisasRoute(): ReactElement {
  const { tripId = '' } = useLocalSearchParams<{ tripId?: string }>();
  return <VisaScreen tripId={tripId} />;
}
