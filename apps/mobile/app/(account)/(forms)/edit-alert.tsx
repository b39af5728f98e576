import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditAlertScreen } from '../../../src/features/team';

export default function EditAlertRoute(): ReactElement {
  const { incidentId } = useLocalSearchParams<{ incidentId: string }>();
  return <EditAlertScreen incidentId={incidentId} />;
}
