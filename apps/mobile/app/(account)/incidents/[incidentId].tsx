import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { IncidentScreen } from '../../../src/features/team';

export default function IncidentRoute(): ReactElement {
  const { incidentId } = useLocalSearchParams<{ incidentId: string }>();
  return <IncidentScreen incidentId={incidentId} />;
}
