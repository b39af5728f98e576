import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DocumentScreen } from '../../../src/features/documents';

export default function DocumentRoute(): ReactElement {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return <DocumentScreen documentId={documentId} />;
}
