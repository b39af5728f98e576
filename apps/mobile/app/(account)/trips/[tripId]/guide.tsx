import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GuideScreen } from '../../../../src/features/guides';

export default function TripGuideRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <GuideScreen tripId={tripId} />;
}
