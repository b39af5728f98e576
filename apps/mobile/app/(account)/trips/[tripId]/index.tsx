import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TimelineScreen } from '../../../../src/features/trips';

export default function TimelineRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <TimelineScreen tripId={tripId} />;
}
