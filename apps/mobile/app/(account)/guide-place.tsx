import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlaceScreen } from '../../src/features/guides';

export default function PlaceRoute(): ReactElement {
  const {
    tripId = '',
    cityKey,
    placeId,
  } = useLocalSearchParams<{ tripId?: string; cityKey?: string; placeId?: string }>();
  return <PlaceScreen tripId={tripId} cityKey={cityKey} placeId={placeId} />;
}
