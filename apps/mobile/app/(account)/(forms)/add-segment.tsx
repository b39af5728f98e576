import { SEGMENT_TYPES } from '@business-travel/domain/trips';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AddSegmentScreen } from '../../../src/features/trips';

export default function AddSegmentRoute(): ReactElement {
  const {
    tripId = '',
    type,
    date,
  } = useLocalSearchParams<{ tripId?: string; type?: string; date?: string }>();
  return (
    <AddSegmentScreen
      tripId={tripId}
      checkInDate={date}
      type={SEGMENT_TYPES.find((knownType) => knownType === type) ?? 'flight'}
    />
  );
}
