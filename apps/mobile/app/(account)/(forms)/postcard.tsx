import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryPostcardScreen, PostcardScreen } from '../../../src/features/postcards';

export default function PostcardRoute(): ReactElement {
  const { tripId = '', entryId } = useLocalSearchParams<{ tripId?: string; entryId?: string }>();
  return entryId ? <EntryPostcardScreen entryId={entryId} /> : <PostcardScreen tripId={tripId} />;
}
