import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TaxiCardScreen } from '../../src/features/maps';

export default function TaxiCardRoute(): ReactElement {
  const { segmentId } = useLocalSearchParams<{ segmentId: string }>();
  return <TaxiCardScreen segmentId={segmentId} />;
}
