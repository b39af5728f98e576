import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditSegmentScreen } from '../../../src/features/trips';

export default function EditSegmentRoute(): ReactElement {
  const { segmentId = '' } = useLocalSearchParams<{ segmentId?: string }>();
  return <EditSegmentScreen segmentId={segmentId} />;
}
