import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BoardingPassScreen } from '../../../src/features/flights';

export default function BoardingPassRoute(): ReactElement {
  const { segmentId = '' } = useLocalSearchParams<{ segmentId?: string }>();
  return <BoardingPassScreen segmentId={segmentId} />;
}
