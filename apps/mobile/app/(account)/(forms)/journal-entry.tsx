import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { JournalEntryFormScreen } from '../../../src/features/journal';

export default function JournalEntryRoute(): ReactElement {
  const { tripId = '', entryId = null } = useLocalSearchParams<{ tripId?: string; entryId?: string }>();
  return <JournalEntryFormScreen tripId={tripId} entryId={entryId} />;
}
