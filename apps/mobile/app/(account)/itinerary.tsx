import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ItineraryScreen } from '../../src/features/guides';

export default function ItineraryRoute(): ReactElement {
  const {
    tripId = '',
    cityKey,
    durationCategory,
  } = useLocalSearchParams<{ tripId?: string; cityKey?: string; durationCategory?: string }>();
  return <ItineraryScreen tripId={tripId} cityKey={cityKey} durationCategory={durationCategory} />;
}
