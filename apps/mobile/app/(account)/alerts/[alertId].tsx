import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AlertScreen } from '../../../src/features/alerts';

export default function AlertRoute(): ReactElement {
  const { alertId } = useLocalSearchParams<{ alertId: string }>();
  return <AlertScreen alertId={alertId} />;
}
