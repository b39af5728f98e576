import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditImportedSegmentScreen } from '../../../src/features/imports';

export default function EditImportedSegmentRoute(): ReactElement {
  const { segmentId = '' } = useLocalSearchParams<{ segmentId?: string }>();
  return <EditImportedSegmentScreen segmentId={segmentId} />;
}
