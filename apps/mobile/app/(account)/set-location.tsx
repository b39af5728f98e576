import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SetLocationScreen } from '../../src/features/maps';

export default function SetLocationRoute(): ReactElement {
  const { segmentId, edge } = useLocalSearchParams<{ segmentId: string; edge?: string }>();
  return <SetLocationScreen segmentId={segmentId} edge={edge} />;
}
