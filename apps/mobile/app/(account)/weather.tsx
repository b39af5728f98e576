import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WeatherScreen } from '../../src/features/weather';

export default function WeatherRoute(): ReactElement {
  const { tripId = '' } = useLocalSearchParams<{ tripId?: string }>();
  return <WeatherScreen tripId={tripId} />;
}
