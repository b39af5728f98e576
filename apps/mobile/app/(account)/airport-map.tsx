import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AirportMapScreen } from '../../src/features/airport-maps';

export default function AirportMapRoute(): ReactElement {
  const { segmentId } = useLocalSearchParams<{ segmentId: string }>();
  return <AirportMapScreen segmentId={segmentId} />;
}
