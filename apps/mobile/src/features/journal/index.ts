import type { AppFeature } from '../../services';
import { RejectedJournalEntry } from './rejected-entry';

export { JournalEntryFormScreen } from './entry-form';
export { JournalScreen } from './journal-screen';
export { getTripPlace, type JournalPlace, PlaceField } from './place-field';
export { fetchEntryWithPhotos } from './queries';

export const journalFeature: AppFeature = {
  tripTab: 'journal',
  slots: { rejectedRecord: RejectedJournalEntry },
};
