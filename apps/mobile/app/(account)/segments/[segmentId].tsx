import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SegmentScreen } from '../../../src/features/trips';

export default function SegmentRoute(): ReactElement {
  const { segmentId } = useLocalSearchParams<{ segmentId: string }>();
  return <SegmentScreen segmentId={segmentId} />;
}
