import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CheckInScreen } from '../../../src/features/flights';

export default function CheckInRoute(): ReactElement {
  const { segmentId = '' } = useLocalSearchParams<{ segmentId?: string }>();
  return <CheckInScreen segmentId={segmentId} />;
}
