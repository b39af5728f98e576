import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ImportDetailScreen } from '../../../src/features/imports';

export default function ImportDetailRoute(): ReactElement {
  const { importId } = useLocalSearchParams<{ importId: string }>();
  return <ImportDetailScreen importId={importId} />;
}
