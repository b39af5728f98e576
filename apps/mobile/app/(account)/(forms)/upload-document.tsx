import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { UploadDocumentScreen } from '../../../src/features/team';

export default function UploadDocumentRoute(): ReactElement {
  const params = useLocalSearchParams<{
    userId?: string;
    tripId?: string;
    title?: string;
    replacesId?: string;
  }>();
  return <UploadDocumentScreen {...params} />;
}
