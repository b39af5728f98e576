import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CityMapScreen } from '../../src/features/maps';

export default function CityMapRoute(): ReactElement {
  const { tripId, to, from } = useLocalSearchParams<{ tripId: string; to?: string; from?: string }>();
  return <CityMapScreen tripId={tripId} to={to} from={from} />;
}
